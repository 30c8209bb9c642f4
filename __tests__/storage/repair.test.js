import { PhaseOutcome, RunState } from '../../constants/timer';
import { updateDay } from '../../domain/days';
import { pauseTimer, resumeTimer, skipPhase } from '../../domain/timer/commands';
import { updateOpenRun, updateTimer } from '../../domain/timer/openRun';
import { getActiveMs } from '../../domain/timer/phases';
import { removeSession } from '../../domain/timer/sessions';
import { applyAt, buildRun, TEST_DATE, toTimeMs } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import { buildStorage, disposeAll, launchRepository } from '../../test/storageHarness';

afterEach(disposeAll);

const WAITING_OPTIONS = { settings: { autoStartFocus: false }, untilTime: '09:40' };

async function launchFrom(state, { omittedKey, date } = {}) {
  const entries = buildStorage({ ...state, days: Object.values(state.days) }).getEntries();
  delete entries[omittedKey];
  return (await launchRepository(createMemoryStorage(entries), date)).launchData;
}

describe('the timer', () => {
  test.each([
    ['a focus', { untilTime: '10:07' }],
    ['a long break', { untilTime: '11:00' }],
    ['a wait for "Start focus"', WAITING_OPTIONS],
  ])('is rebuilt during %s if its key is missing', async (_name, options) => {
    const state = buildRun(options);

    const { timer } = await launchFrom(state, { omittedKey: 'g1:timerState' });

    expect(timer).toEqual(state.timer);
  });

  test('is rebuilt for a run that has been open for two months', async () => {
    const state = buildRun();

    const { timer } = await launchFrom(state, { omittedKey: 'g1:timerState', date: '2027-03-11' });

    expect(timer).toEqual(state.timer);
  });

  test('is rebuilt if it names an earlier phase', async () => {
    const state = buildRun({ untilTime: '10:07' });

    const { timer } = await launchFrom({ ...state, timer: buildRun().timer });

    expect(timer).toEqual(state.timer);
  });

  test('is rebuilt as paused at the start of the phase if the run is paused', async () => {
    const state = pauseTimer(buildRun(), toTimeMs('09:10'));

    const { timer } = await launchFrom(state, { omittedKey: 'g1:timerState' });

    expect(Date.parse(timer.pausedAt)).toBe(toTimeMs('09:00'));
  });

  test('is rebuilt without counting a skipped focus', async () => {
    const state = applyAt(buildRun(), '09:10', skipPhase);

    const { timer } = await launchFrom(state, { omittedKey: 'g1:timerState' });

    expect(timer.focusCount).toBe(0);
  });

  test('is rebuilt as paused after the earlier pauses of the phase', async () => {
    const resumed = applyAt(applyAt(buildRun(), '09:05', pauseTimer), '09:15', resumeTimer);

    const { timer } = await launchFrom(applyAt(resumed, '09:20', pauseTimer), {
      omittedKey: 'g1:timerState',
    });

    expect(Date.parse(timer.pausedAt)).toBe(toTimeMs('09:10'));
  });

  test.each([
    ['is paused and its run is not', { paused: true, pausedAt: '2027-01-11T08:10:00.000Z' }],
    ['has pausedAt and is not paused', { pausedAt: '2027-01-11T08:10:00.000Z' }],
  ])('is rebuilt if it %s', async (_condition, changes) => {
    const state = buildRun();

    expect((await launchFrom(updateTimer(state, changes))).timer).toEqual(state.timer);
  });

  test('is discarded if the window of its run ends a year later', async () => {
    const state = updateOpenRun(buildRun(), { windowEndsAt: '2028-01-11T16:00:00.000Z' });

    expect((await launchFrom(state)).timer).toBeNull();
  });

  test('is discarded if its run has ended', async () => {
    const state = { ...buildRun({ untilTime: '18:00' }), timer: buildRun().timer };

    expect((await launchFrom(state)).timer).toBeNull();
  });

  test('keeps pausedAt if it is consistent', async () => {
    const state = pauseTimer(buildRun(), toTimeMs('09:10'));

    expect((await launchFrom(state)).timer).toEqual(state.timer);
  });

  test('keeps waiting after a correction removed the only session', async () => {
    const waitingState = buildRun(WAITING_OPTIONS);
    const state = removeSession(waitingState, TEST_DATE, waitingState.days[TEST_DATE].phases[0].id);

    expect((await launchFrom(state)).timer).toEqual(state.timer);
  });
});

describe('a day', () => {
  test('gets a run for phases whose run is missing', async () => {
    const state = buildRun({ untilTime: '18:00' });
    const { windowEndsAt, ...run } = state.days[TEST_DATE].runs[0];

    const { days } = await launchFrom(state, { omittedKey: 'g1:dayRuns:2027-01' });

    expect(days[TEST_DATE].runs).toMatchObject([run]);
  });

  test('gets an open run for a running phase whose run is missing', async () => {
    const { days } = await launchFrom(buildRun(), { omittedKey: 'g1:dayRuns:2027-01' });

    expect(days[TEST_DATE].runs[0].state).toBe(RunState.RUNNING);
  });

  test('closes an open run whose phases are missing', async () => {
    const { days } = await launchFrom(buildRun(), { omittedKey: `g1:phases:${TEST_DATE}` });

    expect(days[TEST_DATE].runs[0].state).toBe(RunState.DONE);
  });

  test('cuts an open phase of an ended run without adding focus time', async () => {
    const state = buildRun({ untilTime: '18:00' });
    state.days[TEST_DATE].phases[0].outcome = null;

    const [phase] = (await launchFrom(state)).days[TEST_DATE].phases;

    expect([phase.outcome, getActiveMs(phase)]).toEqual([PhaseOutcome.CUT, 0]);
  });
});

describe('a repair is stored', () => {
  async function launchAndParse(state, key) {
    const storage = buildStorage({ ...state, days: Object.values(state.days) });
    await launchRepository(storage);
    return JSON.parse(storage.getEntries()[key]);
  }

  test('for the timer', async () => {
    const state = buildRun();

    expect(await launchAndParse({ ...state, timer: null }, 'g1:timerState')).toEqual(state.timer);
  });

  test('for a run', async () => {
    const state = updateDay(buildRun(), TEST_DATE, { phases: [] });

    expect(await launchAndParse(state, 'g1:dayRuns:2027-01')).toMatchObject([
      { state: RunState.DONE },
    ]);
  });
});
