import moment from 'moment';
import { ALL_WEEKDAYS } from '../constants/time';

const MIN_RANGE_LENGTH = 3;

/** Returns the seven weekday indexes in display order. */
export function listWeekdays(firstWeekday) {
  return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % ALL_WEEKDAYS.length);
}

export function toggleWorkingDay(workingDays, weekday) {
  return ALL_WEEKDAYS.filter((day) =>
    day === weekday ? !workingDays.includes(day) : workingDays.includes(day),
  );
}

/** Formats as "Every day", "Mon – Fri" or "Mon, Wed, Fri". */
export function formatWorkingDays(workingDays, firstWeekday) {
  if (workingDays.length === ALL_WEEKDAYS.length) {
    return 'Every day';
  }
  const weekdays = listWeekdays(firstWeekday);
  const orderedDays = weekdays.filter((weekday) => workingDays.includes(weekday));
  const names = orderedDays.map((weekday) => moment.weekdaysShort(weekday));
  const spanLength = weekdays.indexOf(orderedDays.at(-1)) - weekdays.indexOf(orderedDays[0]) + 1;
  const isRange = spanLength === names.length && spanLength >= MIN_RANGE_LENGTH;
  return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
