import { DAY_MS } from '../constants/time';

// A date key is a local calendar date, "YYYY-MM-DD". A day number counts days since 1970-01-01.
// These functions run per record, where moment is too slow on Hermes.

const EPOCH_WEEKDAY = 4;

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns the date key of an instant in the device's current time zone. */
export function toDateKey(timeMs) {
  const date = new Date(timeMs);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function toMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

export function toDayNumber(dateKey) {
  return Date.parse(dateKey) / DAY_MS;
}

export function fromDayNumber(dayNumber) {
  return toIsoString(dayNumber * DAY_MS).slice(0, 10);
}

export function addDays(dateKey, dayCount) {
  return fromDayNumber(toDayNumber(dateKey) + dayCount);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dateKey) {
  return toWeekday(toDayNumber(dateKey));
}

export function toWeekday(dayNumber) {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}

export function isDateKey(value) {
  const dayNumber = typeof value === 'string' ? toDayNumber(value) : NaN;
  return dayNumber >= 0 && fromDayNumber(dayNumber) === value;
}

export function toIsoString(timeMs) {
  return new Date(timeMs).toISOString();
}
