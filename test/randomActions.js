import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { BreakPrompt } from '../constants/timer';
import { createBreakReference, getCurrentShortBreak } from '../domain/habits/breakHabit';
import { getNextTransitionMs } from '../domain/timer/advanceTimer';
import { isCountingDown } from '../domain/timer/openRun';
import { isShortBreak } from '../domain/timer/phases';
import { listSessions } from '../domain/timer/sessions';
import { addDays } from '../utils/dateKeys';
import { listDateKeys } from './summaryBuilders';

const NEW_HABIT_FIELDS = {
  name: 'New habit',
  icon: '🌱',
  colour: '#2F9E73',
  category: null,
  note: '',
  reminderTime: '15:00',
};
const UNDO_DELAY_MS = 3 * SECOND_MS;

function selectItem(items, index) {
  return items[index % items.length];
}

/** Returns one of the loaded days that have phases, the latest one most often. */
function selectDay(app, index) {
  const days = Object.values(app.getState().days).filter(({ phases }) => phases.length > 0);
  const day = index % 2 === 0 ? days.at(-1) : selectItem(days, index);
  return day ?? { phases: [] };
}

function createHabitHandler(applyToHabit) {
  return (app, parameters) => {
    const habit = selectItem(app.getState().habits, parameters.index);
    return habit && applyToHabit(app, habit.id, parameters);
  };
}

/** Applies to up to three consecutive recent dates, so that streaks form and break. */
function createCompletionHandler(actionName) {
  return createHabitHandler(async (app, habitId, { index }) => {
    const endKey = addDays(app.getState().todayKey, -(index % 4));
    for (const date of listDateKeys(endKey, selectItem([1, 1, 2, 3, 3], index))) {
      await app.actions[actionName]({ habitId, date });
    }
  });
}

function createSessionHandler(actionName) {
  return (app, { index }) => {
    const { date, phases } = selectDay(app, index);
    const session = selectItem(listSessions(phases), index);
    return session && app.actions[actionName](date, session.id);
  };
}

function listLatestBreakReferences(app, index) {
  const { date, phases } = selectDay(app, index);
  const latestBreaks = phases.filter(isShortBreak).slice(-1 - (index % 4));
  return latestBreaks.map((phase) => createBreakReference(date, phase));
}

async function undoAfterDelay(app) {
  await app.advanceToMs(app.clock.getNowMs() + UNDO_DELAY_MS);
  app.actions.undoLastAction();
}

/**
 * Each handler is (app, { index, habitResult, settings }), where app is the result of startStore
 * and the parameters are random. index selects the record to which the action applies.
 */
export const ACTION_HANDLERS = {
  /** Presses whichever of Start day, Start focus and Resume applies. */
  async continueDay(app) {
    await app.actions.startDay();
    app.actions.startFocus();
    app.actions.resumeTimer();
  },
  async waitForPhaseEnds(app, { index }) {
    for (let count = 0; count <= index % 8 && isCountingDown(app.getState()); count += 1) {
      await app.advanceToMs(getNextTransitionMs(app.getState()) + SECOND_MS);
    }
  },
  async startLaterDay(app, { index }) {
    const dayOffset = selectItem([1, 1, 1, 2, 9, 25], index);
    const time = selectItem(['09:00', '09:00', '09:00', '16:10', '23:10'], index);
    await app.advanceTo(time, addDays(app.getState().todayKey, dayOffset));
    await app.actions.startDay();
  },
  pause: (app) => app.actions.pauseTimer(),
  async pauseAndResume(app, { index }) {
    app.actions.pauseTimer();
    await app.advanceToMs(app.clock.getNowMs() + (index + 1) * MINUTE_MS);
    app.actions.resumeTimer();
  },
  skip: (app) => app.actions.skipPhase(),
  skipAndUndo(app) {
    app.actions.skipPhase();
    return undoAfterDelay(app);
  },
  endDay: (app) => app.actions.endDay(),
  endDayAndStartAgain(app) {
    app.actions.endDay();
    return app.actions.startDay();
  },
  restart: (app) => app.restart(),
  updateSettings: (app, { settings }) => app.actions.updateSettings(settings),

  addHabit: (app) => app.actions.addHabit(NEW_HABIT_FIELDS),
  archiveHabit: createHabitHandler((app, id) => app.actions.archiveHabit(id)),
  archiveAndUndo: createHabitHandler((app, id) => {
    app.actions.archiveHabit(id);
    return undoAfterDelay(app);
  }),
  restoreHabit: createHabitHandler((app, id) => app.actions.restoreHabit(id)),
  deleteHabit: createHabitHandler((app, id) => app.actions.deleteHabit(id)),
  chooseHabit: createHabitHandler((app, id) => {
    if (getCurrentShortBreak(app.getState()) === null) {
      app.actions.skipPhase();
    }
    app.actions.chooseBreakHabit(id);
  }),
  changeCategory: createHabitHandler((app, id) =>
    app.actions.updateHabit(id, { category: 'Mind' }),
  ),
  reverseHabits(app) {
    const habitIds = app.getState().habits.map(({ id }) => id);
    app.actions.reorderHabits(habitIds.reverse());
  },

  async answerBreaks(app, { index, habitResult }) {
    for (const breakReference of listLatestBreakReferences(app, index)) {
      await app.actions.answerBreak(breakReference, habitResult);
    }
  },
  dismissPrompt(app, { index }) {
    const breakReference = listLatestBreakReferences(app, index).at(-1);
    const prompt = selectItem(Object.values(BreakPrompt), index);
    return breakReference && app.actions.dismissBreakPrompt(breakReference, prompt);
  },
  addManualCompletion: createCompletionHandler('addManualCompletion'),
  removeManualCompletion: createCompletionHandler('removeManualCompletion'),
  removeSession: createSessionHandler('removeSession'),
  stopAfterSession: createSessionHandler('stopAfterSession'),
};
