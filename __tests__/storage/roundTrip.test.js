import * as fc from 'fast-check';
import { DataActionStatus } from '../../constants/backup';
import { MINUTE_MS } from '../../constants/time';
import { BreakPrompt, HabitResult } from '../../constants/timer';
import { hasRecords } from '../../domain/days';
import { isShortBreak } from '../../domain/timer/phases';
import { listSessions } from '../../domain/timer/sessions';
import { TEST_DATE, buildHabits, buildSettings } from '../../test/builders';
import {
  buildStorage,
  disposeAll,
  launchStore,
  readEverything,
  waitForWrites,
} from '../../test/storageHarness';

// Validation must accept everything that the app can write, including after a clock change.

const RUN_OPTIONS = { seed: 20270111, numRuns: 100 };

function getLastBreakReference({ days }) {
  const phase = days[TEST_DATE].phases.findLast(isShortBreak);
  return { date: TEST_DATE, phaseId: phase?.id, habitId: phase?.habitId ?? 'A' };
}

function getSessionId({ days }, index) {
  return listSessions(days[TEST_DATE].phases).at(index)?.id;
}

const COMMANDS = {
  startDay: (actions) => actions.startDay(),
  startFocus: (actions) => actions.startFocus(),
  pause: (actions) => actions.pauseTimer(),
  resume: (actions) => actions.resumeTimer(),
  skip: (actions) => actions.skipPhase(),
  undo: (actions) => actions.undoLastAction(),
  endDay: (actions) => actions.endDay(),
  answer: (actions, state) => actions.answerBreak(getLastBreakReference(state), HabitResult.DONE),
  dismiss: (actions, state) =>
    actions.dismissBreakPrompt(getLastBreakReference(state), BreakPrompt.CHOOSE),
  complete: (actions) => actions.addManualCompletion({ habitId: 'A', date: TEST_DATE }),
  archiveHabit: (actions) => actions.archiveHabit('A'),
  deleteHabit: (actions) => actions.deleteHabit('B'),
  removeSession: (actions, state) => actions.removeSession(TEST_DATE, getSessionId(state, -1)),
  stopAfterSession: (actions, state) => actions.stopAfterSession(TEST_DATE, getSessionId(state, 0)),
  waitForFocus: (actions) => actions.updateSettings({ autoStartFocus: false }),
  changeSchedule: (actions) => actions.updateSettings({ endTime: '12:00', focusMinutes: 90 }),
};

const steps = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.integer({ min: -20, max: 60 })),
  { maxLength: 25, size: 'max' },
);

function assertAfterAnySteps(verify) {
  async function runSteps(stepList) {
    const data = { settings: buildSettings(), habits: buildHabits('A', 'B'), days: [] };
    const app = await launchStore(buildStorage(data), { time: '09:00' });
    for (const [commandName, minutes] of [['startDay', 0], ...stepList]) {
      app.clock.setTime(app.clock.getNowMs() + minutes * MINUTE_MS);
      await COMMANDS[commandName](app.actions, app.getState());
    }
    await waitForWrites();
    await verify(app);
  }
  return fc.assert(fc.asyncProperty(steps, runSteps).afterEach(disposeAll), RUN_OPTIONS);
}

test('a launch loads the state that the store held', () =>
  assertAfterAnySteps(async ({ storage, getState }) => {
    const { settings, habits, timer, days } = getState();

    expect(await readEverything(storage.getEntries())).toMatchObject({
      settings,
      habits,
      timer,
      days: Object.values(days).filter(hasRecords),
      problems: [],
    });
  }));

test('a backup that the store wrote is accepted', () =>
  assertAfterAnySteps(async ({ actions, fileSystem }) => {
    await actions.saveBackup();
    fileSystem.setPickedFile({ name: 'backup.json', text: fileSystem.getWrittenFiles()[0].text });

    expect(await actions.pickBackup()).toMatchObject({ status: DataActionStatus.SUCCEEDED });
  }));
