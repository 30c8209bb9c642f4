import { PhaseKind, PhaseOutcome, RunState } from '../../constants/timer';
import { toDateKey, toIsoString } from '../../utils/dateKeys';
import { updateDay } from '../days';
import { advanceTimer } from './advanceTimer';
import { getDayWindow, getLatestFocusStartMs } from './dayWindow';
import {
  getCurrentPhase,
  isCountingDown,
  isWaitingForFocus,
  updateOpenRun,
  updateTimer,
} from './openRun';
import { getRemainingMs } from './phases';
import { closePause, closeRun, finishPhase, startPhase } from './transitions';

// Each command expects a state that is advanced to nowMs, and returns that state itself if the
// command does not apply.

const SKIP_GUARD_MS = 500;

/** Returns nowMs, or the end of the date's last run if the device clock was set back before it. */
function getRunStartMs({ days }, nowMs) {
  const lastRun = days[toDateKey(nowMs)]?.runs.at(-1);
  return lastRun ? Math.max(nowMs, Date.parse(lastRun.endedAt)) : nowMs;
}

export function canStartDay(state, nowMs) {
  const { startMs, endMs } = getDayWindow(state.settings, toDateKey(nowMs));
  return (
    state.timer === null &&
    nowMs >= startMs &&
    getRunStartMs(state, nowMs) <= getLatestFocusStartMs(state.settings, endMs)
  );
}

/** Opens a run on the date of nowMs, which must be loaded. */
export function startDay(state, nowMs, dayRunId) {
  if (!canStartDay(state, nowMs)) {
    return state;
  }
  const date = toDateKey(nowMs);
  const startMs = getRunStartMs(state, nowMs);
  const run = {
    id: dayRunId,
    date,
    startedAt: toIsoString(startMs),
    endedAt: null,
    state: RunState.RUNNING,
    windowEndsAt: toIsoString(getDayWindow(state.settings, date).endMs),
  };
  const timer = {
    date,
    dayRunId,
    phaseId: null,
    focusCount: 0,
    paused: false,
    pausedAt: null,
    waitingSince: null,
  };
  const stateWithRun = updateDay(state, date, { runs: [...state.days[date].runs, run] });
  return startPhase({ ...stateWithRun, timer }, PhaseKind.FOCUS, startMs);
}

function getWaitEndMs({ timer }, nowMs) {
  return Math.max(nowMs, Date.parse(timer.waitingSince));
}

export function startFocus(state, nowMs) {
  return isWaitingForFocus(state)
    ? startPhase(state, PhaseKind.FOCUS, getWaitEndMs(state, nowMs))
    : state;
}

export function pauseTimer(state, nowMs) {
  if (!isCountingDown(state)) {
    return state;
  }
  const phase = getCurrentPhase(state);
  // Derived from the countdown, because nowMs precedes the phase if the device clock was set back.
  const pausedAtMs = Date.parse(phase.endsAt) - getRemainingMs(phase, null, nowMs);
  const pausedState = updateOpenRun(state, { state: RunState.PAUSED });
  return updateTimer(pausedState, { paused: true, pausedAt: toIsoString(pausedAtMs) });
}

export function resumeTimer(state, nowMs) {
  return state.timer === null ? state : closePause(state, nowMs);
}

export function skipPhase(state, nowMs) {
  const phase = getCurrentPhase(state);
  if (phase === null || Math.abs(nowMs - Date.parse(phase.startedAt)) < SKIP_GUARD_MS) {
    return state;
  }
  return finishPhase(state, PhaseOutcome.SKIPPED, nowMs);
}

export function endDay(state, nowMs) {
  if (state.timer === null) {
    return state;
  }
  return isWaitingForFocus(state)
    ? closeRun(state, getWaitEndMs(state, nowMs))
    : finishPhase(state, PhaseOutcome.CUT, nowMs);
}

/** Merges changes into the settings. A new endTime also moves the open run's window end. */
export function updateSettings(state, changes, nowMs) {
  const nextState = { ...state, settings: { ...state.settings, ...changes } };
  if (state.timer === null || nextState.settings.endTime === state.settings.endTime) {
    return advanceTimer(nextState, nowMs);
  }
  const { endMs } = getDayWindow(nextState.settings, state.timer.date);
  return advanceTimer(updateOpenRun(nextState, { windowEndsAt: toIsoString(endMs) }), nowMs);
}
