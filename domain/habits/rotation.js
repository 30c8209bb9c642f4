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

/**
 * Also clears every use after lastUsedAt. Such a use was recorded before the device clock was set
 * back, and would exclude its habit from the rotation until that instant.
 */
export function recordHabitUse(habits, habitId, lastUsedAt) {
  return updateRecord(habits, habitId, { lastUsedAt }).map((habit) =>
    (habit.lastUsedAt ?? '') > lastUsedAt ? { ...habit, lastUsedAt: null } : habit,
  );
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
 * Recalculates lastUsedAt after correctedDay replaced day.
 * earlierUses maps each habit id to its last use outside day, or null.
 */
export function rewindHabitUses(habits, { day, correctedDay, earlierUses }) {
  const affectedHabits = listHabitsLastUsedInDay(habits, day);
  return habits.map((habit) => {
    if (!affectedHabits.includes(habit)) {
      return habit;
    }
    const lastUsedAt = getLastUseInDay(correctedDay, habit.id) ?? earlierUses.get(habit.id) ?? null;
    return { ...habit, lastUsedAt };
  });
}
