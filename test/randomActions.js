import * as fc from 'fast-check';
import { ALL_WEEKDAYS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { HabitResult } from '../constants/timer';
import { createBreakReference } from '../domain/habits/breakHabit';
import { listSessions } from '../domain/timer/sessions';
import { addDays } from '../utils/dateKeys';
import { flushAsyncWork } from './startStore';

const NEW_HABIT_FIELDS = {
  name: 'New habit',
  icon: '🌱',
  colour: '#2F9E73',
  category: null,
  note: '',
  reminderTime: null,
};

export const settingsArbitrary = fc.record(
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

function pickItem(items, index) {
  return items[index % items.length];
}

function applyToHabit(actionName) {
  return (app, { index }) => {
    const habit = pickItem(app.getState().habits, index);
    return habit && app.actions[actionName](habit.id);
  };
}

function applyToCompletion(actionName) {
  return (app, { index }) => {
    const { habits, todayKey } = app.getState();
    const habit = pickItem(habits, index);
    return (
      habit && app.actions[actionName]({ habitId: habit.id, date: addDays(todayKey, -(index % 2)) })
    );
  };
}

function applyToSession(actionName) {
  return (app, { index }) => {
    const { days, todayKey } = app.getState();
    const session = pickItem(listSessions(days[todayKey].phases), index);
    return session && app.actions[actionName](todayKey, session.id);
  };
}

function answerBreak(app, { index }) {
  const { days, todayKey } = app.getState();
  const phase = pickItem(
    days[todayKey].phases.filter(({ habitId }) => habitId !== null),
    index,
  );
  const habitResult = index % 3 === 0 ? HabitResult.SKIPPED : HabitResult.DONE;
  return phase && app.actions.answerBreak(createBreakReference(todayKey, phase), habitResult);
}

const ACTION_HANDLERS = {
  startDay: (app) => app.actions.startDay(),
  startFocus: (app) => app.actions.startFocus(),
  pause: (app) => app.actions.pauseTimer(),
  resume: (app) => app.actions.resumeTimer(),
  skip: (app) => app.actions.skipPhase(),
  skipAndUndo: (app) => {
    app.actions.skipPhase();
    app.actions.undoLastAction();
  },
  endDay: (app) => app.actions.endDay(),
  updateSettings: (app, { settings }) => app.actions.updateSettings(settings),
  addHabit: (app) => app.actions.addHabit(NEW_HABIT_FIELDS),
  archiveHabit: applyToHabit('archiveHabit'),
  restoreHabit: applyToHabit('restoreHabit'),
  deleteHabit: applyToHabit('deleteHabit'),
  chooseHabit: applyToHabit('chooseBreakHabit'),
  reverseHabits: (app) =>
    app.actions.reorderHabits(
      app
        .getState()
        .habits.map(({ id }) => id)
        .reverse(),
    ),
  answerBreak,
  addManualCompletion: applyToCompletion('addManualCompletion'),
  removeManualCompletion: applyToCompletion('removeManualCompletion'),
  removeSession: applyToSession('removeSession'),
  stopAfterSession: applyToSession('stopAfterSession'),
};

const FREQUENT_ACTION_NAMES = ['startDay', 'startFocus', 'resume', 'skip', 'answerBreak'];

/** A user action that follows the previous one after delayMs. */
const actionArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(ACTION_HANDLERS)),
    fc.constantFrom(...FREQUENT_ACTION_NAMES),
  ),
  delayMs: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 45 }).map((minutes) => minutes * MINUTE_MS) },
    {
      weight: 3,
      arbitrary: fc.integer({ min: 10, max: 600 }).map((seconds) => seconds * SECOND_MS),
    },
    {
      weight: 1,
      arbitrary: fc.integer({ min: 1, max: 24 }).map((hours) => hours * 60 * MINUTE_MS),
    },
  ),
  index: fc.nat(50),
  settings: settingsArbitrary,
});

export const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 25, size: 'max' });

/** Applies one generated action to app, the result of startStore. */
export async function applyRandomAction(app, action) {
  await app.advanceToMs(app.clock.getNowMs() + action.delayMs);
  await ACTION_HANDLERS[action.name](app, action);
  await flushAsyncWork();
}
