import * as fc from 'fast-check';
import { DELETED_HABIT } from '../../constants/habits';
import { StatsRange } from '../../constants/stats';
import { ALL_WEEKDAYS, MINUTE_MS } from '../../constants/time';
import { HabitResult } from '../../constants/timer';
import { calculateStatistics } from '../../domain/stats/statistics';
import { isShortBreak } from '../../domain/timer/phases';
import { listSessions } from '../../domain/timer/sessions';
import { createRepository } from '../../storage/repository';
import { buildHabits } from '../../test/builders';
import { recountStatistics } from '../../test/recountStatistics';
import { flushAsyncWork, startStore, stopRunningStores } from '../../test/startStore';
import { addDays } from '../../utils/dateKeys';

/** Near the end of a month, so that most histories span two partitions. */
const START_DATE = '2027-01-29';
const HABITS = buildHabits(
  { id: 'water', category: 'Health' },
  { id: 'stretch', category: 'Health' },
  { id: 'read', category: null },
);
const FILTERS = Object.values(StatsRange).flatMap((range) =>
  [null, 'water', DELETED_HABIT.id].flatMap((habitId) =>
    [null, 'Health'].map((category) => ({ range, habitId, category })),
  ),
);

function selectItem(items, index) {
  return items[index % items.length];
}

function selectPhases(app, index) {
  const { date, phases } = selectItem(Object.values(app.getState().days), index);
  return { date, shortBreaks: phases.filter(isShortBreak), sessions: listSessions(phases) };
}

function selectCompletion(app, { index, habitId }) {
  return { habitId, date: addDays(app.getState().todayKey, -(index % 5)) };
}

function correctSession(app, actionName, { index }) {
  const { date, sessions } = selectPhases(app, index);
  return sessions.length > 0 && app.actions[actionName](date, selectItem(sessions, index).id);
}

/** Each step receives the app and random parameters, and uses those that it needs. */
const STEPS = {
  advanceMinutes: (app, { index }) => app.advanceToMs(app.clock.getNowMs() + index * MINUTE_MS),
  setClockBack: (app, { index }) => app.advanceToMs(app.clock.getNowMs() - index * 10 * MINUTE_MS),
  async startLaterDay(app, { index }) {
    const dayOffset = selectItem([1, 1, 1, 2, 9, 25], index);
    await app.advanceTo('09:00', addDays(app.getState().todayKey, dayOffset));
    await app.actions.startDay();
  },
  async answerBreaks(app, { index, habitResult }) {
    const { date, shortBreaks } = selectPhases(app, index);
    for (const { id, habitId } of shortBreaks.slice(-1 - (index % 4))) {
      await app.actions.answerBreak({ date, phaseId: id, habitId }, habitResult);
    }
  },
  async skipAndUndo(app) {
    app.actions.skipPhase();
    await app.advanceToMs(app.clock.getNowMs() + 3000);
    app.actions.undoLastAction();
  },
  startDay: (app) => app.actions.startDay(),
  startFocus: (app) => app.actions.startFocus(),
  pause: (app) => app.actions.pauseTimer(),
  resume: (app) => app.actions.resumeTimer(),
  skip: (app) => app.actions.skipPhase(),
  undo: (app) => app.actions.undoLastAction(),
  endDay: (app) => app.actions.endDay(),
  restart: (app) => app.restart(),
  chooseHabit: (app, { habitId }) => app.actions.chooseBreakHabit(habitId),
  archiveHabit: (app, { habitId }) => app.actions.archiveHabit(habitId),
  deleteHabit: (app, { habitId }) => app.actions.deleteHabit(habitId),
  changeCategory: (app, { habitId }) => app.actions.updateHabit(habitId, { category: 'Mind' }),
  addCompletion: (app, step) => app.actions.addManualCompletion(selectCompletion(app, step)),
  removeCompletion: (app, step) => app.actions.removeManualCompletion(selectCompletion(app, step)),
  removeSession: (app, step) => correctSession(app, 'removeSession', step),
  stopAfterSession: (app, step) => correctSession(app, 'stopAfterSession', step),
  changeSettings: (app, { settings }) => app.actions.updateSettings(settings),
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom('advanceMinutes', 'startLaterDay', 'answerBreaks', 'addCompletion'),
  ),
  index: fc.integer({ min: 1, max: 120 }),
  habitId: fc.constantFrom(...HABITS.map((habit) => habit.id)),
  habitResult: fc.constantFrom(HabitResult.DONE, HabitResult.DONE, HabitResult.SKIPPED),
  settings: fc.record({
    workingDays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
    focusMinutes: fc.integer({ min: 10, max: 90 }),
    shortBreakMinutes: fc.integer({ min: 3, max: 15 }),
    longBreakMinutes: fc.integer({ min: 10, max: 60 }),
    autoStartFocus: fc.boolean(),
  }),
});

async function readStoredRecords(app) {
  stopRunningStores();
  const { todayKey } = app.getState();
  const repository = createRepository({ ...app, onSaveStatus() {} });
  const { habits, settings } = await repository.loadLaunchData(todayKey);
  // readAllDays yields to the event loop between batches.
  const [{ days }] = await Promise.all([repository.readAllDays(), jest.runAllTimersAsync()]);
  return { days, habits, todayKey, workingDays: settings.workingDays };
}

/** Asserts checkResult(statistics, storedRecords) for all FILTERS after random steps. */
function assertAfterAnySteps(seed, checkResult) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await startStore({ date: START_DATE, habits: HABITS });
    await app.actions.startDay();
    const calculate = (filters) => {
      const { summaries, habits, todayKey, settings } = app.getState();
      const { workingDays } = settings;
      return calculateStatistics(
        { summaries, habits, todayKey, workingDays, firstWeekday: 1 },
        filters,
      );
    };
    for (const step of steps) {
      await STEPS[step.name](app, step);
      await flushAsyncWork();
      // Fills the caches, so that a stale entry would change the final result.
      calculate({ range: StatsRange.ALL });
    }

    const storedRecords = await readStoredRecords(app);
    FILTERS.forEach((filters) => checkResult(calculate(filters), storedRecords));
  });
  return fc.assert(property, { seed, numRuns: 60 });
}

afterEach(stopRunningStores);

test('after any actions the statistics equal a recount of the stored records', () =>
  assertAfterAnySteps(1, ({ filters, totals, breakdown }, storedRecords) => {
    const rowsByHabitId = Object.fromEntries(breakdown.map(({ habit, ...row }) => [habit.id, row]));

    expect({ totals, rowsByHabitId }).toEqual(recountStatistics(storedRecords, filters));
  }));

test('after any actions the bars add up to the completion total', () =>
  assertAfterAnySteps(2, ({ chart, totals }) => {
    expect(chart.bars.reduce((sum, bar) => sum + bar.count, 0)).toBe(totals.completionCount);
  }));
