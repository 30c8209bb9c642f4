import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { calculateStatistics } from '../domain/stats/statistics';
import { useFocusedValue } from './useFocusedValue';

function selectSource(state) {
  return {
    areSummariesLoaded: state.areSummariesLoaded,
    summaries: state.summaries,
    habits: state.habits,
    todayKey: state.todayKey,
    workingDays: state.settings.workingDays,
    firstWeekday: state.devicePreferences.firstWeekday,
  };
}

/** Returns the result of calculateStatistics, null until the summaries load, and its source. */
export function useStatistics({ range, habitId, category }) {
  const source = useFocusedValue(useShallow(selectSource));
  const statistics = useMemo(
    () =>
      source.areSummariesLoaded ? calculateStatistics(source, { range, habitId, category }) : null,
    [source, range, habitId, category],
  );

  return { source, statistics };
}
