import moment from 'moment';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { padTwoDigits, toDayNumber } from './dateKeys';
import { toMinutesOfDay } from './timeOfDay';

const RELATIVE_DATE_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
/** Shared, because toLocaleString builds a new format on every call on Hermes. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

function formatMinutesOfDay(minutesOfDay, uses24HourClock) {
  const hours = Math.floor(minutesOfDay / 60);
  const minutes = padTwoDigits(minutesOfDay % 60);
  if (uses24HourClock) {
    return `${padTwoDigits(hours)}:${minutes}`;
  }
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

/** Formats an instant (epoch milliseconds or ISO string) as "14:05" or "2:05 pm". */
export function formatTime(instant, uses24HourClock) {
  const date = new Date(instant);
  return formatMinutesOfDay(date.getHours() * 60 + date.getMinutes(), uses24HourClock);
}

/** Formats an "HH:mm" setting as "14:05" or "2:05 pm". */
export function formatTimeOfDay(timeOfDay, uses24HourClock) {
  return formatMinutesOfDay(toMinutesOfDay(timeOfDay), uses24HourClock);
}

/** Formats two "HH:mm" settings as "09:00 – 17:30" or "9 am – 5:30 pm". */
export function formatTimeRange(startTime, endTime, uses24HourClock) {
  return [startTime, endTime]
    .map((time) => formatTimeOfDay(time, uses24HourClock).replace(':00 ', ' '))
    .join(' – ');
}

/** Formats as "mm:ss", rounded up so that "00:00" appears only when no time remains. */
export function formatCountdown(durationMs) {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${padTwoDigits(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

export function toWholeMinutes(durationMs) {
  return Math.floor(durationMs / MINUTE_MS);
}

/** Formats as "50m", "2h" or "5h 25m". */
export function formatDuration(durationMs) {
  const totalMinutes = toWholeMinutes(durationMs);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${formatNumber(hours)}h` : `${formatNumber(hours)}h ${minutes}m`;
}

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

/** Formats as "1 session" or "1,300 sessions". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a date key with a moment pattern; the default gives "Monday, 11 January". */
export function formatDate(dateKey, pattern = 'dddd, D MMMM') {
  return moment(dateKey).format(pattern);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and otherwise dateKey formatted with pattern. */
export function formatRelativeDate(dateKey, todayKey, pattern) {
  const dayOffset = toDayNumber(dateKey) - toDayNumber(todayKey);
  return RELATIVE_DATE_LABELS[dayOffset] ?? formatDate(dateKey, pattern);
}
