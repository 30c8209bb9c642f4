import { MINUTE_MS } from '../../constants/time';
import { getNextOccurrenceMs, toLocalTimeMs } from '../../utils/timeOfDay';

export function getDayWindow(settings, date) {
  return {
    startMs: toLocalTimeMs(date, settings.startTime),
    endMs: toLocalTimeMs(date, settings.endTime),
  };
}

/** Returns the last instant at which a full focus still ends by windowEndMs. */
export function getLatestFocusStartMs(settings, windowEndMs) {
  return windowEndMs - settings.focusMinutes * MINUTE_MS;
}

/** Returns the first window start after nowMs that is on a working day. */
export function getNextStartMs(settings, nowMs) {
  return getNextOccurrenceMs(settings.startTime, settings.workingDays, nowMs);
}
