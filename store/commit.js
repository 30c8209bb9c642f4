import { LaunchStatus } from '../constants/launch';
import { updateDailySummary } from '../domain/stats/dailySummaries';
import { advanceTimer } from '../domain/timer/advanceTimer';

const PERSISTED_FIELDS = ['settings', 'habits', 'timer'];

function getChanges(state, nextState) {
  const changedFields = PERSISTED_FIELDS.filter((field) => nextState[field] !== state[field]);
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, nextState[field]])),
    days: Object.values(nextState.days).filter((day) => day !== state.days[day.date]),
  };
}

/**
 * Returns commit(transform), the only way to change stored data. It advances the timer, applies
 * transform(state, nowMs), updates the summaries and queues one atomic save.
 * It returns whether transform itself changed the state.
 */
export function createCommit({ store, timeStore, repository, services }) {
  return function commit(transform) {
    const state = store.getState();
    if (state.launchStatus !== LaunchStatus.READY) {
      return false;
    }
    const nowMs = services.clock.getNowMs();
    timeStore.setState({ nowMs });
    const advancedState = advanceTimer(state, nowMs);
    const nextState = transform(advancedState, nowMs);
    if (nextState !== state) {
      const changes = getChanges(state, nextState);
      repository.saveChanges(changes);
      const summaries = changes.days.reduce(updateDailySummary, state.summaries);
      store.setState({ ...nextState, summaries });
    }
    return nextState !== advancedState;
  };
}
