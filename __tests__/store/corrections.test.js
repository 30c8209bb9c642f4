import { MINUTE_MS } from '../../constants/time';
import { RunState } from '../../constants/timer';
import { getDailySummary } from '../../domain/stats/dailySummaries';
import { listSessions } from '../../domain/timer/sessions';
import { buildHabits, listPhaseSpans, TEST_DATE, toTimeMs } from '../../test/builders';
import { startRun, stopRunningStores } from '../../test/startStore';
import { toIsoString } from '../../utils/dateKeys';

const NEXT_DATE = '2027-01-12';

afterEach(stopRunningStores);

function runUntil(untilTime, untilDate) {
  return startRun({ habits: buildHabits('A', 'B', 'C'), untilTime, untilDate });
}

function getSessionId(app, sessionNumber, date = TEST_DATE) {
  return listSessions(app.getState().days[date].phases)[sessionNumber - 1].id;
}

const getSummary = (app) => getDailySummary(app.getState().summaries, TEST_DATE);
const listLastUses = (app) => app.getState().habits.map(({ lastUsedAt }) => lastUsedAt);
const toInstant = (time) => toIsoString(toTimeMs(time));

describe('stopAfterSession', () => {
  test('after the 14:45 break it lowers the day to 250 minutes and 10 sessions', async () => {
    const app = await runUntil('08:00', NEXT_DATE);

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 10));
    await app.restart();

    expect(getSummary(app)).toMatchObject({ focusMs: 250 * MINUTE_MS, sessionCount: 10 });
  });

  test('it closes an open run at the end of that session', async () => {
    const app = await runUntil('10:10');

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 1));

    expect(app.getState().timer).toBeNull();
    expect(app.getState().days[TEST_DATE].runs).toMatchObject([
      { state: RunState.DONE, endedAt: toInstant('09:30') },
    ]);
  });

  test('it leaves the open run of another date', async () => {
    const app = await runUntil('09:00', NEXT_DATE);
    await app.actions.startDay();

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 1));

    expect(app.getState().timer.date).toBe(NEXT_DATE);
  });

  test('it removes later runs of the date', async () => {
    const app = await runUntil('10:10');
    app.actions.endDay();
    await app.actions.startDay();

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 1));

    expect(app.getState().days[TEST_DATE].runs).toHaveLength(1);
  });

  test('it rewinds each habit to its last remaining use, or to never used', async () => {
    const app = await runUntil('17:00');

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 2));

    expect(listLastUses(app)).toEqual([toInstant('09:30'), toInstant('10:00'), null]);
  });

  test('it rewinds a habit to its use on an earlier date', async () => {
    const app = await runUntil('09:00', NEXT_DATE);
    await app.actions.startDay();
    await app.advanceTo('17:00', NEXT_DATE);

    await app.actions.stopAfterSession(NEXT_DATE, getSessionId(app, 1, NEXT_DATE));

    expect(listLastUses(app)[0]).toBe(toInstant('16:45'));
  });

  test('it keeps a last use on a later date', async () => {
    const app = await runUntil('09:00', NEXT_DATE);
    await app.actions.startDay();
    await app.advanceTo('17:00', NEXT_DATE);
    const lastUses = listLastUses(app);

    await app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 1));

    expect(listLastUses(app)).toEqual(lastUses);
  });

  test('it rewinds a use that was recorded while it read the history', async () => {
    const app = await runUntil('09:59');

    const correction = app.actions.stopAfterSession(TEST_DATE, getSessionId(app, 1));
    app.clock.setTime(toTimeMs('10:00'));
    await correction;

    expect(listLastUses(app)).toEqual([toInstant('09:30'), null, null]);
  });
});

describe('removeSession', () => {
  test('it removes the focus and its break only', async () => {
    const app = await runUntil('10:10');

    await app.actions.removeSession(TEST_DATE, getSessionId(app, 1));

    expect(listPhaseSpans(app.getState())).toEqual([
      'Focus 09:30-09:55',
      'ShortBreak 09:55-10:00',
      'Focus 10:00-10:25',
    ]);
  });

  test('it leaves a session whose break is running', async () => {
    const app = await runUntil('09:26');

    expect(await app.actions.removeSession(TEST_DATE, getSessionId(app, 1))).toBe(false);
  });

  test('it keeps a waiting run whose only session it removes', async () => {
    const app = await startRun({ settings: { autoStartFocus: false }, untilTime: '09:40' });

    await app.actions.removeSession(TEST_DATE, getSessionId(app, 1));

    expect(app.getState().days[TEST_DATE].runs).toHaveLength(1);
  });

  test('it does not count a running break as a use', async () => {
    const app = await startRun({ habits: buildHabits('A'), untilTime: '09:56' });

    await app.actions.removeSession(TEST_DATE, getSessionId(app, 1));

    expect(listLastUses(app)).toEqual([null]);
  });

  test('it removes a finished run with its only session', async () => {
    const app = await runUntil('09:10');
    app.actions.endDay();

    await app.actions.removeSession(TEST_DATE, getSessionId(app, 1));

    expect(app.getState().days[TEST_DATE].runs).toEqual([]);
  });
});
