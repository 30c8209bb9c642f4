import { getCompletionCount } from '../../domain/stats/habitHistory';
import { getWindowEndMs } from '../../domain/timer/openRun';
import { planNotifications } from '../../notifications/planNotifications';
import { buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { startRun, startStore, stopRunningStores } from '../../test/startStore';
import { resetTimeZone, setTimeZone } from '../../test/timeZone';
import { formatTime } from '../../utils/format';

afterEach(() => {
  stopRunningStores();
  resetTimeZone();
});

describe('after a move from Chicago', () => {
  beforeEach(() => setTimeZone('America/Chicago'));

  test('to Tokyo, a Done at 19:00 keeps its date key', async () => {
    const app = await startStore({ time: '19:00', habits: buildHabits('A') });
    await app.actions.addManualCompletion({ habitId: 'A', date: app.getState().todayKey });

    await app.restart(() => setTimeZone('Asia/Tokyo'));

    const { summaries, todayKey } = app.getState();
    expect(todayKey).toBe('2027-01-12');
    expect(getCompletionCount(summaries, 'A', TEST_DATE)).toBe(1);
  });

  test("to New York, an unrelated setting leaves the open run's window end", async () => {
    const app = await startRun();
    const windowEndMs = toTimeMs('17:00');
    setTimeZone('America/New_York');

    app.actions.updateSettings({ soundOn: false });

    expect(getWindowEndMs(app.getState())).toBe(windowEndMs);
  });

  test('to New York, the next tick puts local times into the notifications', async () => {
    const app = await startRun();
    setTimeZone('America/New_York');

    await app.advanceTo('10:01');

    expect(app.notifier.getScheduledNotifications()[0].body).toBe('Until 10:30');
  });
});

describe('in Berlin, where 2026-03-29 has no 02:00 to 02:59', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('a focus that starts at 01:50 lasts 25 minutes', async () => {
    const app = await startRun({
      date: '2026-03-29',
      time: '01:50',
      settings: { startTime: '01:00' },
    });

    expect(formatTime(app.notifier.getScheduledNotifications()[0].fireAt, true)).toBe('03:15');
  });

  test.each([
    ['habit', { habits: buildHabits({ id: 'A', reminderTime: '02:30' }) }],
    ['day-start', { settings: { startTime: '02:30', dayStartReminder: true } }],
  ])('a %s reminder that is planned the day before repeats at 02:30', async (_kind, options) => {
    const app = await startStore({ date: '2026-03-28', ...options });

    const [reminder] = planNotifications(app.getState(), app.clock.getNowMs());

    expect(formatTime(reminder.fireAt, true)).toBe('02:30');
  });
});
