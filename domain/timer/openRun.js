import { updateDay, updatePhase, updateRecord } from '../days';

// Accessors for the run that state.timer refers to. state.timer is null when no run is open.

export function getOpenRun({ timer, days }) {
  return days[timer.date].runs.find((run) => run.id === timer.dayRunId);
}

export function getWindowEndMs(state) {
  return Date.parse(getOpenRun(state).windowEndsAt);
}

/** Returns true while the next focus waits for "Start focus". */
export function isWaitingForFocus({ timer }) {
  return timer !== null && timer.waitingSince !== null;
}

/** Returns the running or paused phase, or null. */
export function getCurrentPhase(state) {
  const { timer, days } = state;
  if (timer === null || isWaitingForFocus(state)) {
    return null;
  }
  return days[timer.date].phases.findLast((phase) => phase.id === timer.phaseId);
}

export function isCountingDown(state) {
  return getCurrentPhase(state) !== null && !state.timer.paused;
}

export function updateTimer(state, changes) {
  return { ...state, timer: { ...state.timer, ...changes } };
}

export function updateOpenRun(state, changes) {
  const { date, dayRunId } = state.timer;
  return updateDay(state, date, { runs: updateRecord(state.days[date].runs, dayRunId, changes) });
}

export function updateCurrentPhase(state, changes) {
  return updatePhase(state, state.timer.date, state.timer.phaseId, changes);
}
