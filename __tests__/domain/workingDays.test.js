import { formatWorkingDays, listWeekdays, toggleWorkingDay } from '../../domain/workingDays';

const SUNDAY = 0;
const MONDAY = 1;

test('listWeekdays starts at firstWeekday', () => {
  expect(listWeekdays(MONDAY)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('toggleWorkingDay inserts an absent weekday in index order', () => {
  expect(toggleWorkingDay([1, 5], 3)).toEqual([1, 3, 5]);
});

test('toggleWorkingDay removes a present weekday', () => {
  expect(toggleWorkingDay([1, 5], 5)).toEqual([1]);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], MONDAY, 'Every day'],
  [[1, 2, 3, 4, 5], MONDAY, 'Mon – Fri'],
  [[0, 1, 2, 3, 4], SUNDAY, 'Sun – Thu'],
  [[1, 3, 5], MONDAY, 'Mon, Wed, Fri'],
  [[0, 6], MONDAY, 'Sat, Sun'],
  [[2], MONDAY, 'Tue'],
])('formatWorkingDays(%j, %i) is "%s"', (workingDays, firstWeekday, expectedText) => {
  expect(formatWorkingDays(workingDays, firstWeekday)).toBe(expectedText);
});
