import { DELETED_HABIT } from '../../../constants/habits';
import { ChartUnit, DEFAULT_STATS_FILTERS, StatsRange } from '../../../constants/stats';
import { ALL_WEEKDAYS } from '../../../constants/time';
import { calculateStatistics } from '../../../domain/stats/statistics';
import {
  buildCompletionSummaries,
  buildSummaries,
  listDateKeys,
} from '../../../test/summaryBuilders';

const TODAY_KEY = '2027-01-11';
const WATER = { id: 'water', category: 'Health', archived: false };
const STRETCH = { id: 'stretch', category: 'Health', archived: true };
const READ = { id: 'read', category: 'Mind', archived: false };

const SUMMARIES = buildSummaries({
  '2027-01-11': { focusMinutes: 50, sessionCount: 2, completionCounts: { water: 2, removedA: 3 } },
  '2027-01-10': { completionCounts: { read: 1, removedB: 2 } },
  '2027-01-09': { completionCounts: { read: 1 } },
  '2027-01-05': { focusMinutes: 25, sessionCount: 1, completionCounts: { water: 1, stretch: 1 } },
  '2027-01-04': { focusMinutes: 100, sessionCount: 4, completionCounts: { water: 4 } },
  '2026-12-13': { focusMinutes: 25, sessionCount: 1 },
  '2026-12-12': { focusMinutes: 25, sessionCount: 1, completionCounts: { read: 1 } },
});

function calculate(filters, source) {
  return calculateStatistics(
    {
      summaries: SUMMARIES,
      habits: [WATER, STRETCH, READ],
      todayKey: TODAY_KEY,
      workingDays: ALL_WEEKDAYS,
      firstWeekday: 1,
      ...source,
    },
    { ...DEFAULT_STATS_FILTERS, ...filters },
  );
}

function calculateAllTimeChart(dayCount, source) {
  const summaries = buildCompletionSummaries(WATER.id, listDateKeys(TODAY_KEY, dayCount));
  return calculate({ range: StatsRange.ALL }, { summaries, ...source }).chart;
}

describe('ranges', () => {
  test.each([
    [StatsRange.WEEK, { focusMinutes: 75, sessionCount: 3, completionCount: 11 }],
    [StatsRange.MONTH, { focusMinutes: 200, sessionCount: 8, completionCount: 15 }],
    [StatsRange.ALL, { focusMinutes: 225, sessionCount: 9, completionCount: 16 }],
  ])('range %s includes today and its first date', (range, expectedTotals) => {
    expect(calculate({ range }).totals).toEqual(expectedTotals);
  });

  test('changes are the difference to the preceding period of equal length', () => {
    expect(calculate().changes).toEqual({
      focusMinutes: -25,
      sessionCount: -1,
      completionCount: 7,
    });
  });

  test('the all-time range has no changes', () => {
    expect(calculate({ range: StatsRange.ALL }).changes).toBeNull();
  });

  test('the 7-day range excludes dates after today', () => {
    expect(calculate({}, { todayKey: '2027-01-04' }).totals.completionCount).toBe(4);
  });

  test('the all-time range includes dates after today', () => {
    const { totals } = calculate({ range: StatsRange.ALL }, { todayKey: '2020-06-01' });

    expect(totals.completionCount).toBe(16);
  });

  test('empty summaries give zero totals', () => {
    const { totals } = calculate({ range: StatsRange.ALL }, { summaries: {} });

    expect(totals).toEqual({ focusMinutes: 0, sessionCount: 0, completionCount: 0 });
  });
});

describe('filters', () => {
  test.each([
    ['a habit', { habitId: WATER.id }, 3],
    ['an archived habit', { habitId: STRETCH.id }, 1],
    ['the deleted habits', { habitId: DELETED_HABIT.id }, 5],
    ['a category', { category: 'Health' }, 4],
    ['a habit and its category', { habitId: WATER.id, category: 'Health' }, 3],
    ['a habit and another category', { habitId: WATER.id, category: 'Mind' }, 0],
    ['the deleted habits and a category', { habitId: DELETED_HABIT.id, category: 'Mind' }, 0],
  ])('selecting %s narrows the completions', (_, filters, expectedCount) => {
    expect(calculate(filters).totals.completionCount).toBe(expectedCount);
  });

  test('a habit filter leaves the focus figures unchanged', () => {
    expect(calculate({ habitId: READ.id }).totals).toMatchObject({
      focusMinutes: 75,
      sessionCount: 3,
    });
  });

  test('a habit filter applies to the previous period', () => {
    expect(calculate({ habitId: WATER.id }).changes.completionCount).toBe(-1);
  });

  test('unknown values resolve to the defaults', () => {
    const { filters } = calculate({ range: '90', habitId: 'removedA', category: 'Sleep' });

    expect(filters).toEqual(DEFAULT_STATS_FILTERS);
  });

  test('the habit options are active, then archived, then deleted', () => {
    expect(calculate().filterOptions.habits).toEqual([WATER, READ, STRETCH, DELETED_HABIT]);
  });

  test('the deleted habit is no option without a completion', () => {
    expect(calculate({}, { summaries: {} }).filterOptions.habits).not.toContain(DELETED_HABIT);
  });
});

describe('habit figures', () => {
  test('the breakdown is sorted by completions and has one row for all deleted habits', () => {
    const rows = calculate().breakdown.map((row) => [row.habit.id, row.completionCount]);

    expect(rows).toEqual([
      [DELETED_HABIT.id, 5],
      [WATER.id, 3],
      [READ.id, 2],
      [STRETCH.id, 1],
    ]);
  });

  test('the deleted habit is never the top habit', () => {
    expect(calculate().topHabit.habit).toBe(WATER);
  });

  test('the top streak is the longest current streak', () => {
    expect(calculate().topStreak).toMatchObject({ habit: READ, streak: 2 });
  });

  test('the top streak follows the category filter', () => {
    expect(calculate({ category: 'Health' }).topStreak).toMatchObject({ habit: WATER, streak: 1 });
  });

  test('streaks ignore the range', () => {
    const summaries = buildCompletionSummaries(WATER.id, listDateKeys(TODAY_KEY, 40));

    expect(calculate({ range: StatsRange.WEEK }, { summaries }).topStreak.streak).toBe(40);
  });

  test('a selected habit has a best streak', () => {
    expect(calculate({ habitId: WATER.id }).bestStreak).toBe(2);
  });
});

describe('chart', () => {
  test('the 7-day range has one bar per date, oldest first', () => {
    expect(calculate().chart.bars.map((bar) => bar.count)).toEqual([2, 0, 0, 0, 1, 3, 5]);
  });

  test.each([
    [1, ChartUnit.DAY],
    [31, ChartUnit.DAY],
    [32, ChartUnit.WEEK],
    [245, ChartUnit.WEEK],
    [246, ChartUnit.MONTH],
    [1065, ChartUnit.MONTH],
    [1066, ChartUnit.YEAR],
  ])('%i days of history use the unit %s', (dayCount, expectedUnit) => {
    expect(calculateAllTimeChart(dayCount).unit).toBe(expectedUnit);
  });

  test.each([31, 245, 1065, 3653])('%i days of history give at most 36 bars', (dayCount) => {
    expect(calculateAllTimeChart(dayCount).bars.length).toBeLessThanOrEqual(36);
  });

  test.each([3, 100, 500, 3653])('the bars of %i days add up to the total', (dayCount) => {
    const { bars } = calculateAllTimeChart(dayCount);

    expect(bars.reduce((sum, bar) => sum + bar.count, 0)).toBe(dayCount);
  });

  test.each([
    [0, '2027-01-10'],
    [1, '2027-01-11'],
  ])('weeks start on firstWeekday %i', (firstWeekday, expectedStartKey) => {
    expect(calculateAllTimeChart(60, { firstWeekday }).bars.at(-1).startKey).toBe(expectedStartKey);
  });

  test('partial first and last bars do not lower the average', () => {
    expect(calculateAllTimeChart(60).average).toBeCloseTo(7);
  });
});
