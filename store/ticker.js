import { shallow } from 'zustand/vanilla/shallow';
import { SECOND_MS } from '../constants/time';
import { getNextTransitionMs } from '../domain/timer/advanceTimer';
import { isCountingDown } from '../domain/timer/openRun';
import { toDateKey } from '../utils/dateKeys';
import { readDevicePreferences } from './initialState';
import { isUndoExpired } from './undo';

/** A phase that ended longer ago than this elapsed unseen, and gets no chime. */
const MAX_SIGNAL_DELAY_MS = 3 * SECOND_MS;

/** Keeps the state in step with the clock while the app is in the foreground. */
export function createTicker({ store, services, commit, history, feedback }) {
  let timeoutId = null;

  /** Applies everything that the passage of time changes. Without a change, nothing is set. */
  function catchUp() {
    commit((state) => state);
    const state = store.getState();
    const nowMs = services.clock.getNowMs();
    const todayKey = toDateKey(nowMs);
    if (todayKey !== state.todayKey) {
      store.setState({ todayKey });
      history.loadDay(todayKey);
    }
    const devicePreferences = readDevicePreferences(services);
    if (!shallow(devicePreferences, state.devicePreferences)) {
      store.setState({ devicePreferences });
    }
    if (state.undo !== null && isUndoExpired(state.undo, nowMs)) {
      store.setState({ undo: null });
    }
  }

  function getTimeToPhaseEndMs() {
    const state = store.getState();
    return isCountingDown(state)
      ? getNextTransitionMs(state) - services.clock.getNowMs()
      : Infinity;
  }

  function scheduleTick() {
    const timeToPhaseEndMs = getTimeToPhaseEndMs();
    timeoutId = setTimeout(
      tick,
      timeToPhaseEndMs > 0 ? Math.min(SECOND_MS, timeToPhaseEndMs) : SECOND_MS,
    );
  }

  function tick() {
    const { timer } = store.getState();
    const isPhaseEndRecent = getTimeToPhaseEndMs() > -MAX_SIGNAL_DELAY_MS;
    const wasCountingDown = isCountingDown(store.getState());
    catchUp();
    if (wasCountingDown && isPhaseEndRecent && store.getState().timer !== timer) {
      feedback.signalPhaseChange();
    }
    scheduleTick();
  }

  function stop() {
    clearTimeout(timeoutId);
  }

  function start() {
    stop();
    catchUp();
    scheduleTick();
  }

  return { start, stop };
}
