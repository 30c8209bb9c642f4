import { DELETED_HABIT } from '../../constants/habits';
import { StatsRange } from '../../constants/stats';
import { toWholeMinutes } from '../../utils/format';
import { getFilterOptions, matchesFilters, resolveFilters } from './filters';
import { getPeriodTotal } from './monthIndex';
import {
  countUnits,
  getPreviousPeriod,
  getRangePeriod,
  selectChartUnit,
  splitPeriod,
} from './periods';
import { getBestStreak, getCurrentStreak } from './streaks';

/** Returns a function that totals a period; the habit filters narrow its completions only. */
function createPeriodCounter(summaries, habits, filters) {
  const habitsById = new Map(habits.map((habit) => [habit.id, habit]));
  return (period) => {
    const { focusMs, sessionCount, completionCounts } = getPeriodTotal(summaries, period);
    const countsByHabit = new Map();
    let completionCount = 0;
    for (const [habitId, count] of Object.entries(completionCounts)) {
      const habit = habitsById.get(habitId) ?? DELETED_HABIT;
      if (matchesFilters(habit, filters)) {
        countsByHabit.set(habit, (countsByHabit.get(habit) ?? 0) + count);
        completionCount += count;
      }
    }
    const focusMinutes = toWholeMinutes(focusMs);
    return { totals: { focusMinutes, sessionCount, completionCount }, countsByHabit };
  };
}

function subtractTotals(totals, previousTotals) {
  return {
    focusMinutes: totals.focusMinutes - previousTotals.focusMinutes,
    sessionCount: totals.sessionCount - previousTotals.sessionCount,
    completionCount: totals.completionCount - previousTotals.completionCount,
  };
}

function buildChart(period, firstWeekday, countPeriod) {
  const unit = selectChartUnit(period);
  const bars = splitPeriod(period, unit, firstWeekday).map((barPeriod) => ({
    ...barPeriod,
    count: countPeriod(barPeriod).totals.completionCount,
  }));
  const totalCount = bars.reduce((sum, bar) => sum + bar.count, 0);
  return { unit, bars, average: totalCount / countUnits(period, unit) };
}

/** Returns the row with the longest current streak, or null if no row has one. */
function findTopStreak(rows) {
  return rows.reduce((topRow, row) => (row.streak > (topRow?.streak ?? 0) ? row : topRow), null);
}

/**
 * Returns every figure of Stats and the share card. A row is { habit, completionCount, streak };
 * all deleted habits share one row, which has no streak. changes is null for StatsRange.ALL.
 * selectedRow and bestStreak belong to the habit of the habit filter, and are null without one.
 */
export function calculateStatistics(
  { summaries, habits, todayKey, workingDays, firstWeekday },
  requestedFilters,
) {
  const filterOptions = getFilterOptions(summaries, habits);
  const filters = resolveFilters(requestedFilters, filterOptions);
  const period = getRangePeriod(summaries, filters.range, todayKey);
  const countPeriod = createPeriodCounter(summaries, habits, filters);
  const { totals, countsByHabit } = countPeriod(period);

  const calendar = { todayKey, workingDays };
  const rows = filterOptions.habits
    .filter((habit) => matchesFilters(habit, filters))
    .map((habit) => ({
      habit,
      completionCount: countsByHabit.get(habit) ?? 0,
      streak: getCurrentStreak(summaries, habit.id, calendar),
    }))
    .sort((first, second) => second.completionCount - first.completionCount);
  const breakdown = rows.filter((row) => row.completionCount > 0);
  const selectedRow = rows.find(({ habit }) => habit.id === filters.habitId) ?? null;
  const hasBestStreak = selectedRow !== null && selectedRow.habit !== DELETED_HABIT;

  return {
    filters,
    filterOptions,
    period,
    totals,
    changes:
      filters.range === StatsRange.ALL
        ? null
        : subtractTotals(totals, countPeriod(getPreviousPeriod(period)).totals),
    chart: buildChart(period, firstWeekday, countPeriod),
    breakdown,
    selectedRow,
    topHabit: breakdown.find((row) => row.habit !== DELETED_HABIT) ?? null,
    topStreak: findTopStreak(rows),
    bestStreak: hasBestStreak ? getBestStreak(summaries, filters.habitId, calendar) : null,
  };
}
