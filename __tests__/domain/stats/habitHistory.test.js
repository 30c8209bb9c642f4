import {
  getCompletionCount,
  getLastCompletionDate,
  getTotalCompletions,
} from '../../../domain/stats/habitHistory';
import { buildSummaries } from '../../../test/summaryBuilders';

const summaries = buildSummaries({
  '2027-01-11': { completionCounts: { water: 3 } },
  '2026-12-20': { completionCounts: { water: 1, stretch: 1 } },
  '2026-12-03': { completionCounts: { stretch: 2 } },
});

test('getCompletionCount returns every completion of the date', () => {
  expect(getCompletionCount(summaries, 'water', '2027-01-11')).toBe(3);
});

test('getCompletionCount returns 0 for a date without a summary', () => {
  expect(getCompletionCount(summaries, 'water', '2020-01-01')).toBe(0);
});

test('getTotalCompletions sums all months', () => {
  expect(getTotalCompletions(summaries, 'water')).toBe(4);
});

test('getTotalCompletions follows a replaced month', () => {
  getTotalCompletions(summaries, 'water');

  expect(getTotalCompletions({ ...summaries, '2027-01': {} }, 'water')).toBe(1);
});

test('getLastCompletionDate returns the latest date regardless of insertion order', () => {
  expect(getLastCompletionDate(summaries, 'stretch')).toBe('2026-12-20');
});

test('getLastCompletionDate returns null for a habit without completions', () => {
  expect(getLastCompletionDate(summaries, 'walk')).toBeNull();
});
