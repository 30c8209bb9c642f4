import { useController } from 'react-hook-form';
import { DEFAULT_REMINDER_TIME, MAX_HABIT_REMINDERS } from '../../constants/habits';
import { useActions, useAppStore } from '../../context/StoreContext';
import { PermissionBanner } from '../shared/PermissionBanner';
import { TimeField } from '../shared/TimeField';
import { Banner, ListGroup, ListRow, Switch } from '../ui';

/** Explains why a reminder would not be delivered, with the action that fixes it. */
function DeliveryNotice() {
  const { updateSettings } = useActions();
  const areHabitAlertsOn = useAppStore((state) => state.settings.habitAlerts);

  return areHabitAlertsOn ? (
    <PermissionBanner message="No reminder will arrive." />
  ) : (
    <Banner
      icon="bell-off"
      title="Habit reminders are off"
      message="No reminder will arrive."
      actionLabel="Turn on"
      onAction={() => updateSettings({ habitAlerts: true })}
    />
  );
}

function getSubtitle({ isAtLimit, isArchived, hasReminder }) {
  if (isAtLimit) {
    return `Up to ${MAX_HABIT_REMINDERS} habits can have a reminder, archived ones included. Turn one off to use it here.`;
  }
  return isArchived && hasReminder ? 'Paused while archived' : null;
}

export function ReminderField({ control, isAtLimit, isArchived }) {
  const { field } = useController({ control, name: 'reminderTime' });
  const hasReminder = field.value !== null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="bell"
          title="Daily reminder"
          subtitle={getSubtitle({ isAtLimit, isArchived, hasReminder })}
          trailing={
            hasReminder && (
              <TimeField label="Reminder time" value={field.value} onChange={field.onChange} />
            )
          }
          accessory={
            <Switch
              label="Daily reminder"
              value={hasReminder}
              disabled={isAtLimit}
              onChange={(isOn) => field.onChange(isOn ? DEFAULT_REMINDER_TIME : null)}
            />
          }
        />
      </ListGroup>
      {hasReminder && !isArchived && <DeliveryNotice />}
    </>
  );
}
