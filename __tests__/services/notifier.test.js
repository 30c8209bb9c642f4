import {
  deliverInForeground,
  deliverNotification,
  emitNativeEvent,
  nativeState,
  resetNativeState,
  respondToNotification,
} from '../../test/native/notificationModules';

import { AndroidImportance } from 'expo-notifications';

import appConfig from '../../app.json';
import { AlertKind, NotificationAction, Permission, Repeat } from '../../constants/notifications';
import { createNotifier } from '../../services/notifier/createNotifier';
import { createFakeClock } from '../../test/fakes/clock';
import { describeOnPlatform } from '../../test/native/platforms';

const NOW_MS = new Date(2027, 0, 11, 9, 0).getTime();
const MONDAY_MS = new Date(2027, 0, 11, 9, 25).getTime();
const SUNDAY_MS = new Date(2027, 0, 17, 15, 5).getTime();

let notifier;

/** Returns the request as the native scheduler received it. */
async function schedule({ id = 'a', fireAt = MONDAY_MS, ...options } = {}) {
  const defaults = { kind: AlertKind.BREAK, repeat: null, sound: true, vibration: true };
  await notifier.schedule(id, fireAt, 'Break', 'Until 09:30', { ...defaults, ...options });
  return nativeState.pendingRequests.get(id);
}

async function scheduleAndGetChannel(options) {
  const { trigger } = await schedule(options);
  return nativeState.channels.get(trigger.channelId);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  resetNativeState();
  notifier = createNotifier({ clock: createFakeClock() });
});

describe('triggers', () => {
  test('a date is rounded up to a whole second', async () => {
    const { trigger } = await schedule({ fireAt: MONDAY_MS + 1 });

    expect(trigger).toMatchObject({ type: 'date', timestamp: MONDAY_MS + 1000 });
  });

  test('a daily trigger has the local time of fireAt', async () => {
    const { trigger } = await schedule({ repeat: Repeat.DAILY });

    expect(trigger).toMatchObject({ type: 'daily', hour: 9, minute: 25 });
  });

  test('a weekly trigger numbers Sunday as 1', async () => {
    const { trigger } = await schedule({ fireAt: SUNDAY_MS, repeat: Repeat.WEEKLY });

    expect(trigger).toMatchObject({ type: 'weekly', weekday: 1, hour: 15, minute: 5 });
  });
});

describe('content', () => {
  test('the title and body are passed unchanged', async () => {
    const { content } = await schedule();

    expect(content).toMatchObject({ title: 'Break', body: 'Until 09:30' });
  });

  test.each([
    [AlertKind.BREAK, 'break_chime.wav', 'timeSensitive'],
    [AlertKind.FOCUS, 'focus_chime.wav', 'timeSensitive'],
    [AlertKind.REMINDER, true, 'active'],
  ])('kind %s has sound %s and level %s', async (kind, sound, interruptionLevel) => {
    const { content } = await schedule({ kind });

    expect(content).toMatchObject({ sound, interruptionLevel });
  });

  test.each([AlertKind.BREAK, AlertKind.FOCUS])('app.json bundles the %s chime', async (kind) => {
    const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

    const { content } = await schedule({ kind });

    expect(sounds).toContain(`./assets/sounds/${content.sound}`);
  });

  test('vibration without sound passes sound false and a pattern', async () => {
    const { content } = await schedule({ sound: false });

    expect(content).toMatchObject({ sound: false, vibrate: expect.any(Array) });
  });

  test('vibration off passes no pattern', async () => {
    const { content } = await schedule({ vibration: false });

    expect(content).not.toHaveProperty('vibrate');
  });
});

describe('Done category', () => {
  const action = NotificationAction.DONE;

  test('has one button, which opens the app', async () => {
    const { content } = await schedule({ action });

    expect(nativeState.categories.get(content.categoryIdentifier)).toEqual([
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    ]);
  });

  test('is absent from a notification without an action', async () => {
    const { content } = await schedule({ action: null });

    expect(content).not.toHaveProperty('categoryIdentifier');
  });

  test('is registered once for concurrent calls', async () => {
    await Promise.all([schedule({ id: 'a', action }), schedule({ id: 'b', action })]);

    expect(nativeState.categoryCallCount).toBe(1);
  });

  test('is registered again after a failure', async () => {
    nativeState.categoryError = new Error('The provided category could not be set.');
    await expect(schedule({ action })).rejects.toThrow('could not be set');
    nativeState.categoryError = null;

    await schedule({ action });

    expect(nativeState.categories.size).toBe(1);
  });
});

describe('foreground handler', () => {
  test.each([
    [AlertKind.BREAK, false],
    [AlertKind.FOCUS, false],
    [AlertKind.REMINDER, true],
  ])('kind %s is presented: %s', async (kind, isPresented) => {
    await schedule({ kind });

    expect(await deliverInForeground('a')).toEqual({
      shouldShowBanner: isPresented,
      shouldShowList: isPresented,
      shouldPlaySound: isPresented,
      shouldSetBadge: false,
    });
  });
});

describe('cold start', () => {
  async function respondBeforeSubscription() {
    await schedule();
    deliverNotification('a');
    return respondToNotification('a');
  }

  test('a response that also arrives as an event is reported once', async () => {
    const listener = jest.fn();
    const nativeResponse = await respondBeforeSubscription();

    notifier.subscribeToResponses(listener);
    emitNativeEvent('onDidReceiveNotificationResponse', nativeResponse);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a handled response is not reported after a JavaScript reload', async () => {
    const listener = jest.fn();
    await respondBeforeSubscription();
    notifier.subscribeToResponses(() => {});

    createNotifier({ clock: createFakeClock() }).subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  test('each combination of kind, sound and vibration has a distinctly named channel', async () => {
    for (const kind of Object.values(AlertKind)) {
      for (const sound of [true, false]) {
        await schedule({ kind, sound, vibration: true });
        await schedule({ kind, sound, vibration: false });
      }
    }

    expect(new Set([...nativeState.channels.values()].map(({ name }) => name)).size).toBe(12);
  });

  test('a phase channel has high importance, its chime and vibration', async () => {
    expect(await scheduleAndGetChannel({ kind: AlertKind.FOCUS })).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'focus_chime.wav',
      enableVibrate: true,
    });
  });

  test('a silent channel has a null sound and no vibration', async () => {
    const channel = await scheduleAndGetChannel({ sound: false, vibration: false });

    expect(channel).toMatchObject({ sound: null, enableVibrate: false });
    expect(channel).not.toHaveProperty('vibrationPattern');
  });

  test('a reminder channel omits sound, which selects the system sound', async () => {
    expect(await scheduleAndGetChannel({ kind: AlertKind.REMINDER })).not.toHaveProperty('sound');
  });

  test('disabled notifications are denied although the runtime permission is granted', async () => {
    nativeState.permission = { status: 'denied', granted: true, canAskAgain: true };

    expect(await notifier.getPermission()).toBe(Permission.DENIED);
  });
});

describeOnPlatform('ios', () => {
  test('no channel is created', async () => {
    await schedule();

    expect(nativeState.channels.size).toBe(0);
  });
});
