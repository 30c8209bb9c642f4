import moment from 'moment';
import { DateStatus, RECENT_DAY_COUNT } from '../../constants/habits';
import { DAYS_PER_WEEK } from '../../constants/time';
import { HabitResult } from '../../constants/timer';
import { addDays, getWeekday, padTwoDigits, toMonthKey } from '../../utils/dateKeys';
import { getCompletionCount } from '../stats/habitHistory';
import { getWeekPosition } from '../stats/periods';

export function getDateStatus(summaries, habitId, dateKey, workingDays) {
  if (getCompletionCount(summaries, habitId, dateKey) > 0) {
    return DateStatus.DONE;
  }
  return workingDays.includes(getWeekday(dateKey)) ? DateStatus.NOT_DONE : DateStatus.DAY_OFF;
}

/** Returns the DateStatus of the last seven dates, ending with todayKey. */
export function listRecentStatuses(summaries, habitId, { todayKey, workingDays }) {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    getDateStatus(summaries, habitId, addDays(todayKey, index + 1 - RECENT_DAY_COUNT), workingDays),
  );
}

export function isDoneInBreak(day, habitId) {
  return day.phases.some(
    (phase) => phase.habitId === habitId && phase.habitResult === HabitResult.DONE,
  );
}

export function addMonths(monthKey, monthCount) {
  return moment(monthKey).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the twelve month keys of the year that contains monthKey. */
export function listMonthsOfYear(monthKey) {
  const year = monthKey.slice(0, 4);
  return Array.from({ length: 12 }, (_, index) => `${year}-${padTwoDigits(index + 1)}`);
}

/** Returns the whole weeks that cover monthKey, each as seven date keys from firstWeekday. */
export function listWeeksOfMonth(monthKey, firstWeekday) {
  const firstDateKey = `${monthKey}-01`;
  const weeks = [];
  for (
    let weekStartKey = addDays(firstDateKey, -getWeekPosition(firstDateKey, firstWeekday));
    toMonthKey(weekStartKey) <= monthKey;
    weekStartKey = addDays(weekStartKey, DAYS_PER_WEEK)
  ) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStartKey, index)));
  }
  return weeks;
}

/** Returns the number of dates in monthKey with a completion of habitId. */
export function countDoneDates(summaries, habitId, monthKey) {
  return Object.values(summaries[monthKey] ?? {}).filter(
    (summary) => habitId in summary.completionCounts,
  ).length;
}
