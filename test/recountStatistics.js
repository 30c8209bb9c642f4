import { DELETED_HABIT } from '../constants/habits';
import { MINUTE_MS } from '../constants/time';
import { HabitResult, PhaseKind, PhaseOutcome } from '../constants/timer';
import { addDays, getWeekday } from '../utils/dateKeys';

// A deliberately naive count of the raw records that shares no code with domain/stats.

function listCompletions(days) {
  return days.flatMap(({ date, phases, manualCompletions }) => [
    ...phases
      .filter((phase) => phase.habitResult === HabitResult.DONE)
      .map(({ habitId }) => ({ habitId, date })),
    ...manualCompletions,
  ]);
}

function countStreak(doneDates, todayKey, workingDays) {
  let streak = 0;
  for (let date = todayKey; ; date = addDays(date, -1)) {
    if (doneDates.includes(date)) {
      streak += 1;
    } else if (date !== todayKey && workingDays.includes(getWeekday(date))) {
      return streak;
    }
  }
}

function getFocusMs({ startedAt, endsAt, pausedMs, plannedMinutes }) {
  const activeMs = Date.parse(endsAt) - Date.parse(startedAt) - pausedMs;
  return Math.min(Math.max(activeMs, 0), plannedMinutes * MINUTE_MS);
}

/** Returns { totals, rowsByHabitId } for the range, habitId and category of filters. */
export function recountStatistics({ days, habits, todayKey, workingDays }, filters) {
  const isInRange = (date) =>
    filters.range === 'all' || (date <= todayKey && date > addDays(todayKey, -filters.range));
  const focusPhases = days
    .filter((day) => isInRange(day.date))
    .flatMap((day) => day.phases)
    .filter((phase) => phase.kind === PhaseKind.FOCUS && phase.outcome !== null);
  const focusMs = focusPhases.reduce((sum, phase) => sum + getFocusMs(phase), 0);
  const allCompletions = listCompletions(days);

  const rowsByHabitId = {};
  let completionCount = 0;
  for (const { habitId } of allCompletions.filter(({ date }) => isInRange(date))) {
    const habit = habits.find(({ id }) => id === habitId) ?? DELETED_HABIT;
    if (
      [null, habit.id].includes(filters.habitId) &&
      [null, habit.category].includes(filters.category)
    ) {
      const doneDates = allCompletions
        .filter((completion) => completion.habitId === habit.id)
        .map(({ date }) => date);
      completionCount += 1;
      rowsByHabitId[habit.id] = {
        completionCount: (rowsByHabitId[habit.id]?.completionCount ?? 0) + 1,
        streak: countStreak(doneDates, todayKey, workingDays),
      };
    }
  }

  return {
    totals: {
      focusMinutes: Math.floor(focusMs / MINUTE_MS),
      sessionCount: focusPhases.filter((phase) => phase.outcome === PhaseOutcome.COMPLETED).length,
      completionCount,
    },
    rowsByHabitId,
  };
}
