import { shallow } from 'zustand/vanilla/shallow';
import { SECOND_MS } from '../constants/time';
import { getNextTransitionMs } from '../domain/timer/advanceTimer';
import { isCountingDown } from '../domain/timer/openRun';
import { toDateKey } from '../utils/dateKeys';
import { getUtcOffsetMinutes, readDevicePreferences } from './initialState';
import { isUndoExpired } from './undo';

/** A phase that ended longer ago than this elapsed unseen, and gets no chime. */
const MAX_SIGNAL_DELAY_MS = 3 * SECOND_MS;

/** Returns the delay until the countdown, or else the clock, reaches its next whole second. */
function getTickDelayMs(state, nowMs) {
  const referenceMs = isCountingDown(state) ? getNextTransitionMs(state) : 0;
  const elapsedMs = (((nowMs - referenceMs) % SECOND_MS) + SECOND_MS) % SECOND_MS;
  return SECOND_MS - elapsedMs;
}

function hasPhaseJustEnded(state, nowMs) {
  if (!isCountingDown(state)) {
    return false;
  }
  const delayMs = nowMs - getNextTransitionMs(state);
  return delayMs >= 0 && delayMs < MAX_SIGNAL_DELAY_MS;
}

/** The app's only timer. It keeps the state in step with the clock while in the foreground. */
export function createTicker({ store, services, commit, history, feedback }) {
  const { clock } = services;
  let timeoutId = null;

  function refreshDevicePreferences() {
    const devicePreferences = readDevicePreferences(services);
    if (!shallow(devicePreferences, store.getState().devicePreferences)) {
      store.setState({ devicePreferences });
    }
  }

  /** Applies everything that the passage of time changes. Without a change, nothing is set. */
  function applyElapsedTime() {
    commit((state) => state);
    const { todayKey, devicePreferences, undo } = store.getState();
    const nowMs = clock.getNowMs();
    if (toDateKey(nowMs) !== todayKey) {
      store.setState({ todayKey: toDateKey(nowMs) });
      history.loadDay(toDateKey(nowMs));
    }
    if (getUtcOffsetMinutes(nowMs) !== devicePreferences.utcOffsetMinutes) {
      refreshDevicePreferences();
    }
    if (undo !== null && isUndoExpired(undo, nowMs)) {
      store.setState({ undo: null });
    }
  }

  function scheduleTick() {
    timeoutId = setTimeout(runTick, getTickDelayMs(store.getState(), clock.getNowMs()));
  }

  function runTick() {
    const previousState = store.getState();
    applyElapsedTime();
    const hasTimerChanged = store.getState().timer !== previousState.timer;
    if (hasTimerChanged && hasPhaseJustEnded(previousState, clock.getNowMs())) {
      feedback.signalPhaseChange();
    }
    scheduleTick();
  }

  function stop() {
    clearTimeout(timeoutId);
  }

  function start() {
    stop();
    refreshDevicePreferences();
    applyElapsedTime();
    scheduleTick();
  }

  return { start, stop };
}
