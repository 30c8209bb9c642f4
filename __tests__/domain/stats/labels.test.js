import { ChartUnit, DEFAULT_STATS_FILTERS } from '../../../constants/stats';
import {
  describeChart,
  describeTotals,
  formatAverage,
  formatChange,
  formatPeriod,
} from '../../../domain/stats/labels';

const TODAY_KEY = '2027-01-11';

test.each([
  ['2027-01-11', '2027-01-11', '11 January'],
  ['2027-01-05', '2027-01-11', '5 – 11 January'],
  ['2026-12-13', '2027-01-11', '13 Dec – 11 Jan'],
  ['2026-01-11', '2027-01-11', '11 Jan 2026 – 11 Jan 2027'],
])('formatPeriod formats %s to %s as "%s"', (startKey, endKey, expectedText) => {
  expect(formatPeriod({ startKey, endKey }, TODAY_KEY)).toBe(expectedText);
});

test.each([
  [45 / 7, '6.4'],
  [1 / 30, 'Under 0.1'],
  [3, '3'],
  [2608.6, '2,609'],
])('formatAverage formats %d as "%s"', (average, expectedText) => {
  expect(formatAverage(average)).toBe(expectedText);
});

test.each([
  [1200, '+1,200 vs previous'],
  [-3, '−3 vs previous'],
  [0, 'No change'],
])('formatChange formats %i as "%s"', (change, expectedText) => {
  expect(formatChange(change)).toBe(expectedText);
});

test.each([
  ['focus time', 90, null, '1h 30m'],
  ['completions with a habit filter', 90, 'water', '4 done'],
  ['completions without focus time', 0, null, '4 done'],
])('describeTotals leads with %s', (_, focusMinutes, habitId, expectedHeadline) => {
  const totals = { focusMinutes, sessionCount: 3, completionCount: 4 };
  const filters = { ...DEFAULT_STATS_FILTERS, habitId };

  expect(describeTotals({ totals, filters }).headline).toBe(expectedHeadline);
});

test('describeChart names the unit and every bar with a completion', () => {
  const bars = [
    { startKey: '2026-11-01', endKey: '2026-11-30', count: 1 },
    { startKey: '2026-12-01', endKey: '2026-12-31', count: 0 },
    { startKey: '2027-01-01', endKey: '2027-01-11', count: 12 },
  ];

  expect(describeChart({ unit: ChartUnit.MONTH, bars }, TODAY_KEY)).toBe(
    'Completions per month. November 2026: 1 completion. January 2027: 12 completions.',
  );
});
