import { updateRecord } from '../days';
import { hasEnded } from '../timer/phases';

/** Returns the active habit with the oldest last use, never-used ones first; ties keep list order. */
export function getNextHabit(habits) {
  let nextHabit = null;
  for (const habit of habits) {
    const isOlder = nextHabit === null || (habit.lastUsedAt ?? '') < (nextHabit.lastUsedAt ?? '');
    if (!habit.archived && isOlder) {
      nextHabit = habit;
    }
  }
  return nextHabit;
}

export function recordHabitUse(habits, habitId, lastUsedAt) {
  return updateRecord(habits, habitId, { lastUsedAt });
}

/** Returns the end of the habit's last break in day, or null. */
export function getLastUseInDay(day, habitId) {
  return (
    day.phases.findLast((phase) => phase.habitId === habitId && hasEnded(phase))?.endsAt ?? null
  );
}

export function listHabitsLastUsedInDay(habits, day) {
  return habits.filter(
    (habit) => habit.lastUsedAt !== null && habit.lastUsedAt === getLastUseInDay(day, habit.id),
  );
}

/**
 * Recalculates lastUsedAt after breaks were removed from day.
 * earlierUses maps each habit that was last used in day to its last use before day, or null.
 */
export function rewindHabitUses(habits, day, earlierUses) {
  return habits.map((habit) =>
    earlierUses.has(habit.id)
      ? { ...habit, lastUsedAt: getLastUseInDay(day, habit.id) ?? earlierUses.get(habit.id) }
      : habit,
  );
}
