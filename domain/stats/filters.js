import { DELETED_HABIT } from '../../constants/habits';
import { DEFAULT_STATS_FILTERS, StatsRange } from '../../constants/stats';
import { listCategories } from '../habits/categories';
import { listActiveHabits, listArchivedHabits } from '../habits/habitList';
import { getAllTimeTotal } from './monthIndex';

// filters is { range: StatsRange, habitId, category }; null means all habits or all categories.

/** Returns the habits and categories that can be selected, archived and deleted habits last. */
export function getFilterOptions(summaries, habits) {
  const habitIds = new Set(habits.map((habit) => habit.id));
  const completedHabitIds = Object.keys(getAllTimeTotal(summaries).completionCounts);
  const hasDeletedHabit = completedHabitIds.some((habitId) => !habitIds.has(habitId));
  return {
    habits: [
      ...listActiveHabits(habits),
      ...listArchivedHabits(habits),
      ...(hasDeletedHabit ? [DELETED_HABIT] : []),
    ],
    categories: listCategories(habits),
  };
}

/** Replaces each value that is missing or no longer in options with its default. */
export function resolveFilters({ range, habitId, category }, options) {
  return {
    range: Object.values(StatsRange).includes(range) ? range : DEFAULT_STATS_FILTERS.range,
    habitId: options.habits.some((habit) => habit.id === habitId) ? habitId : null,
    category: options.categories.includes(category) ? category : null,
  };
}

export function hasHabitFilter({ habitId, category }) {
  return habitId !== null || category !== null;
}

export function matchesFilters(habit, { habitId, category }) {
  return (
    (habitId === null || habit.id === habitId) && (category === null || habit.category === category)
  );
}
