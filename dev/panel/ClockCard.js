import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, Chip, Divider, SwitchRow, Text } from '../../components/ui';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { spacing } from '../../design';
import { toDateKey } from '../../utils/dateKeys';
import { formatDate, formatTime } from '../../utils/format';
import { jumpToDayStart, jumpToPhaseEnd } from './clockJumps';

const FAST_FORWARD_STEP_MS = 10 * MINUTE_MS;

const TIME_STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+10 min', durationMs: 10 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function ClockCard({ services, nowMs }) {
  const { clock } = services;
  const [isFastForwarding, setIsFastForwarding] = useState(false);

  useEffect(() => {
    if (!isFastForwarding) {
      return undefined;
    }
    const intervalId = setInterval(() => clock.advanceTime(FAST_FORWARD_STEP_MS), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, isFastForwarding]);

  return (
    <Card style={styles.card}>
      <View style={styles.clock}>
        <Text variant="metric" tabular>
          {formatTime(nowMs, true)}
        </Text>
        <Text variant="label" tone="secondary">
          {formatDate(toDateKey(nowMs))}
        </Text>
      </View>
      <ButtonRow>
        <Button compact label="End the phase" onPress={() => jumpToPhaseEnd(services)} />
        <Button
          compact
          variant="secondary"
          label="Jump to day start"
          onPress={() => jumpToDayStart(services)}
        />
      </ButtonRow>
      <ButtonRow>
        {TIME_STEPS.map(({ label, durationMs }) => (
          <Chip key={label} label={label} onPress={() => clock.advanceTime(durationMs)} />
        ))}
      </ButtonRow>
      <View>
        <Divider />
        <SwitchRow
          title="Fast-forward"
          subtitle="Ten minutes a second: a whole day in a minute"
          value={isFastForwarding}
          onChange={setIsFastForwarding}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  clock: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
