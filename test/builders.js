import { DEFAULT_SETTINGS } from '../constants/settings';
import { createEmptyDay } from '../domain/days';
import { summarizeDay } from '../domain/stats/dailySummaries';
import { advanceTimer } from '../domain/timer/advanceTimer';
import { startDay } from '../domain/timer/commands';
import { toDateKey } from '../utils/dateKeys';
import { formatTime } from '../utils/format';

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

/** Returns the phases of date as "Focus 09:00-09:25" in local time, for readable assertions. */
export function listPhaseSpans(state, date = TEST_DATE) {
  return state.days[date].phases.map(
    ({ kind, startedAt, endsAt }) =>
      `${kind} ${formatTime(startedAt, true)}-${formatTime(endsAt, true)}`,
  );
}

export function advanceTo(state, time) {
  return advanceTimer(state, toTimeMs(time));
}

export function summarizeTestDate(state) {
  return summarizeDay(state.days[TEST_DATE]);
}

/** Advances state to time and applies command(state, nowMs), as the store does. */
export function applyAt(state, time, command) {
  const nowMs = toTimeMs(time);
  return command(advanceTimer(state, nowMs), nowMs);
}
