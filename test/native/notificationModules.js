// Simulates the native side of expo-notifications, following its Swift and Kotlin source, so that
// the library's JavaScript runs in tests. Import this file before anything that imports the library.
import { Platform } from 'react-native';

// jest-expo presents itself as Expo Go, where the library warns on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const IS_IOS = Platform.OS === 'ios';
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** The results of getPermissionsAsync on iOS and on Android 13+. */
export const NATIVE_PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  beforePrompt: { status: IS_IOS ? 'undetermined' : 'denied', granted: false, canAskAgain: true },
  refusedOnce: { status: 'denied', granted: false, canAskAgain: !IS_IOS },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

/** The operating system's state. Tests read and set it directly. */
export const nativeState = {};

export function resetNativeState() {
  Object.assign(nativeState, {
    permission: NATIVE_PERMISSIONS.granted,
    promptResult: NATIVE_PERMISSIONS.granted,
    pendingRequests: new Map(),
    deliveredNotifications: new Map(),
    channels: new Map(),
    categories: new Map(),
    categoryCallCount: 0,
    categoryError: null,
    lastResponse: null,
    listeners: new Set(),
    resolveBehavior: null,
  });
}

export function emitNativeEvent(eventName, payload) {
  [...nativeState.listeners]
    .filter((entry) => entry.eventName === eventName)
    .forEach(({ listener }) => listener(payload));
}

/** Fires a pending request at the current time and returns the serialized notification. */
export function deliverNotification(identifier) {
  const request = nativeState.pendingRequests.get(identifier);
  if (request.trigger.type === 'date') nativeState.pendingRequests.delete(identifier);

  const { data, ...androidContent } = request.content;
  const content = IS_IOS
    ? request.content
    : { ...androidContent, dataString: JSON.stringify(data) };
  const notification = {
    date: IS_IOS ? Date.now() / 1000 : Date.now(),
    request: { ...request, content },
  };
  nativeState.deliveredNotifications.set(identifier, notification);
  return notification;
}

/** Resolves with the behavior that the JavaScript handler returns. */
export function deliverInForeground(identifier) {
  return new Promise((resolve) => {
    nativeState.resolveBehavior = resolve;
    const notification = deliverNotification(identifier);
    emitNativeEvent('onHandleNotification', { id: identifier, notification });
  });
}

export function respondToNotification(identifier, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const notification = nativeState.deliveredNotifications.get(identifier);
  const isAndroidButton = !IS_IOS && actionIdentifier !== DEFAULT_ACTION_IDENTIFIER;
  if (!isAndroidButton) nativeState.deliveredNotifications.delete(identifier);

  const response = { actionIdentifier, notification };
  nativeState.lastResponse = response;
  emitNativeEvent('onDidReceiveNotificationResponse', response);
  return response;
}

const eventEmitter = {
  __expo_module_name__: 'ExpoNotifications',
  emit: emitNativeEvent,
  addListener(eventName, listener) {
    const entry = { eventName, listener };
    nativeState.listeners.add(entry);
    return { remove: () => nativeState.listeners.delete(entry) };
  },
};

resetNativeState();

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (trigger.type === 'date' && trigger.timestamp <= Date.now()) {
        if (IS_IOS) throw new Error('time interval must be greater than 0');
        return identifier;
      }
      nativeState.pendingRequests.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...nativeState.pendingRequests.values()],
    cancelScheduledNotificationAsync: async (id) => nativeState.pendingRequests.delete(id),
    cancelAllScheduledNotificationsAsync: async () => nativeState.pendingRequests.clear(),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => nativeState.deliveredNotifications.delete(id),
    dismissAllNotificationsAsync: async () => nativeState.deliveredNotifications.clear(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => nativeState.permission,
    async requestPermissionsAsync() {
      const { permission, channels, promptResult } = nativeState;
      const canPrompt = permission.canAskAgain && (IS_IOS || channels.size > 0);
      if (canPrompt && !permission.granted) nativeState.permission = promptResult;
      return nativeState.permission;
    },
  },
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, configuration) {
      // Android ignores later changes to a channel's sound and vibration.
      if (!nativeState.channels.has(id)) nativeState.channels.set(id, configuration);
    },
  },
  ExpoNotificationCategoriesModule: {
    async setNotificationCategoryAsync(id, actions) {
      nativeState.categoryCallCount += 1;
      if (nativeState.categoryError) throw nativeState.categoryError;
      nativeState.categories.set(id, actions);
    },
  },
  ExpoNotificationsEmitter: {
    ...eventEmitter,
    getLastNotificationResponse: () => nativeState.lastResponse,
    clearLastNotificationResponse() {
      nativeState.lastResponse = null;
    },
  },
  ExpoNotificationsHandlerModule: {
    ...eventEmitter,
    handleNotificationAsync: async (id, behavior) => nativeState.resolveBehavior(behavior),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },

  // The library requires these on import; the app does not call them.
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoPushTokenManager: eventEmitter,
});
