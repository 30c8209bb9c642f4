import { useWindowDimensions } from 'react-native';
import { ChartUnit } from '../../constants/stats';
import { NARROW_WINDOW_WIDTH } from '../../design';
import { hasHabitFilter } from '../../domain/stats/filters';
import { formatAverage, formatChange } from '../../domain/stats/labels';
import { countUnits } from '../../domain/stats/periods';
import { formatCount, formatNumber } from '../../utils/format';
import { Footnote } from '../shared/Footnote';
import { MetricTile, TileGrid } from '../ui';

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
  const focusLabel = width < NARROW_WINDOW_WIDTH ? 'Focus mins' : 'Focus minutes';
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
  const longestValueLength = Math.max(...tiles.map((tile) => tile.value.length));

  return (
    <>
      <TileGrid>
        {tiles.map((tile) => (
          <MetricTile key={tile.icon} longestValueLength={longestValueLength} {...tile} />
        ))}
      </TileGrid>
      {hasHabitFilter(statistics.filters) && (
        <Footnote icon="info">Focus and sessions follow the range only.</Footnote>
      )}
    </>
  );
}
