import { toDateKey } from '../../utils/dateKeys';
import { createEmptyDay } from '../days';
import { applyNextTransition } from './advanceTimer';
import { resumeTimer, startDay, startFocus } from './commands';
import { getDayWindow } from './dayWindow';
import { getCurrentPhase, isCountingDown } from './openRun';

const PROJECTED_RUN_ID = 'projected';

/** Returns [{ phase, nextState }] for each phase end that will occur without user input. */
export function projectPhaseEnds(state) {
  const phaseEnds = [];
  let currentState = state;
  while (isCountingDown(currentState)) {
    const phase = getCurrentPhase(currentState);
    currentState = applyNextTransition(currentState);
    phaseEnds.push({ phase, nextState: currentState });
  }
  return phaseEnds;
}

/**
 * Returns the phases that are still to end if the user continues at nowMs and never waits:
 * the current phase first. Without an open run, they are those of a run started at nowMs.
 */
export function projectRemainingPhases(state, nowMs) {
  const date = toDateKey(nowMs);
  const automaticState = {
    ...state,
    days: { [date]: createEmptyDay(date), ...state.days },
    settings: { ...state.settings, autoStartFocus: true },
  };
  const runningState =
    state.timer === null
      ? startDay(automaticState, nowMs, PROJECTED_RUN_ID)
      : startFocus(resumeTimer(automaticState, nowMs), nowMs);
  return projectPhaseEnds(runningState).map(({ phase }) => phase);
}

/** Returns the phases of a run that starts when the window of date opens. */
export function projectFullDay(settings, date) {
  const state = { settings, habits: [], timer: null, days: {} };
  return projectRemainingPhases(state, getDayWindow(settings, date).startMs);
}
