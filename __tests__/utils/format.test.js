import { MINUTE_MS } from '../../constants/time';
import {
  formatCount,
  formatCountdown,
  formatDuration,
  formatTimeOfDay,
  formatTimeRange,
} from '../../utils/format';

test.each([
  ['00:05', '12:05 am'],
  ['09:00', '9:00 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('%s is %s on a 12-hour clock', (timeOfDay, expected) => {
  expect(formatTimeOfDay(timeOfDay, false)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [1, '00:01'],
  [90 * MINUTE_MS, '90:00'],
])('a countdown of %d ms is %s', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test.each([
  [0, '0m'],
  [120, '2h'],
  [325, '5h 25m'],
  [848250, '14,137h 30m'],
])('a duration of %d minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [0, '0 sessions'],
  [1, '1 session'],
])('a count of %d is "%s"', (count, expected) => {
  expect(formatCount(count, 'session')).toBe(expected);
});

test.each([
  [true, '09:00 – 17:30'],
  [false, '9 am – 5:30 pm'],
])('formatTimeRange with uses24HourClock %s gives "%s"', (uses24HourClock, expectedText) => {
  expect(formatTimeRange('09:00', '17:30', uses24HourClock)).toBe(expectedText);
});
