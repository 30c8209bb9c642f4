import { buildFocusHeatmap } from '../../../domain/stats/focusHeatmap';
import { buildSummaries } from '../../../test/summaryBuilders';

function buildDays(valuesByDate = {}, firstWeekday = 1) {
  return buildFocusHeatmap({
    summaries: buildSummaries(valuesByDate),
    todayKey: '2027-01-11',
    workingDays: [1, 2, 3, 4, 5],
    firstWeekday,
  });
}

test('the heatmap covers the year that ends today', () => {
  const days = buildDays({ '2027-01-12': { focusMinutes: 25 } });

  expect([days.at(0).dateKey, days.at(-1).dateKey]).toEqual(['2026-01-12', '2027-01-11']);
});

test('levels are relative to the longest focus time', () => {
  const days = buildDays({
    '2027-01-09': { focusMinutes: 1 },
    '2027-01-10': { focusMinutes: 100 },
    '2027-01-11': { focusMinutes: 200 },
  });

  expect(days.slice(-4).map((day) => day.level)).toEqual([0, 1, 2, 4]);
});

test('every level is 0 without focus time', () => {
  expect(buildDays().every((day) => day.level === 0)).toBe(true);
});

test.each([
  [0, 1],
  [1, 0],
])('with firstWeekday %i a Monday has weekPosition %i', (firstWeekday, weekPosition) => {
  expect(buildDays({}, firstWeekday).at(-1)).toMatchObject({ weekIndex: 52, weekPosition });
});

test('isWorkingDay is false on days off', () => {
  const fridayToMonday = buildDays().slice(-4);

  expect(fridayToMonday.map((day) => day.isWorkingDay)).toEqual([true, false, false, true]);
});
