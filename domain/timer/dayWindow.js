import { MIN_WINDOW_MINUTES } from '../../constants/settings';
import { MINUTE_MS } from '../../constants/time';
import { getNextOccurrenceMs, toLocalTimeMs, toMinutesOfDay } from '../../utils/timeOfDay';

export function getDayWindow(settings, date) {
  return {
    startMs: toLocalTimeMs(date, settings.startTime),
    endMs: toLocalTimeMs(date, settings.endTime),
  };
}

/** Returns the message for an invalid day window, or null. */
export function getWindowError({ startTime, endTime, focusMinutes }) {
  const windowMinutes = toMinutesOfDay(endTime) - toMinutesOfDay(startTime);
  if (windowMinutes <= 0) {
    return 'The end time must be later than the start time.';
  }
  if (windowMinutes < MIN_WINDOW_MINUTES) {
    return `Your day must be at least ${MIN_WINDOW_MINUTES} minutes long.`;
  }
  if (windowMinutes < focusMinutes) {
    return `Your day is too short for one ${focusMinutes}-minute focus session.`;
  }
  return null;
}

/** Returns the last instant at which a full focus still ends by windowEndMs. */
export function getLatestFocusStartMs(settings, windowEndMs) {
  return windowEndMs - settings.focusMinutes * MINUTE_MS;
}

/** Returns the first window start after nowMs that is on a working day. */
export function getNextStartMs(settings, nowMs) {
  return getNextOccurrenceMs(settings.startTime, settings.workingDays, nowMs);
}
