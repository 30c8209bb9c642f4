import { DEFAULT_SETTINGS } from '../constants/settings';
import { createEmptyDay } from '../domain/days';
import { advanceTimer } from '../domain/timer/advanceTimer';
import { startDay } from '../domain/timer/commands';
import { toDateKey } from '../utils/dateKeys';

/** A Monday. */
export const TEST_DATE = '2027-01-11';

/** Returns the instant of a local time, "HH:mm" or "HH:mm:ss", on date. */
export function toTimeMs(time, date = TEST_DATE) {
  return new Date(`${date}T${time}`).getTime();
}

export function buildSettings(overrides) {
  return { ...DEFAULT_SETTINGS, onboarded: true, ...overrides };
}

export function buildHabit(overrides) {
  return {
    id: 'habit',
    name: 'Drink water',
    icon: '💧',
    colour: '#3F8FD2',
    category: null,
    note: '',
    reminderTime: null,
    order: 0,
    archived: false,
    createdAt: '2020-01-01T00:00:00.000Z',
    lastUsedAt: null,
    ...overrides,
  };
}

/** Each item is a name, which is also the id, or an object of overrides. */
export function buildHabits(...items) {
  return items.map((item, order) =>
    buildHabit(typeof item === 'string' ? { id: item, name: item, order } : { order, ...item }),
  );
}

/** Returns { settings, habits, timer, days } with no run. */
export function buildIdleState({ settings, habits = [], date = TEST_DATE } = {}) {
  return {
    settings: buildSettings(settings),
    habits,
    timer: null,
    days: { [date]: createEmptyDay(date) },
  };
}

/** Returns the state of a run that started at startTime and had no input until untilTime. */
export function buildRun({ startTime = '09:00', untilTime = startTime, ...options } = {}) {
  const startMs = toTimeMs(startTime, options.date);
  const state = startDay(buildIdleState(options), startMs, `run-${toDateKey(startMs)}`);
  return advanceTimer(state, toTimeMs(untilTime, options.date));
}
