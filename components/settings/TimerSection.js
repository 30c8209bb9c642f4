import { router } from 'expo-router';
import { useAppStore } from '../../context/StoreContext';
import { ListGroup, ListRow, Section } from '../ui';
import { SettingSwitch } from './SettingSwitch';

export function TimerSection() {
  const { focusMinutes, shortBreakMinutes, longBreakMinutes } = useAppStore(
    (state) => state.settings,
  );

  return (
    <Section title="Timer">
      <ListGroup>
        <ListRow
          icon="timer"
          title="Session lengths"
          value={`${focusMinutes} · ${shortBreakMinutes} · ${longBreakMinutes}`}
          aria-label={`Session lengths, focus ${focusMinutes}, short break ${shortBreakMinutes}, long break ${longBreakMinutes} minutes`}
          onPress={() => router.navigate('/settings/session-lengths')}
        />
        <SettingSwitch
          field="autoStartFocus"
          icon="play"
          title="Start focus automatically"
          subtitle="As soon as a break ends"
        />
        <SettingSwitch
          field="keepScreenOn"
          icon="smartphone"
          title="Keep the screen on"
          subtitle="On Today, while the timer runs"
        />
      </ListGroup>
    </Section>
  );
}
