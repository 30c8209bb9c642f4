import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { SESSIONS_PER_CYCLE } from '../../constants/timer';
import { useAppStore } from '../../context/StoreContext';
import { spacing } from '../../design';
import { formatTime } from '../../utils/format';
import { toLocalTimeMs } from '../../utils/timeOfDay';
import { Footnote } from '../shared/Footnote';
import { BrandMark, Button, Card, Screen, Text } from '../ui';
import { StepBackButton } from './StepBackButton';

function ExampleAlert({ title, body, time }) {
  return (
    <Card style={styles.alert}>
      <BrandMark size={32} />
      <View style={styles.alertText}>
        <Text variant="bodyStrong">{title}</Text>
        <View style={styles.alertDetails}>
          <Text variant="label" tone="secondary">
            {body}
          </Text>
          <Text variant="label" tone="muted">
            {time}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function ExampleAlerts({ schedule: { startTime, focusMinutes, shortBreakMinutes } }) {
  const todayKey = useAppStore((state) => state.todayKey);
  const uses24HourClock = useAppStore((state) => state.devicePreferences.uses24HourClock);
  const formatOffset = (offsetMinutes) =>
    formatTime(toLocalTimeMs(todayKey, startTime) + offsetMinutes * MINUTE_MS, uses24HourClock);
  const breakEndTime = formatOffset(focusMinutes + shortBreakMinutes);

  return (
    <View
      accessible
      role="img"
      aria-label="Example alerts: one when a break starts, and one when it ends"
      style={styles.alerts}
    >
      <ExampleAlert
        title="Break: 💧 Drink water"
        body={`Until ${breakEndTime}`}
        time={formatOffset(focusMinutes)}
      />
      <ExampleAlert
        title={`Focus: session 2 of ${SESSIONS_PER_CYCLE}`}
        body={`Until ${formatOffset(2 * focusMinutes + shortBreakMinutes)}`}
        time={breakEndTime}
      />
    </View>
  );
}

/** Explains the notification permission before the system asks for it. */
export function PermissionStep({ schedule, onAllow, onDecline, onBack }) {
  const footer = (
    <View>
      <Button label="Allow alerts" icon="bell" onPress={onAllow} />
      <Button label="Not now" variant="plain" onPress={onDecline} />
    </View>
  );

  return (
    <Screen header={<StepBackButton onPress={onBack} />} footer={footer}>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {'Never miss\na break.'}
          </Text>
          <Text tone="secondary">
            Interlude alerts you when a break starts and ends, even while your phone is locked.
          </Text>
        </View>
        <ExampleAlerts schedule={schedule} />
        <Footnote icon="info">
          Your phone will ask for permission next. You can choose which alerts you get in Settings.
        </Footnote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  introduction: { gap: spacing.md, paddingVertical: spacing.xs },
  alerts: { gap: spacing.sm },
  alert: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  alertText: { flex: 1 },
  alertDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
