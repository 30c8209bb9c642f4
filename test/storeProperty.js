import * as fc from 'fast-check';
import { ALL_WEEKDAYS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { HabitResult } from '../constants/timer';
import { buildHabits } from './builders';
import { ACTION_HANDLERS } from './randomActions';
import { flushAsyncWork, startRun } from './startStore';

const SEED = 20270111;

/** Near the end of a month, so that most histories span two partitions. */
const START_DATE = '2027-01-29';

const HABITS = buildHabits(
  { id: 'water', category: 'Health', reminderTime: '12:00' },
  { id: 'stretch', category: 'Health' },
  { id: 'read', category: null },
);

/** These keep a run open and fill the history, without which most other actions do not apply. */
const FREQUENT_ACTION_NAMES = [
  'continueDay',
  'startLaterDay',
  'waitForPhaseEnds',
  'answerBreaks',
  'addManualCompletion',
];

const settingsArbitrary = fc.record(
  {
    endTime: fc.constantFrom('11:00', '17:00', '23:59'),
    autoStartFocus: fc.boolean(),
    focusMinutes: fc.integer({ min: 10, max: 90 }),
    shortBreakMinutes: fc.integer({ min: 3, max: 15 }),
    longBreakMinutes: fc.integer({ min: 10, max: 60 }),
    workingDays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
    skipRemindersOnceDone: fc.boolean(),
    dayStartReminder: fc.boolean(),
  },
  { requiredKeys: [] },
);

function createDelayOption(weight, { min, max }, unitMs) {
  return { weight, arbitrary: fc.integer({ min, max }).map((unitCount) => unitCount * unitMs) };
}

const FORWARD_DELAYS = [
  createDelayOption(12, { min: 1, max: 45 }, MINUTE_MS),
  createDelayOption(6, { min: 1, max: 600 }, SECOND_MS),
  createDelayOption(1, { min: 1, max: 24 }, HOUR_MS),
];
const BACKWARD_DELAYS = [
  createDelayOption(3, { min: -60, max: -1 }, MINUTE_MS),
  createDelayOption(1, { min: -48, max: -1 }, HOUR_MS),
];

/** An action follows the previous one after delayMs. A negative delay sets the clock back. */
function createActionArbitrary(allowsClockSetBack) {
  return fc.record({
    name: fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTION_HANDLERS)) },
      { weight: 1, arbitrary: fc.constantFrom(...FREQUENT_ACTION_NAMES) },
    ),
    delayMs: fc.oneof(...FORWARD_DELAYS, ...(allowsClockSetBack ? BACKWARD_DELAYS : [])),
    index: fc.nat(120),
    habitResult: fc.constantFrom(HabitResult.DONE, ...Object.values(HabitResult)),
    settings: settingsArbitrary,
  });
}

/**
 * Applies runCount seeded sequences of user actions to the real store, each from Start day.
 * afterEachAction(app) and afterLastAction(app) hold the assertions; app is as from startStore.
 */
export function assertStoreProperty({
  runCount = 60,
  maxActionCount = 25,
  allowsClockSetBack = false,
  afterEachAction,
  afterLastAction,
}) {
  const actionsArbitrary = fc.array(createActionArbitrary(allowsClockSetBack), {
    maxLength: maxActionCount,
    size: 'max',
  });
  async function runActions(settings, actions) {
    const app = await startRun({ date: START_DATE, settings, habits: HABITS });
    for (const action of actions) {
      await app.advanceToMs(app.clock.getNowMs() + action.delayMs);
      await ACTION_HANDLERS[action.name](app, action);
      await flushAsyncWork();
      await afterEachAction?.(app);
    }
    await afterLastAction?.(app);
  }
  return fc.assert(fc.asyncProperty(settingsArbitrary, actionsArbitrary, runActions), {
    seed: SEED,
    numRuns: runCount,
  });
}
