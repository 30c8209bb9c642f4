import { toDayNumber, toWeekday } from '../../utils/dateKeys';
import { memoizeBySource } from '../../utils/memoize';
import { getMonthIndexes } from './monthIndex';

// A segment is the part of a streak that lies in one month: { dayCount, lastDay, requiredDay }.
// dayCount counts its dates with a completion, and lastDay is the latest of them. requiredDay is
// the last working day before the segment; an earlier segment joins it only if it reaches that
// day. Days are day numbers. Segments are cached, so a ten-year streak is a sum of 120 values.

const NO_SEGMENTS = [];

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
  for (const { dayNumber, summary } of month.days.filter((day) => day.dayNumber <= lastDay)) {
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

/** Returns the segments of every month up to the day number today, latest month first. */
const getSegmentsByMonth = memoizeBySource((summaries, today, workingDays) =>
  getMonthIndexes(summaries)
    // Clamping keeps the cache key of a past month constant from one date to the next.
    .map((month) =>
      getMonthSegments(month, Math.min(today, month.days.at(-1).dayNumber), workingDays),
    )
    .reverse(),
);

const calculateCurrentStreak = memoizeBySource((summaries, habitId, today, workingDays) => {
  let streak = 0;
  let requiredDay = getPreviousWorkingDay(today, workingDays);
  for (const segmentsByHabit of getSegmentsByMonth(summaries, today, workingDays)) {
    for (const segment of segmentsByHabit[habitId] ?? NO_SEGMENTS) {
      if (segment.lastDay < requiredDay) {
        return streak;
      }
      streak += segment.dayCount;
      requiredDay = segment.requiredDay;
    }
  }
  return streak;
});

const calculateBestStreak = memoizeBySource((summaries, habitId, today, workingDays) => {
  let bestStreak = 0;
  let streak = 0;
  let requiredDay = today;
  for (const segmentsByHabit of getSegmentsByMonth(summaries, today, workingDays)) {
    for (const segment of segmentsByHabit[habitId] ?? NO_SEGMENTS) {
      streak = segment.dayCount + (segment.lastDay < requiredDay ? 0 : streak);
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
