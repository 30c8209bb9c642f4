import { array, number, object, string } from 'yup';
import { MIN_WINDOW_MINUTES, SESSION_LENGTH_LIMITS } from '../constants/settings';
import { TIME_OF_DAY_PATTERN } from '../constants/time';
import { toMinutesOfDay } from '../utils/timeOfDay';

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

function createLengthSchema({ min, max }) {
  const message = `Choose between ${min} and ${max} minutes.`;
  return number().required(message).integer(message).min(min, message).max(max, message);
}

/** The settings that shape a day. A window error is reported on endTime. */
export const scheduleSchema = object({
  startTime: string().required().matches(TIME_OF_DAY_PATTERN),
  endTime: string()
    .required()
    .matches(TIME_OF_DAY_PATTERN)
    .test('window', (_endTime, context) => {
      const message = getWindowError(context.parent);
      return message === null || context.createError({ message });
    }),
  workingDays: array(number().required()).required().min(1, 'Choose at least one working day.'),
  focusMinutes: createLengthSchema(SESSION_LENGTH_LIMITS.focusMinutes),
  shortBreakMinutes: createLengthSchema(SESSION_LENGTH_LIMITS.shortBreakMinutes),
  longBreakMinutes: createLengthSchema(SESSION_LENGTH_LIMITS.longBreakMinutes),
});
