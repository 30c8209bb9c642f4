import { Appearance, DEFAULT_SETTINGS, SESSION_LENGTH_LIMITS } from '../../constants/settings';
import { ALL_WEEKDAYS } from '../../constants/time';
import { getWindowError } from '../../domain/timer/dayWindow';
import {
  INVALID,
  createEnumParser,
  createIntegerParser,
  createParser,
  isObject,
  makeOptional,
  parseBoolean,
  parseInstant,
  parseTimeOfDay,
} from './fields';

function isWeekdayList(value) {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    new Set(value).size === value.length &&
    value.every((weekday) => ALL_WEEKDAYS.includes(weekday))
  );
}

/** Every setting that is not listed here is a boolean. */
const SETTING_PARSERS = {
  startTime: parseTimeOfDay,
  endTime: parseTimeOfDay,
  workingDays: createParser(isWeekdayList),
  focusMinutes: createIntegerParser(SESSION_LENGTH_LIMITS.focusMinutes),
  shortBreakMinutes: createIntegerParser(SESSION_LENGTH_LIMITS.shortBreakMinutes),
  longBreakMinutes: createIntegerParser(SESSION_LENGTH_LIMITS.longBreakMinutes),
  appearance: createEnumParser(Appearance),
  lastBackupAt: parseInstant,
};

/** Returns { settings, isValid }. A missing or invalid setting falls back to its default alone. */
export function parseSettings(input) {
  if (!isObject(input)) {
    return { settings: DEFAULT_SETTINGS, isValid: false };
  }
  const settings = {};
  let isValid = true;
  for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    const value = makeOptional(SETTING_PARSERS[name] ?? parseBoolean, defaultValue)(input[name]);
    isValid &&= value !== INVALID;
    settings[name] = value === INVALID ? defaultValue : value;
  }
  if (getWindowError(settings) === null) {
    return { settings, isValid };
  }
  const { startTime, endTime } = DEFAULT_SETTINGS;
  return { settings: { ...settings, startTime, endTime }, isValid: false };
}
