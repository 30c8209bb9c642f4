import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../design';
import { formatCount, formatNumber } from '../../utils/format';
import { Card, Text } from '../ui';

const MIN_FIGURE_WIDTH = 80;

function Figure({ label, count, unit }) {
  const { fontScale } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(count, unit)}`}
      style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
    >
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(count)}
      </Text>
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
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
