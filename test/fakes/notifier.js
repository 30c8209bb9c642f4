import { NotificationAction, Permission, Repeat } from '../../constants/notifications';
import { SECOND_MS } from '../../constants/time';

const IOS_PENDING_LIMIT = 64;
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;
const REPEAT_INTERVAL_DAYS = { [Repeat.DAILY]: 1, [Repeat.WEEKLY]: 7 };

function addRepeatIntervals(timeMs, repeat, intervalCount) {
  const date = new Date(timeMs);
  date.setDate(date.getDate() + intervalCount * REPEAT_INTERVAL_DAYS[repeat]);
  return date.getTime();
}

/** A repeating trigger has no start date: it fires at the first matching time after nowMs. */
function getNextOccurrenceMs(fireAt, repeat, nowMs) {
  let occurrenceMs = fireAt;
  while (occurrenceMs > nowMs) occurrenceMs = addRepeatIntervals(occurrenceMs, repeat, -1);
  while (occurrenceMs <= nowMs) occurrenceMs = addRepeatIntervals(occurrenceMs, repeat, 1);
  return occurrenceMs;
}

function sortByFireTime(notificationsById) {
  return [...notificationsById.values()].sort((first, second) => first.fireAt - second.fireAt);
}

/** Simulates the operating system's notification center, driven by clock. */
export function createFakeNotifier({ clock, permission: initialPermission = Permission.GRANTED }) {
  const scheduledById = new Map();
  const deliveredById = new Map();
  const listeners = new Set();
  let permission = initialPermission;
  let promptResult = Permission.GRANTED;
  let launchResponse = null;

  function deliverDueNotifications() {
    const nowMs = clock.getNowMs();
    for (const id of [...scheduledById.keys()]) {
      while (scheduledById.has(id) && scheduledById.get(id).fireAt <= nowMs) {
        const notification = scheduledById.get(id);
        if (permission === Permission.GRANTED) deliveredById.set(id, notification);
        const { fireAt, options } = notification;
        if (options.repeat) {
          const nextFireAt = addRepeatIntervals(fireAt, options.repeat, 1);
          scheduledById.set(id, { ...notification, fireAt: nextFireAt });
        } else {
          scheduledById.delete(id);
        }
      }
    }
  }

  function getScheduledNotifications() {
    deliverDueNotifications();
    return sortByFireTime(scheduledById);
  }

  return {
    async schedule(id, fireAt, title, body, options = {}) {
      deliverDueNotifications();
      if (permission !== Permission.GRANTED) return;
      const nowMs = clock.getNowMs();
      if (!options.repeat && fireAt - nowMs < MIN_LEAD_TIME_MS) return;

      const nextFireAt = options.repeat
        ? getNextOccurrenceMs(fireAt, options.repeat, nowMs)
        : fireAt;
      scheduledById.set(id, { id, fireAt: nextFireAt, title, body, options });
      if (scheduledById.size > IOS_PENDING_LIMIT) {
        scheduledById.delete(sortByFireTime(scheduledById).pop().id);
      }
    },
    async cancel(id) {
      deliverDueNotifications();
      scheduledById.delete(id);
    },
    async cancelAll() {
      deliverDueNotifications();
      scheduledById.clear();
    },
    getScheduledIds: async () => getScheduledNotifications().map(({ id }) => id),
    async dismissDelivered() {
      deliverDueNotifications();
      deliveredById.clear();
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === Permission.UNDETERMINED) permission = promptResult;
      return permission;
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      if (launchResponse) {
        const response = launchResponse;
        launchResponse = null;
        listener(response);
      }
      return () => {
        listeners.delete(listener);
      };
    },

    setPermission(nextPermission) {
      deliverDueNotifications();
      permission = nextPermission;
    },
    /** Sets the result of the system prompt, which appears only while permission is undetermined. */
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    getScheduledNotifications,
    getDeliveredNotifications() {
      deliverDueNotifications();
      return sortByFireTime(deliveredById);
    },
    /** Taps a delivered notification. With no subscriber, the response acts as a cold start. */
    respond(id, action = NotificationAction.OPEN) {
      deliverDueNotifications();
      const notification = deliveredById.get(id);
      if (!notification) throw new Error(`No delivered notification has id "${id}".`);
      deliveredById.delete(id);

      const { fireAt, options } = notification;
      const response = { action, data: options.data ?? {}, deliveredAtMs: fireAt };
      if (listeners.size === 0) launchResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };
}
