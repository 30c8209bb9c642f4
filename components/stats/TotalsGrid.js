import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChartUnit } from '../../constants/stats';
import { spacing } from '../../design';
import { hasHabitFilter } from '../../domain/stats/filters';
import { formatAverage, formatChange } from '../../domain/stats/labels';
import { countUnits } from '../../domain/stats/periods';
import { formatCount, formatNumber } from '../../utils/format';
import { Icon, MetricTile, Text, TileGrid } from '../ui';

/** The window width that one character of a tile's value needs at full size. */
const WINDOW_WIDTH_PER_CHARACTER = 48;

/** In a narrower window "Focus minutes" would wrap. */
const MIN_FULL_LABEL_WIDTH = 360;

function describeTotal(field, { totals, changes, period }) {
  const detail = changes
    ? formatChange(changes[field])
    : `${formatAverage(totals[field] / countUnits(period, ChartUnit.DAY))} a day`;
  return { value: formatNumber(totals[field]), detail };
}

function buildStreakTile({ topStreak, bestStreak }) {
  const tile = {
    icon: 'flame',
    tone: 'warning',
    value: formatCount(topStreak?.streak ?? 0, 'day'),
  };
  return bestStreak === null
    ? { ...tile, label: 'Top streak', detail: topStreak?.habit.name ?? 'No streak now' }
    : { ...tile, label: 'Streak', detail: `Best: ${formatCount(bestStreak, 'day')}` };
}

export function TotalsGrid({ statistics }) {
  const { width } = useWindowDimensions();
  const focusLabel = width < MIN_FULL_LABEL_WIDTH ? 'Focus mins' : 'Focus minutes';
  const tiles = [
    {
      icon: 'hourglass',
      tone: 'focus',
      label: focusLabel,
      ...describeTotal('focusMinutes', statistics),
    },
    {
      icon: 'timer',
      tone: 'focus',
      label: 'Sessions',
      ...describeTotal('sessionCount', statistics),
    },
    {
      icon: 'circle-check',
      tone: 'success',
      label: 'Habits done',
      ...describeTotal('completionCount', statistics),
    },
    buildStreakTile(statistics),
  ];
  const hasLongValue = tiles.some((tile) => tile.value.length * WINDOW_WIDTH_PER_CHARACTER > width);

  return (
    <>
      <TileGrid>
        {tiles.map((tile) => (
          <MetricTile key={tile.icon} compact={hasLongValue} {...tile} />
        ))}
      </TileGrid>
      {hasHabitFilter(statistics.filters) && (
        <View style={styles.note}>
          <Icon name="info" size={14} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.noteText}>
            Focus and sessions follow the range only.
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  noteText: { flexShrink: 1 },
});
