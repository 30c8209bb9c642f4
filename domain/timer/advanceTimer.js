import { HOUR_MS } from '../../constants/time';
import { PhaseOutcome } from '../../constants/timer';
import { getLatestFocusStartMs } from './dayWindow';
import { getCurrentPhase, getWindowEndMs, isWaitingForFocus } from './openRun';
import { closeRun, finishPhase } from './transitions';

const PAUSE_TIMEOUT_MS = HOUR_MS;

/** Returns the instant at which the open run next changes without user input. */
export function getNextTransitionMs(state) {
  const { settings, timer } = state;
  if (isWaitingForFocus(state)) {
    const latestStartMs = getLatestFocusStartMs(settings, getWindowEndMs(state));
    return Math.max(latestStartMs + 1, Date.parse(timer.waitingSince));
  }
  if (timer.paused) {
    return Math.max(getWindowEndMs(state), Date.parse(timer.pausedAt) + PAUSE_TIMEOUT_MS);
  }
  return Date.parse(getCurrentPhase(state).endsAt);
}

export function applyNextTransition(state) {
  const transitionMs = getNextTransitionMs(state);
  if (isWaitingForFocus(state)) {
    return closeRun(state, transitionMs);
  }
  const outcome = state.timer.paused ? PhaseOutcome.CUT : PhaseOutcome.COMPLETED;
  return finishPhase(state, outcome, transitionMs);
}

/**
 * Applies every transition that is due by nowMs, each at its own instant.
 * state is { settings, habits, timer, days }; it is returned itself if nothing is due.
 */
export function advanceTimer(state, nowMs) {
  let currentState = state;
  while (currentState.timer !== null && getNextTransitionMs(currentState) <= nowMs) {
    currentState = applyNextTransition(currentState);
  }
  return currentState;
}
