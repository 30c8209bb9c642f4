import { useController } from 'react-hook-form';
import { DEFAULT_REMINDER_TIME, MAX_HABIT_REMINDERS } from '../../constants/habits';
import { Permission } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { TimeField } from '../shared/TimeField';
import { Banner, ListGroup, ListRow, Switch } from '../ui';

/** Explains why a reminder would not be delivered, with the action that fixes it. */
function DeliveryNotice() {
  const { deviceSettings } = useServices();
  const actions = useActions();
  const permission = useAppStore((state) => state.permission);
  const areHabitAlertsOn = useAppStore((state) => state.settings.habitAlerts);

  if (!areHabitAlertsOn) {
    return (
      <Banner
        icon="bell-off"
        message="Habit reminders are off in Settings."
        actionLabel="Turn on"
        onAction={() => actions.updateSettings({ habitAlerts: true })}
      />
    );
  }
  if (permission === Permission.DENIED || permission === Permission.UNDETERMINED) {
    const canPrompt = permission === Permission.UNDETERMINED;
    return (
      <Banner
        icon="bell-off"
        message="Notifications are off, so this reminder cannot reach you."
        actionLabel={canPrompt ? 'Allow' : 'Open settings'}
        onAction={() =>
          canPrompt ? actions.requestPermission() : deviceSettings.openSystemSettings()
        }
      />
    );
  }
  return null;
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
