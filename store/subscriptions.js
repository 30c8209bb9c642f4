import { LaunchStatus } from '../constants/launch';
import { createTicker } from './ticker';

const PLAN_INPUT_FIELDS = [
  'launchStatus',
  'permission',
  'settings',
  'habits',
  'timer',
  'days',
  'todayKey',
  'devicePreferences',
  'testAlertAtMs',
];

function subscribeToPlanInputs({ store, syncNotifications }) {
  return store.subscribe((state, previousState) => {
    if (PLAN_INPUT_FIELDS.some((field) => state[field] !== previousState[field])) {
      syncNotifications();
    }
  });
}

/** Subscribes once the data is ready, because the response of a cold start is delivered only once. */
function subscribeToResponses({ store, services }, actions) {
  let unsubscribeFromNotifier = null;
  const unsubscribeFromStore = store.subscribe(({ launchStatus }) => {
    if (launchStatus === LaunchStatus.READY) {
      unsubscribeFromStore();
      unsubscribeFromNotifier = services.notifier.subscribeToResponses(
        actions.handleNotificationResponse,
      );
    }
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromNotifier?.();
  };
}

function subscribeToAppLifecycle(context, actions) {
  const { repository, services, syncNotifications } = context;
  const ticker = createTicker(context);

  async function enterForeground() {
    ticker.start();
    await Promise.allSettled([actions.refreshPermission(), services.notifier.dismissDelivered()]);
    syncNotifications();
  }

  function handleActiveChange(isAppActive) {
    if (isAppActive) {
      enterForeground();
    } else {
      ticker.stop();
      repository.flush();
    }
  }

  handleActiveChange(services.appLifecycle.isActive());
  const unsubscribe = services.appLifecycle.subscribe(handleActiveChange);
  return () => {
    unsubscribe();
    ticker.stop();
  };
}

/** Connects the store to the notifier and the app lifecycle. Returns the function that disconnects. */
export function startSubscriptions(context, actions) {
  const unsubscribeFunctions = [
    subscribeToPlanInputs(context),
    subscribeToResponses(context, actions),
    subscribeToAppLifecycle(context, actions),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
