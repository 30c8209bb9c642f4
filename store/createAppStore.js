import { createStore } from 'zustand/vanilla';
import { LaunchStatus } from '../constants/launch';
import { Permission } from '../constants/notifications';
import { planNotifications } from '../notifications/planNotifications';
import { createNotificationSync } from '../notifications/syncNotifications';
import { createRepository } from '../storage/repository';
import { createCommit } from './commit';
import { createDataActions } from './dataActions';
import { createDayActions } from './dayActions';
import { createFeedback } from './feedback';
import { createHabitActions } from './habitActions';
import { createHistoryLoader } from './historyLoader';
import { createInitialState } from './initialState';
import { createLaunchActions } from './launchActions';
import { createNotificationActions } from './notificationActions';
import { startSubscriptions } from './subscriptions';
import { createTimerActions } from './timerActions';

/** Returns null while the data or the permission is unknown, which leaves pending notifications. */
function getNotificationPlan(state, nowMs) {
  if (state.launchStatus !== LaunchStatus.READY || state.permission === null) {
    return null;
  }
  return state.permission === Permission.GRANTED ? planNotifications(state, nowMs) : [];
}

/** Builds what the action modules share. */
function createActionContext(services) {
  const { clock, notifier, storage } = services;
  const store = createStore(() => createInitialState(services));
  const repository = createRepository({
    storage,
    clock,
    onSaveStatus: (hasSaveFailed) => store.setState({ hasSaveFailed }),
  });
  // Separate from store, so that a tick reaches only the components that display the time.
  const timeStore = createStore(() => ({ nowMs: clock.getNowMs() }));
  const baseContext = { store, timeStore, repository, services };
  return {
    ...baseContext,
    commit: createCommit(baseContext),
    history: createHistoryLoader(baseContext),
    feedback: createFeedback(baseContext),
    syncNotifications: createNotificationSync(notifier, () =>
      getNotificationPlan(store.getState(), clock.getNowMs()),
    ),
  };
}

/** Returns the zustand store with `actions`, `start()`, which loads the stored data, and `stop()`. */
export function createAppStore(services) {
  const context = createActionContext(services);
  const dayActions = createDayActions(context);
  const launchActions = createLaunchActions(context);
  const actions = {
    ...launchActions,
    ...createTimerActions(context),
    ...createHabitActions(context),
    ...dayActions,
    ...createDataActions(context, launchActions),
    ...createNotificationActions(context, dayActions),
    loadDay: context.history.loadDay,
    loadSummaries: context.history.loadSummaries,
    playHaptic: context.feedback.playHaptic,
  };
  let stopSubscriptions = null;

  return {
    ...context.store,
    timeStore: context.timeStore,
    actions,
    start() {
      stopSubscriptions = startSubscriptions(context, actions);
      return actions.loadStoredData();
    },
    stop() {
      stopSubscriptions();
      context.repository.dispose();
    },
  };
}
