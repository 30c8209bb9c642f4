import {
  deliverNotification,
  NATIVE_PERMISSIONS,
  nativeState,
  resetNativeState,
  respondToNotification,
} from '../../test/native/notificationModules';

import { AlertKind, NotificationAction, Permission, Repeat } from '../../constants/notifications';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createNotifier } from '../../services/notifier/createNotifier';
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeNotifier } from '../../test/fakes/notifier';

const NOW_MS = new Date(2027, 0, 11, 9, 0).getTime();
const FIRE_AT_MS = NOW_MS + 25 * MINUTE_MS;

// A harness pairs a notifier with the means to act as the operating system and the user.
function createFakeHarness() {
  const notifier = createFakeNotifier({ clock: createFakeClock() });
  return {
    notifier,
    setPermission: notifier.setPermission,
    refuseNextPrompt: () => notifier.setPromptResult(Permission.DENIED),
    deliverAt: (id, timeMs) => jest.setSystemTime(timeMs),
    respond: notifier.respond,
    getPendingTitles: () => notifier.getScheduledNotifications().map(({ title }) => title),
    getDeliveredIds: () => notifier.getDeliveredNotifications().map(({ id }) => id),
  };
}

function createDeviceHarness() {
  resetNativeState();
  return {
    notifier: createNotifier({ clock: createFakeClock() }),
    setPermission(permission) {
      nativeState.permission = {
        [Permission.UNDETERMINED]: NATIVE_PERMISSIONS.beforePrompt,
        [Permission.GRANTED]: NATIVE_PERMISSIONS.granted,
        [Permission.DENIED]: NATIVE_PERMISSIONS.blocked,
      }[permission];
    },
    refuseNextPrompt() {
      nativeState.promptResult = NATIVE_PERMISSIONS.refusedOnce;
    },
    deliverAt(id, timeMs) {
      jest.setSystemTime(timeMs);
      deliverNotification(id);
    },
    respond: respondToNotification,
    getPendingTitles: () =>
      [...nativeState.pendingRequests.values()].map(({ content }) => content.title),
    getDeliveredIds: () => [...nativeState.deliveredNotifications.keys()],
  };
}

describe.each([
  ['fake notifier', createFakeHarness],
  ['device notifier', createDeviceHarness],
])('%s', (name, createHarness) => {
  let harness;
  let notifier;
  let listener;

  function schedule(id, { fireAt = FIRE_AT_MS, title = 'Break', ...options } = {}) {
    const defaults = { kind: AlertKind.BREAK, repeat: null, sound: true, vibration: true };
    return notifier.schedule(id, fireAt, title, 'Until 09:30', { ...defaults, ...options });
  }

  async function scheduleAndDeliver(id, options) {
    await schedule(id, options);
    harness.deliverAt(id, FIRE_AT_MS);
  }

  beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS });
    harness = createHarness();
    notifier = harness.notifier;
    listener = jest.fn();
  });

  test('a scheduled notification is pending', async () => {
    await schedule('a');

    expect(await notifier.getScheduledIds()).toEqual(['a']);
  });

  test('scheduling a pending id replaces its notification', async () => {
    await schedule('a', { title: 'First' });
    await schedule('a', { title: 'Second' });

    expect(harness.getPendingTitles()).toEqual(['Second']);
  });

  test.each([-MINUTE_MS, 0, 2 * SECOND_MS - 1])('a date %i ms away is skipped', async (leadMs) => {
    await schedule('a', { fireAt: NOW_MS + leadMs });

    expect(await notifier.getScheduledIds()).toEqual([]);
  });

  test('a repeating notification with a past fireAt is pending', async () => {
    await schedule('a', { fireAt: NOW_MS - MINUTE_MS, repeat: Repeat.DAILY });

    expect(await notifier.getScheduledIds()).toEqual(['a']);
  });

  test('cancel removes only the given id', async () => {
    await Promise.all([schedule('a'), schedule('b')]);

    await notifier.cancel('a');

    expect(await notifier.getScheduledIds()).toEqual(['b']);
  });

  test('cancelAll removes every pending notification', async () => {
    await Promise.all([schedule('a'), schedule('b', { repeat: Repeat.WEEKLY })]);

    await notifier.cancelAll();

    expect(await notifier.getScheduledIds()).toEqual([]);
  });

  test('cancelAll leaves delivered notifications', async () => {
    await scheduleAndDeliver('a');

    await notifier.cancelAll();

    expect(harness.getDeliveredIds()).toEqual(['a']);
  });

  test('dismissDelivered removes delivered notifications', async () => {
    await scheduleAndDeliver('a');

    await notifier.dismissDelivered();

    expect(harness.getDeliveredIds()).toEqual([]);
  });

  test('only a repeating notification stays pending after delivery', async () => {
    await schedule('once');
    await scheduleAndDeliver('daily', { repeat: Repeat.DAILY });
    harness.deliverAt('once', FIRE_AT_MS);

    expect(await notifier.getScheduledIds()).toEqual(['daily']);
  });

  test.each(Object.values(Permission))('getPermission reports %s', async (permission) => {
    harness.setPermission(permission);

    expect(await notifier.getPermission()).toBe(permission);
  });

  test.each([Permission.UNDETERMINED, Permission.DENIED])(
    'schedule is a no-op while permission is %s',
    async (permission) => {
      harness.setPermission(permission);

      await schedule('a');

      expect(await notifier.getScheduledIds()).toEqual([]);
    },
  );

  test('an accepted prompt resolves with granted', async () => {
    harness.setPermission(Permission.UNDETERMINED);

    expect(await notifier.requestPermission()).toBe(Permission.GRANTED);
  });

  test('permission stays denied after a refused prompt', async () => {
    harness.setPermission(Permission.UNDETERMINED);
    harness.refuseNextPrompt();

    expect(await notifier.requestPermission()).toBe(Permission.DENIED);
    expect(await notifier.getPermission()).toBe(Permission.DENIED);
  });

  test('a grant in the system settings overrides a refused prompt', async () => {
    harness.setPermission(Permission.UNDETERMINED);
    harness.refuseNextPrompt();
    await notifier.requestPermission();

    harness.setPermission(Permission.GRANTED);

    expect(await notifier.getPermission()).toBe(Permission.GRANTED);
  });

  test('a tap reports OPEN with the data and the delivery time in milliseconds', async () => {
    notifier.subscribeToResponses(listener);
    await scheduleAndDeliver('a', { data: { habitId: 'water' } });

    harness.respond('a');

    expect(listener.mock.calls).toEqual([
      [{ action: NotificationAction.OPEN, data: { habitId: 'water' }, deliveredAtMs: FIRE_AT_MS }],
    ]);
  });

  test('the Done button reports DONE', async () => {
    notifier.subscribeToResponses(listener);
    await scheduleAndDeliver('a', { action: NotificationAction.DONE });

    harness.respond('a', NotificationAction.DONE);

    expect(listener.mock.calls).toMatchObject([[{ action: NotificationAction.DONE }]]);
  });

  test('the Done button removes its notification', async () => {
    notifier.subscribeToResponses(listener);
    await scheduleAndDeliver('a', { action: NotificationAction.DONE });

    harness.respond('a', NotificationAction.DONE);

    expect(harness.getDeliveredIds()).toEqual([]);
  });

  test('a cold-start response is reported once across subscriptions', async () => {
    await scheduleAndDeliver('a');
    harness.respond('a');

    const unsubscribe = notifier.subscribeToResponses(listener);
    unsubscribe();
    notifier.subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('two deliveries of one repeating notification give two responses', async () => {
    notifier.subscribeToResponses(listener);
    await scheduleAndDeliver('a', { repeat: Repeat.DAILY });

    harness.respond('a');
    harness.deliverAt('a', FIRE_AT_MS + DAY_MS);
    harness.respond('a');

    const deliveryTimesMs = listener.mock.calls.map(([response]) => response.deliveredAtMs);
    expect(deliveryTimesMs).toEqual([FIRE_AT_MS, FIRE_AT_MS + DAY_MS]);
  });

  test('an unsubscribed listener receives no response', async () => {
    const unsubscribe = notifier.subscribeToResponses(listener);
    await scheduleAndDeliver('a');

    unsubscribe();
    harness.respond('a');

    expect(listener).not.toHaveBeenCalled();
  });
});
