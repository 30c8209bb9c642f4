import { router } from 'expo-router';
import { useState } from 'react';
import { DEFAULT_STATS_FILTERS } from '../constants/stats';
import { useActions, useAppStore } from '../context/StoreContext';
import { formatRangeDates } from '../domain/stats/labels';
import { hasHistory } from '../domain/stats/monthIndex';
import { useStatistics } from './useStatistics';

const openDay = (dateKey) => router.navigate(`/day/${dateKey}`);
const openHabit = (habitId) => router.navigate(`/habit/${habitId}`);

export function useStatsScreen() {
  const { loadSummaries } = useActions();
  const problems = useAppStore((state) => state.summaryProblems);
  const [requestedFilters, setRequestedFilters] = useState(DEFAULT_STATS_FILTERS);
  const { source, statistics } = useStatistics(requestedFilters);
  const hasData = statistics !== null && hasHistory(source.summaries);

  function openShare() {
    const selectedEntries = Object.entries(statistics.filters).filter(
      ([, value]) => value !== null,
    );
    router.navigate({ pathname: '/share', params: Object.fromEntries(selectedEntries) });
  }

  return {
    source,
    statistics,
    isLoading: statistics === null,
    hasData,
    problems,
    reloadSummaries: loadSummaries,
    periodLabel: hasData ? formatRangeDates(statistics, source.todayKey) : null,
    updateFilters: (changes) => setRequestedFilters({ ...statistics.filters, ...changes }),
    openShare,
    openToday: () => router.navigate('/'),
    openDay,
    openHabit,
  };
}
