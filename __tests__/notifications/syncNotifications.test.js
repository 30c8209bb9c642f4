import { Permission } from '../../constants/notifications';
import { toTimeMs } from '../../test/builders';
import { flushAsyncWork, startRun, startStore, stopRunningStores } from '../../test/startStore';

const FULL_DAY_NOTIFICATION_COUNT = 26;

afterEach(stopRunningStores);

async function startDay(app) {
  await app.actions.startDay();
  await flushAsyncWork();
  return app;
}

async function enterForeground(app) {
  app.appLifecycle.setActive(true);
  await flushAsyncWork();
}

test('an unchanged plan makes no schedule call', async () => {
  const app = await startRun();
  const schedule = jest.spyOn(app.notifier, 'schedule');

  await enterForeground(app);

  expect(schedule).not.toHaveBeenCalled();
});

test('launch reschedules every notification', async () => {
  const app = await startRun();
  const schedule = jest.spyOn(app.notifier, 'schedule');

  await app.restart();

  expect(schedule).toHaveBeenCalledTimes(FULL_DAY_NOTIFICATION_COUNT);
});

test.each(['schedule', 'getScheduledIds'])(
  'a rejected %s is retried at the next sync',
  async (method) => {
    const app = await startStore();
    jest.spyOn(app.notifier, method).mockRejectedValueOnce(new Error('Native call failed.'));
    await startDay(app);

    await enterForeground(app);

    expect(app.notifier.getScheduledNotifications()).toHaveLength(FULL_DAY_NOTIFICATION_COUNT);
  },
);

test('a change whose schedule call applied but rejected is reverted with its setting', async () => {
  const app = await startRun();
  const { schedule } = app.notifier;
  jest.spyOn(app.notifier, 'schedule').mockImplementationOnce(async (...parameters) => {
    await schedule(...parameters);
    throw new Error('Native call failed.');
  });
  app.actions.updateSettings({ soundOn: false });
  await flushAsyncWork();

  app.actions.updateSettings({ soundOn: true });
  await flushAsyncWork();

  expect(app.notifier.getScheduledNotifications()[0].options.sound).toBe(true);
});

test('a notifier that never settles does not delay the timer', async () => {
  const app = await startStore();
  jest.spyOn(app.notifier, 'schedule').mockReturnValue(new Promise(() => {}));
  await startDay(app);

  await app.advanceTo('09:25');

  expect(app.getState().timer.focusCount).toBe(1);
});

test('a pause during a sync leaves nothing pending', async () => {
  const app = await startStore();
  const { schedule } = app.notifier;
  jest.spyOn(app.notifier, 'schedule').mockImplementationOnce((...parameters) => {
    app.actions.pauseTimer();
    return schedule(...parameters);
  });

  await startDay(app);

  expect(app.notifier.getScheduledNotifications()).toEqual([]);
});

test('a new grant schedules the whole day on foreground', async () => {
  const app = await startStore();
  await app.restart(() => app.notifier.setPermission(Permission.DENIED));
  await startDay(app);
  app.notifier.setPermission(Permission.GRANTED);

  await enterForeground(app);

  expect(app.notifier.getScheduledNotifications()).toHaveLength(FULL_DAY_NOTIFICATION_COUNT);
});

test('delivered notifications are dismissed on foreground', async () => {
  const app = await startRun();
  app.appLifecycle.setActive(false);
  app.clock.setTime(toTimeMs('10:07'));

  await enterForeground(app);

  expect(app.notifier.getDeliveredNotifications()).toEqual([]);
});

test('a notification that the system dropped is scheduled again on foreground', async () => {
  const app = await startRun();
  await app.notifier.cancelAll();

  await enterForeground(app);

  expect(app.notifier.getScheduledNotifications()).toHaveLength(FULL_DAY_NOTIFICATION_COUNT);
});

test('a revoked permission cancels every notification on foreground', async () => {
  const app = await startRun();
  app.notifier.setPermission(Permission.DENIED);

  await enterForeground(app);

  expect(app.notifier.getScheduledNotifications()).toEqual([]);
});

test.each([
  ['the stored data', (app) => app.storage.rejectReads()],
  [
    'the permission',
    (app) =>
      jest.spyOn(app.notifier, 'getPermission').mockRejectedValue(new Error('Native call failed.')),
  ],
])('a launch that cannot read %s keeps the pending notifications', async (_source, injectFault) => {
  const app = await startRun();

  await app.restart(() => injectFault(app));

  expect(app.notifier.getScheduledNotifications()).toHaveLength(FULL_DAY_NOTIFICATION_COUNT);
});

test('a sync starts only after the previous one has settled', async () => {
  const app = await startStore();
  jest.spyOn(app.notifier, 'schedule').mockReturnValue(new Promise(() => {}));
  await startDay(app);
  const getScheduledIds = jest.spyOn(app.notifier, 'getScheduledIds');

  await enterForeground(app);

  expect(getScheduledIds).not.toHaveBeenCalled();
});
