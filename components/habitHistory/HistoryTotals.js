import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { formatCount, formatNumber } from '../../utils/format';
import { Card, Text } from '../ui';

function Figure({ label, count, unit }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(count, unit)}`}
      style={styles.figure}
    >
      <Text variant="metric">{formatNumber(count)}</Text>
      <Text variant="caption" tone="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

export function HistoryTotals({ history }) {
  return (
    <Card style={styles.card}>
      <Figure label="Current streak" count={history.currentStreak} unit="day" />
      <Figure label="Best streak" count={history.bestStreak} unit="day" />
      <Figure label="Total" count={history.totalCount} unit="completion" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  figure: { flexGrow: 1, minWidth: 56, alignItems: 'center' },
});
