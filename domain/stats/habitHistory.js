import { memoizeBySource } from '../../utils/memoize';
import { getDailySummary } from './dailySummaries';
import { getAllTimeTotal, getMonthIndexes } from './monthIndex';

export function getCompletionCount(summaries, habitId, dateKey) {
  return getDailySummary(summaries, dateKey).completionCounts[habitId] ?? 0;
}

export function getTotalCompletions(summaries, habitId) {
  return getAllTimeTotal(summaries).completionCounts[habitId] ?? 0;
}

/** Returns the latest date key with a completion of habitId, or null. */
export const getLastCompletionDate = memoizeBySource((summaries, habitId) => {
  const hasCompletion = (summary) => habitId in summary.completionCounts;
  const lastMonth = getMonthIndexes(summaries).findLast((month) => hasCompletion(month.total));
  return lastMonth?.days.findLast((day) => hasCompletion(day.summary)).dateKey ?? null;
});
