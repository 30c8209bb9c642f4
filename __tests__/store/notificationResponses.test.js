import { NotificationAction } from '../../constants/notifications';
import { HabitResult } from '../../constants/timer';
import { getCompletionCount } from '../../domain/stats/habitHistory';
import { buildHabits, listPhaseSpans, TEST_DATE, toTimeMs } from '../../test/builders';
import { flushAsyncWork, startStore, stopRunningStores } from '../../test/startStore';

afterEach(stopRunningStores);

/** Starts the day at 09:00 and locks the phone. */
async function startLockedRun() {
  const app = await startStore({ habits: buildHabits({ id: 'A', reminderTime: '15:00' }, 'B') });
  await app.actions.startDay();
  await flushAsyncWork();
  app.appLifecycle.setActive(false);
  return app;
}

function tapDone(app, { deliveredAt, tappedAt, date }) {
  app.clock.setTime(toTimeMs(tappedAt, date));
  const { id } = app.notifier
    .getDeliveredNotifications()
    .find(({ fireAt }) => fireAt === toTimeMs(deliveredAt));
  app.notifier.respond(id, NotificationAction.DONE);
}

const getFirstBreak = (app) => app.getState().days[TEST_DATE].phases[1];
const countCompletions = (app, habitId) =>
  getCompletionCount(app.getState().summaries, habitId, TEST_DATE);

test('Done on the 09:30 notification at 09:50 answers the 09:25 break only', async () => {
  const app = await startLockedRun();

  tapDone(app, { deliveredAt: '09:30', tappedAt: '09:50' });
  await flushAsyncWork();

  expect(getFirstBreak(app).habitResult).toBe(HabitResult.DONE);
  expect(listPhaseSpans(app.getState()).at(-1)).toBe('Focus 09:30-09:55');
});

test('Done from a cold start answers a break that began while the app was closed', async () => {
  const app = await startLockedRun();

  await app.restart(() => tapDone(app, { deliveredAt: '10:00', tappedAt: '10:05' }));

  expect([countCompletions(app, 'A'), countCompletions(app, 'B')]).toEqual([0, 1]);
});

test('Done in the app and then on the notification gives one completion', async () => {
  const app = await startLockedRun();
  app.clock.setTime(toTimeMs('09:31'));
  const phaseId = `${app.getState().timer.dayRunId}:1`;
  await app.actions.answerBreak({ date: TEST_DATE, phaseId, habitId: 'A' }, HabitResult.DONE);

  tapDone(app, { deliveredAt: '09:30', tappedAt: '09:32' });
  await flushAsyncWork();

  expect(countCompletions(app, 'A')).toBe(1);
});

test('Done on a reminder the next morning counts for the date of the reminder', async () => {
  const app = await startLockedRun();

  await app.restart(() =>
    tapDone(app, { deliveredAt: '15:00', tappedAt: '08:00', date: '2027-01-12' }),
  );

  expect(countCompletions(app, 'A')).toBe(1);
});

test('Done on a reminder adds nothing to a habit that was done in a break', async () => {
  const app = await startLockedRun();
  tapDone(app, { deliveredAt: '09:30', tappedAt: '09:31' });
  await flushAsyncWork();

  tapDone(app, { deliveredAt: '15:00', tappedAt: '15:01' });
  await flushAsyncWork();

  expect(countCompletions(app, 'A')).toBe(1);
});

test('Done on the reminder of a deleted habit records nothing', async () => {
  const app = await startLockedRun();
  app.clock.setTime(toTimeMs('15:01'));
  app.actions.deleteHabit('A');

  tapDone(app, { deliveredAt: '15:00', tappedAt: '15:02' });
  await flushAsyncWork();

  expect(countCompletions(app, 'A')).toBe(0);
});
