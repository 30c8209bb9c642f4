import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NotificationAction } from '../../constants/notifications';
import { SECOND_MS } from '../../constants/time';
import { runBestEffort } from '../runBestEffort';

/** notification.date is in seconds on iOS and in milliseconds on Android. */
function getDeliveredAtMs({ date }) {
  return Platform.OS === 'ios' ? Math.round(date * SECOND_MS) : date;
}

function toResponse({ actionIdentifier, notification }) {
  const { alertKind, ...data } = notification.request.content.data ?? {};
  const isDone = actionIdentifier === NotificationAction.DONE;
  return {
    action: isDone ? NotificationAction.DONE : NotificationAction.OPEN,
    data,
    deliveredAtMs: getDeliveredAtMs(notification),
  };
}

/** Includes the date, because every delivery of a repeating notification has the same id. */
function getResponseKey({ actionIdentifier, notification }) {
  return `${notification.request.identifier}|${notification.date}|${actionIdentifier}`;
}

/** Returns subscribeToResponses(listener), which supports one listener at a time. */
export function createResponseSubscriber() {
  // A cold-start response can arrive both as the last response and as an event.
  const handledKeys = new Set();

  function handleResponse(nativeResponse, listener) {
    Notifications.clearLastNotificationResponse();
    const key = getResponseKey(nativeResponse);
    if (handledKeys.has(key)) return;
    handledKeys.add(key);

    // Android leaves a notification on screen after one of its buttons is pressed.
    runBestEffort('dismissNotificationAsync', () =>
      Notifications.dismissNotificationAsync(nativeResponse.notification.request.identifier),
    );
    listener(toResponse(nativeResponse));
  }

  return function subscribeToResponses(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((nativeResponse) =>
      handleResponse(nativeResponse, listener),
    );
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse, listener);
    return () => subscription.remove();
  };
}
