import { MINUTE_MS } from '../constants/time';
import { addDays, toMonthKey } from '../utils/dateKeys';

/** Builds summaries from { [dateKey]: { focusMinutes, sessionCount, completionCounts } }. */
export function buildSummaries(valuesByDate) {
  const summaries = {};
  for (const [dateKey, values] of Object.entries(valuesByDate)) {
    const { focusMinutes = 0, sessionCount = 0, completionCounts = {} } = values;
    const monthSummaries = (summaries[toMonthKey(dateKey)] ??= {});
    monthSummaries[dateKey] = { focusMs: focusMinutes * MINUTE_MS, sessionCount, completionCounts };
  }
  return summaries;
}

/** Builds summaries with one completion of habitId on each of dateKeys. */
export function buildCompletionSummaries(habitId, dateKeys) {
  return buildSummaries(
    Object.fromEntries(
      dateKeys.map((dateKey) => [dateKey, { completionCounts: { [habitId]: 1 } }]),
    ),
  );
}

/** Returns dayCount consecutive date keys, from endKey backwards. */
export function listDateKeys(endKey, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(endKey, -index));
}
