import { isDeepStrictEqual } from 'node:util';
import { HabitResult } from '../../constants/timer';
import { TEST_DATE, buildHabit, toTimeMs } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import {
  OLD_DATE,
  buildStoredData,
  disposeAll,
  launchRepository,
  launchStore,
  readEverything,
  recordWrites,
  waitForWrites,
} from '../../test/storageHarness';

const { name, icon, colour, category, note, reminderTime } = buildHabit();
const HABIT_FIELDS = { name, icon, colour, category, note, reminderTime };

function answerFirstBreak({ actions, getState }, habitResult) {
  const { id, habitId } = getState().days[TEST_DATE].phases[1];
  return actions.answerBreak({ date: TEST_DATE, phaseId: id, habitId }, habitResult);
}

function getFirstHabitId({ getState }) {
  return getState().habits[0].id;
}

const STEPS = [
  ['onboarding', '08:50', (app) => app.actions.completeOnboarding({})],
  ['adding a habit', '08:51', (app) => app.actions.addHabit(HABIT_FIELDS)],
  ['adding a second habit', '08:52', (app) => app.actions.addHabit(HABIT_FIELDS)],
  ['Start day', '09:00', (app) => app.actions.startDay()],
  ['Pause', '09:10', (app) => app.actions.pauseTimer()],
  ['Resume', '09:12', (app) => app.actions.resumeTimer()],
  ['Skip', '09:20', (app) => app.actions.skipPhase()],
  [
    'archiving the habit of a break',
    '09:21',
    (app) => app.actions.archiveHabit(getFirstHabitId(app)),
  ],
  ['answering Done', '09:22', (app) => answerFirstBreak(app, HabitResult.DONE)],
  [
    'changing an answer after two hours',
    '11:30',
    (app) => answerFirstBreak(app, HabitResult.SKIPPED),
  ],
  [
    'renaming a habit',
    '11:31',
    (app) => app.actions.updateHabit(getFirstHabitId(app), { name: 'B' }),
  ],
  [
    'a manual completion in an earlier month',
    '11:32',
    (app) => app.actions.addManualCompletion({ habitId: getFirstHabitId(app), date: OLD_DATE }),
  ],
  ['a new end time', '12:00', (app) => app.actions.updateSettings({ endTime: '16:00' })],
  ['deleting a habit', '13:00', (app) => app.actions.deleteHabit(getFirstHabitId(app))],
  ['End day', '14:00', (app) => app.actions.endDay()],
  [
    'a restore',
    '14:05',
    (app) => app.actions.restoreBackup({ ...buildStoredData({ untilTime: '18:00' }), timer: null }),
  ],
  ['Delete all data', '14:10', (app) => app.actions.deleteAllData()],
];

/** By step name: the entries before the step, and after each of its writes. */
const recordings = new Map();

beforeAll(async () => {
  const { storage, snapshots } = recordWrites(createMemoryStorage());
  const app = await launchStore(storage, { time: '08:50' });
  for (const [stepName, time, runStep] of STEPS) {
    const entriesBefore = storage.getEntries();
    app.clock.setTime(toTimeMs(time));
    await runStep(app);
    await waitForWrites();
    recordings.set(stepName, { entriesBefore, snapshots: snapshots.splice(0) });
  }
  disposeAll();
});

afterEach(disposeAll);

/** Returns the entries after each write of the launch that follows a kill. */
async function recordRecovery(entries) {
  const { storage, snapshots } = recordWrites(createMemoryStorage(entries));
  await launchRepository(storage);
  return snapshots;
}

/** Returns "before", "after" or "inconsistent" for a launch from each of snapshots. */
async function classifySnapshots(stepName, snapshots) {
  const recording = recordings.get(stepName);
  const before = await readEverything(recording.entriesBefore);
  const after = await readEverything(recording.snapshots.at(-1));
  const states = await Promise.all(snapshots.map(readEverything));
  return states.map((state) => {
    if (isDeepStrictEqual(state, before)) {
      return 'before';
    }
    return isDeepStrictEqual(state, after) ? 'after' : 'inconsistent';
  });
}

describe.each(STEPS.map(([stepName]) => stepName))('a kill during %s', (stepName) => {
  test('after any single write leaves the state from before or after it', async () => {
    const results = await classifySnapshots(stepName, recordings.get(stepName).snapshots);

    expect(results.join(' ')).toMatch(/^(before )*(after ?)+$/);
  });

  test('and a second kill during the recovery leave no other state', async () => {
    const recoveries = await Promise.all(recordings.get(stepName).snapshots.map(recordRecovery));

    expect(await classifySnapshots(stepName, recoveries.flat())).not.toContain('inconsistent');
  });
});

async function listKeysAfterLaunch(entries) {
  const storage = createMemoryStorage(entries);
  await launchRepository(storage);
  return Object.keys(storage.getEntries());
}

test('the launch after a kill during Delete all data removes every remaining key', async () => {
  const { snapshots } = recordings.get('Delete all data');

  expect((await Promise.all(snapshots.map(listKeysAfterLaunch))).flat()).toEqual([]);
});

test('the launch after a kill during a restore leaves one generation', async () => {
  const keyLists = await Promise.all(
    recordings.get('a restore').snapshots.map(listKeysAfterLaunch),
  );

  const prefixLists = keyLists.map((keys) => [...new Set(keys.map((key) => key.split(':')[0]))]);

  prefixLists.forEach((prefixes) => expect(prefixes).toEqual(['manifest', expect.any(String)]));
});

test('a kill during a restore is also consistent if the manifest is lost', async () => {
  const snapshots = recordings
    .get('a restore')
    .snapshots.map(({ manifest, ...entries }) => entries);

  expect(await classifySnapshots('a restore', snapshots)).not.toContain('inconsistent');
});
