import { addDays, getWeekday, toDateKey } from './dateKeys';

// A time of day is a local wall-clock time, "HH:mm".

export function toMinutesOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the instant at which timeOfDay occurs on dateKey in the device's current time zone. */
export function toLocalTimeMs(dateKey, timeOfDay) {
  const [year, month, day] = dateKey.split('-').map(Number);
  return new Date(year, month - 1, day, 0, toMinutesOfDay(timeOfDay)).getTime();
}

/** Returns the first instant after nowMs at which timeOfDay occurs on one of weekdays. */
export function getNextOccurrenceMs(timeOfDay, weekdays, nowMs) {
  let date = toDateKey(nowMs);
  while (!weekdays.includes(getWeekday(date)) || toLocalTimeMs(date, timeOfDay) <= nowMs) {
    date = addDays(date, 1);
  }
  return toLocalTimeMs(date, timeOfDay);
}
