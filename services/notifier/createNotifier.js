import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { AlertKind, NotificationAction, Permission, Repeat } from '../../constants/notifications';
import { SECOND_MS } from '../../constants/time';
import { buildAlertFields, buildChannel } from './alertStyles';
import { createPermissionClient } from './permission';
import { createResponseSubscriber } from './responses';

/** A trigger date that has passed on arrival is rejected by iOS and dropped by Android. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

const DONE_CATEGORY_ID = 'habitDone';

// On iOS, an action that leaves a terminated app in the background never reaches JavaScript.
const DONE_BUTTON = {
  identifier: NotificationAction.DONE,
  buttonTitle: 'Done',
  options: { opensAppToForeground: true },
};

function buildTrigger(fireAt, repeat) {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const fireDate = new Date(fireAt);
  const timeOfDay = { hour: fireDate.getHours(), minute: fireDate.getMinutes() };
  if (repeat === Repeat.DAILY) return { type: DAILY, ...timeOfDay };
  if (repeat === Repeat.WEEKLY) {
    return { type: WEEKLY, weekday: fireDate.getDay() + 1, ...timeOfDay };
  }
  // iOS truncates trigger dates to whole seconds, so round up to avoid firing before fireAt.
  return { type: DATE, date: Math.ceil(fireAt / SECOND_MS) * SECOND_MS };
}

function buildContent(title, body, options) {
  return {
    title,
    body,
    data: { ...options.data, alertKind: options.kind },
    ...buildAlertFields(options),
    ...(options.action === NotificationAction.DONE && { categoryIdentifier: DONE_CATEGORY_ID }),
  };
}

/** In the foreground the app chimes at a phase change, so only reminders are presented. */
async function getForegroundBehavior(notification) {
  const isReminder = notification.request.content.data?.alertKind === AlertKind.REMINDER;
  return {
    shouldShowBanner: isReminder,
    shouldShowList: isReminder,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
}

export function createNotifier({ clock }) {
  const permissionClient = createPermissionClient();
  const registrationsById = new Map();

  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  /** Concurrent callers share one native call. The next caller retries a failed one. */
  function registerOnce(id, register) {
    if (!registrationsById.has(id)) {
      const registration = register().catch((error) => {
        registrationsById.delete(id);
        throw error;
      });
      registrationsById.set(id, registration);
    }
    return registrationsById.get(id);
  }

  // Channels are created on first use, so the system settings list only those in use.
  async function registerChannel({ id, configuration }) {
    if (Platform.OS !== 'android') return;
    await registerOnce(id, () => Notifications.setNotificationChannelAsync(id, configuration));
  }

  function registerDoneCategory() {
    return registerOnce(DONE_CATEGORY_ID, () =>
      Notifications.setNotificationCategoryAsync(DONE_CATEGORY_ID, [DONE_BUTTON]),
    );
  }

  /** A repeating notification uses only the local time, and weekday, of fireAt. */
  async function schedule(id, fireAt, title, body, options) {
    // The library schedules without checking the permission.
    if ((await permissionClient.getPermission()) !== Permission.GRANTED) return;
    const channel = buildChannel(options);
    await registerChannel(channel);
    if (options.action === NotificationAction.DONE) await registerDoneCategory();
    if (!options.repeat && fireAt - clock.getNowMs() < MIN_LEAD_TIME_MS) return;

    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: buildContent(title, body, options),
      trigger: { ...buildTrigger(fireAt, options.repeat), channelId: channel.id },
    });
  }

  async function getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async function requestPermission() {
    // Android 13+ shows the prompt only when the app has a channel.
    await registerChannel(buildChannel({ kind: AlertKind.BREAK, sound: true, vibration: true }));
    return permissionClient.requestPermission();
  }

  return {
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    getScheduledIds,
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    getPermission: permissionClient.getPermission,
    requestPermission,
    subscribeToResponses: createResponseSubscriber(),
  };
}
