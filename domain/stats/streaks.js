import { toDayNumber, toWeekday } from '../../utils/dateKeys';
import { memoizeBySource } from '../../utils/memoize';
import { getMonthIndexes } from './monthIndex';

// A segment is the part of a streak that lies in one month: { dayCount, lastDay, requiredDay }.
// dayCount counts its dates with a completion, and lastDay is the latest of them. requiredDay is
// the last working day before the segment; an earlier segment joins it only if it reaches that
// day. Days are day numbers. Segments are cached, so a ten-year streak is a sum of 120 values.

function getPreviousWorkingDay(dayNumber, workingDays) {
  let previousDay = dayNumber - 1;
  while (previousDay > dayNumber - 7 && !workingDays.includes(toWeekday(previousDay))) {
    previousDay -= 1;
  }
  return previousDay;
}

/** Returns { [habitId]: segments, latest first } for the days of month up to lastDay. */
const getMonthSegments = memoizeBySource((month, lastDay, workingDays) => {
  const segmentsByHabit = {};
  for (const { dateKey, summary } of month.days) {
    const dayNumber = toDayNumber(dateKey);
    if (dayNumber > lastDay) {
      break;
    }
    const requiredDay = getPreviousWorkingDay(dayNumber, workingDays);
    for (const habitId in summary.completionCounts) {
      const segment = segmentsByHabit[habitId]?.[0];
      if (segment && segment.lastDay >= requiredDay) {
        segment.dayCount += 1;
        segment.lastDay = dayNumber;
      } else {
        segmentsByHabit[habitId] ??= [];
        segmentsByHabit[habitId].unshift({ dayCount: 1, lastDay: dayNumber, requiredDay });
      }
    }
  }
  return segmentsByHabit;
});

/**
 * Returns { lastDay, listSegments(habitId) } for every month, latest first. A month's segments are
 * calculated on first use, because most streaks end within the latest months.
 */
const listStreakMonths = memoizeBySource((summaries, today, workingDays) =>
  getMonthIndexes(summaries)
    .map((month) => {
      // Clamping keeps the cache key of a past month constant from one date to the next.
      const lastDay = Math.min(today, month.lastDay);
      let segmentsByHabit;
      function listSegments(habitId) {
        segmentsByHabit ??= getMonthSegments(month, lastDay, workingDays);
        return segmentsByHabit[habitId] ?? [];
      }
      return { lastDay, listSegments };
    })
    .reverse(),
);

const calculateCurrentStreak = memoizeBySource((summaries, habitId, today, workingDays) => {
  let streak = 0;
  let requiredDay = getPreviousWorkingDay(today, workingDays);
  for (const month of listStreakMonths(summaries, today, workingDays)) {
    if (month.lastDay < requiredDay) {
      break;
    }
    for (const segment of month.listSegments(habitId)) {
      if (segment.lastDay >= requiredDay) {
        streak += segment.dayCount;
        requiredDay = segment.requiredDay;
      }
    }
  }
  return streak;
});

const calculateBestStreak = memoizeBySource((summaries, habitId, today, workingDays) => {
  let bestStreak = 0;
  let streak = 0;
  let requiredDay = today;
  for (const month of listStreakMonths(summaries, today, workingDays)) {
    for (const segment of month.listSegments(habitId)) {
      streak = segment.dayCount + (segment.lastDay >= requiredDay ? streak : 0);
      requiredDay = segment.requiredDay;
      bestStreak = Math.max(bestStreak, streak);
    }
  }
  return bestStreak;
});

/**
 * Returns the number of dates with a completion since the last working day without one.
 * todayKey itself never breaks the streak, and later dates are ignored.
 */
export function getCurrentStreak(summaries, habitId, { todayKey, workingDays }) {
  return calculateCurrentStreak(summaries, habitId, toDayNumber(todayKey), workingDays);
}

/** Returns the longest streak up to todayKey, by the rule of getCurrentStreak. */
export function getBestStreak(summaries, habitId, { todayKey, workingDays }) {
  return calculateBestStreak(summaries, habitId, toDayNumber(todayKey), workingDays);
}
