import { MAX_HEATMAP_LEVEL } from '../../constants/stats';
import { DAYS_PER_WEEK } from '../../constants/time';
import { fromDayNumber, toDayNumber, toWeekday } from '../../utils/dateKeys';
import { getDailySummary } from './dailySummaries';
import { getTrailingPeriod, getWeekPosition } from './periods';

const HEATMAP_DAY_COUNT = 365;

/**
 * Returns the last 365 days in chronological order. weekIndex and weekPosition locate a day in a
 * grid of weeks, and level is its focus time relative to the longest, 0 to MAX_HEATMAP_LEVEL.
 */
export function buildFocusHeatmap({ summaries, todayKey, workingDays, firstWeekday }) {
  const { startKey } = getTrailingPeriod(todayKey, HEATMAP_DAY_COUNT);
  const startDay = toDayNumber(startKey);
  const startPosition = getWeekPosition(startKey, firstWeekday);
  const dateKeys = Array.from({ length: HEATMAP_DAY_COUNT }, (_, index) =>
    fromDayNumber(startDay + index),
  );
  const dailySummaries = dateKeys.map((dateKey) => getDailySummary(summaries, dateKey));
  const maxFocusMs = Math.max(1, ...dailySummaries.map((summary) => summary.focusMs));

  return dailySummaries.map(({ focusMs }, index) => ({
    dateKey: dateKeys[index],
    focusMs,
    level: Math.ceil((focusMs / maxFocusMs) * MAX_HEATMAP_LEVEL),
    isWorkingDay: workingDays.includes(toWeekday(startDay + index)),
    weekIndex: Math.floor((startPosition + index) / DAYS_PER_WEEK),
    weekPosition: (startPosition + index) % DAYS_PER_WEEK,
  }));
}
