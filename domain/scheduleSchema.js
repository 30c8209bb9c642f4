import { array, number, object, string } from 'yup';
import { SESSION_LENGTH_LIMITS } from '../constants/settings';
import { TIME_OF_DAY_PATTERN } from '../constants/time';
import { getWindowError } from './timer/dayWindow';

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
