import { DateStatus } from '../../../constants/habits';
import {
  addMonths,
  countDoneDates,
  listRecentStatuses,
  listWeeksOfMonth,
} from '../../../domain/habits/habitCalendar';
import { TEST_DATE } from '../../../test/builders';
import { buildCompletionSummaries, buildSummaries } from '../../../test/summaryBuilders';

const { DONE, NOT_DONE, DAY_OFF } = DateStatus;

test('the recent statuses end today and mark only uncompleted days off', () => {
  const summaries = buildCompletionSummaries('A', ['2027-01-05', '2027-01-09', TEST_DATE]);

  const statuses = listRecentStatuses(summaries, 'A', {
    todayKey: TEST_DATE,
    workingDays: [1, 2, 3, 4, 5],
  });

  expect(statuses).toEqual([DONE, NOT_DONE, NOT_DONE, NOT_DONE, DONE, DAY_OFF, DONE]);
});

test.each([
  ['2027-01', 1, '2026-12-28', '2027-01-31'],
  ['2027-01', 0, '2026-12-27', '2027-02-06'],
  ['2027-01', 6, '2026-12-26', '2027-02-05'],
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2028-02', 1, '2028-01-31', '2028-03-05'],
])('the weeks of %s from weekday %i run from %s to %s', (monthKey, firstWeekday, ...expected) => {
  const dateKeys = listWeeksOfMonth(monthKey, firstWeekday).flat();

  expect([dateKeys[0], dateKeys.at(-1)]).toEqual(expected);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('a date with three completions counts as one done date', () => {
  const summaries = buildSummaries({ [TEST_DATE]: { completionCounts: { A: 3 } } });

  expect(countDoneDates(summaries, 'A', '2027-01')).toBe(1);
});
