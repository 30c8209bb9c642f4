import { useAppStore } from '../../context/StoreContext';
import { formatTimeOfDay } from '../../utils/format';
import { ListGroup, Section } from '../ui';
import { SettingSwitch } from './SettingSwitch';

export function RemindersSection() {
  const { habitAlerts, startTime } = useAppStore((state) => state.settings);
  const uses24HourClock = useAppStore((state) => state.devicePreferences.uses24HourClock);

  return (
    <Section title="Reminders">
      <ListGroup>
        <SettingSwitch
          field="dayStartReminder"
          icon="sunrise"
          title="Start-of-day reminder"
          subtitle={`At ${formatTimeOfDay(startTime, uses24HourClock)} on working days`}
        />
        <SettingSwitch
          field="habitAlerts"
          icon="alarm-clock"
          title="Habit reminders"
          subtitle="At the time you set for a habit"
        />
        <SettingSwitch
          field="skipRemindersOnceDone"
          icon="bell-off"
          title="Skip reminders once done"
          subtitle="For a habit already done that day"
          disabled={!habitAlerts}
        />
      </ListGroup>
    </Section>
  );
}
