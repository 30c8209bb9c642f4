import { toDayNumber } from '../../utils/dateKeys';
import { memoizeBySource } from '../../utils/memoize';

// A month index is { days, firstDateKey, lastDateKey, lastDay, total }. days is [{ dateKey,
// summary }] in chronological order, lastDay is the day number of lastDateKey, and total has the
// shape of a daily summary. A change to summaries replaces one month, so only it is indexed again.

function sumSummaries(summaryList) {
  const completionCounts = {};
  let focusMs = 0;
  let sessionCount = 0;
  for (const summary of summaryList) {
    focusMs += summary.focusMs;
    sessionCount += summary.sessionCount;
    // for...in allocates no array per day, which matters without a JIT.
    for (const habitId in summary.completionCounts) {
      completionCounts[habitId] =
        (completionCounts[habitId] ?? 0) + summary.completionCounts[habitId];
    }
  }
  return { focusMs, sessionCount, completionCounts };
}

const getMonthIndex = memoizeBySource((monthSummaries) => {
  const dateKeys = Object.keys(monthSummaries).sort();
  return {
    days: dateKeys.map((dateKey) => ({ dateKey, summary: monthSummaries[dateKey] })),
    firstDateKey: dateKeys[0],
    lastDateKey: dateKeys.at(-1),
    lastDay: toDayNumber(dateKeys.at(-1)),
    total: sumSummaries(Object.values(monthSummaries)),
  };
});

/** Returns the index of every month that has a summary, in chronological order. */
export const getMonthIndexes = memoizeBySource((summaries) =>
  Object.keys(summaries)
    .sort()
    .map((monthKey) => getMonthIndex(summaries[monthKey]))
    .filter((month) => month.days.length > 0),
);

export const getAllTimeTotal = memoizeBySource((summaries) =>
  sumSummaries(getMonthIndexes(summaries).map((month) => month.total)),
);

/** Returns the sum of the daily summaries from startKey to endKey, both included. */
export function getPeriodTotal(summaries, { startKey, endKey }) {
  const isInPeriod = (dateKey) => dateKey >= startKey && dateKey <= endKey;
  const summariesInPeriod = getMonthIndexes(summaries)
    .filter((month) => month.lastDateKey >= startKey && month.firstDateKey <= endKey)
    .flatMap((month) =>
      isInPeriod(month.firstDateKey) && isInPeriod(month.lastDateKey)
        ? [month.total]
        : month.days.filter((day) => isInPeriod(day.dateKey)).map((day) => day.summary),
    );
  return sumSummaries(summariesInPeriod);
}

export function hasHistory(summaries) {
  return getMonthIndexes(summaries).length > 0;
}
