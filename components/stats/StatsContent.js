import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { hasHabitFilter } from '../../domain/stats/filters';
import { Deferred } from '../ui';
import { CompletionsCard } from './CompletionsCard';
import { FilterBar } from './FilterBar';
import { FocusHeatmapCard } from './FocusHeatmapCard';
import { HabitBreakdown } from './HabitBreakdown';
import { NoMatchState } from './StatsStates';
import { TotalsGrid } from './TotalsGrid';

export function StatsContent({ source, statistics, onChangeFilters, onOpenDay, onOpenHabit }) {
  const { filters, filterOptions, totals, chart, breakdown, selectedRow, period } = statistics;
  // The cards below the chart start off screen, so they render after the rest.
  const breakdownRows = useDeferredValue(breakdown);
  const hasNoMatch = hasHabitFilter(filters) && totals.completionCount === 0;
  const clearFilters = () => onChangeFilters({ habitId: null, category: null });

  return (
    <View style={styles.content}>
      <FilterBar
        filters={filters}
        options={filterOptions}
        onChange={onChangeFilters}
        onClear={clearFilters}
      />
      <TotalsGrid statistics={statistics} />
      {hasNoMatch ? (
        <NoMatchState onClearFilters={clearFilters} />
      ) : (
        <CompletionsCard
          // Another period has other bars, so it starts without a selection.
          key={`${period.startKey}:${period.endKey}:${chart.bars.length}`}
          chart={chart}
          todayKey={source.todayKey}
          color={selectedRow?.habit.colour}
          onOpenDay={onOpenDay}
        />
      )}
      <Deferred>
        {breakdownRows.length > 0 && (
          <HabitBreakdown rows={breakdownRows} onOpenHabit={onOpenHabit} />
        )}
        <FocusHeatmapCard source={source} onOpenDay={onOpenDay} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
