import { toDateKey } from '../../utils/dateKeys';
import { updateDay } from '../days';
import { summarizeDay } from '../stats/dailySummaries';

export function hasManualCompletion(day, habitId) {
  return day.manualCompletions.some((completion) => completion.habitId === habitId);
}

/** Adds at most one manual completion per habit and date, and none for a future date. */
export function addManualCompletion(state, { habitId, date }, nowMs) {
  const day = state.days[date];
  const habitExists = state.habits.some((habit) => habit.id === habitId);
  if (!habitExists || date > toDateKey(nowMs) || hasManualCompletion(day, habitId)) {
    return state;
  }
  // Storage returns them in habitId order, so any other order would change at the next launch.
  const manualCompletions = [...day.manualCompletions, { habitId, date }].sort((first, second) =>
    first.habitId < second.habitId ? -1 : 1,
  );
  return updateDay(state, date, { manualCompletions });
}

/** Adds a manual completion unless the habit already has a completion of any kind on date. */
export function completeHabitOnce(state, { habitId, date }, nowMs) {
  const isDone = habitId in summarizeDay(state.days[date]).completionCounts;
  return isDone ? state : addManualCompletion(state, { habitId, date }, nowMs);
}

export function removeManualCompletion(state, { habitId, date }) {
  const manualCompletions = state.days[date].manualCompletions.filter(
    (completion) => completion.habitId !== habitId,
  );
  return updateDay(state, date, { manualCompletions });
}
