import { MINUTE_MS } from '../../constants/time';
import {
  HabitResult,
  PhaseKind,
  PhaseOutcome,
  RunState,
  SESSIONS_PER_CYCLE,
} from '../../constants/timer';
import { toIsoString } from '../../utils/dateKeys';
import { updateDay } from '../days';
import { getNextHabit, recordHabitUse } from '../habits/rotation';
import { getLatestFocusStartMs } from './dayWindow';
import {
  getCurrentPhase,
  getWindowEndMs,
  updateCurrentPhase,
  updateOpenRun,
  updateTimer,
} from './openRun';
import { createPhaseId, getPhaseIndex, isFocus } from './phases';

const LENGTH_SETTING_BY_KIND = {
  [PhaseKind.FOCUS]: 'focusMinutes',
  [PhaseKind.SHORT_BREAK]: 'shortBreakMinutes',
  [PhaseKind.LONG_BREAK]: 'longBreakMinutes',
};

export function startPhase(state, kind, startMs) {
  const { date, dayRunId, phaseId } = state.timer;
  const plannedMinutes = state.settings[LENGTH_SETTING_BY_KIND[kind]];
  const habit = kind === PhaseKind.SHORT_BREAK ? getNextHabit(state.habits) : null;
  const phase = {
    id: createPhaseId(dayRunId, phaseId === null ? 0 : getPhaseIndex(phaseId) + 1),
    dayRunId,
    kind,
    plannedMinutes,
    startedAt: toIsoString(startMs),
    endsAt: toIsoString(startMs + plannedMinutes * MINUTE_MS),
    pausedMs: 0,
    outcome: null,
    habitId: habit?.id ?? null,
    habitResult: HabitResult.NONE,
  };
  const stateWithPhase = updateDay(state, date, { phases: [...state.days[date].phases, phase] });
  return updateTimer(stateWithPhase, { phaseId: phase.id, waitingSince: null });
}

/** Adds the open pause, if any, to pausedMs and shifts endsAt by the same duration. */
export function closePause(state, nowMs) {
  if (!state.timer.paused) {
    return state;
  }
  const phase = getCurrentPhase(state);
  const pauseMs = Math.max(0, nowMs - Date.parse(state.timer.pausedAt));
  const shiftedState = updateCurrentPhase(state, {
    endsAt: toIsoString(Date.parse(phase.endsAt) + pauseMs),
    pausedMs: phase.pausedMs + pauseMs,
  });
  const runningState = updateOpenRun(shiftedState, { state: RunState.RUNNING });
  return updateTimer(runningState, { paused: false, pausedAt: null });
}

/** Sets the current phase's outcome and actual end, and records the use of its habit. */
function endPhase(state, outcome, nowMs) {
  const { startedAt, habitId } = getCurrentPhase(state);
  // nowMs precedes startedAt if the device clock was set back.
  const endsAt = toIsoString(Math.max(nowMs, Date.parse(startedAt)));
  const endedState = updateCurrentPhase(closePause(state, nowMs), { outcome, endsAt });
  return habitId === null
    ? endedState
    : { ...endedState, habits: recordHabitUse(state.habits, habitId, endsAt) };
}

export function closeRun(state, endMs) {
  const closedState = updateOpenRun(state, { state: RunState.DONE, endedAt: toIsoString(endMs) });
  return { ...closedState, timer: null };
}

function continueAfterFocus(state, outcome, endMs) {
  if (endMs >= getWindowEndMs(state)) {
    return closeRun(state, endMs);
  }
  const focusCount = state.timer.focusCount + (outcome === PhaseOutcome.COMPLETED ? 1 : 0);
  return focusCount === SESSIONS_PER_CYCLE
    ? startPhase(updateTimer(state, { focusCount: 0 }), PhaseKind.LONG_BREAK, endMs)
    : startPhase(updateTimer(state, { focusCount }), PhaseKind.SHORT_BREAK, endMs);
}

function continueAfterBreak(state, endMs) {
  if (endMs > getLatestFocusStartMs(state.settings, getWindowEndMs(state))) {
    return closeRun(state, endMs);
  }
  return state.settings.autoStartFocus
    ? startPhase(state, PhaseKind.FOCUS, endMs)
    : updateTimer(state, { waitingSince: toIsoString(endMs) });
}

/** Ends the current phase with outcome, then starts what follows it or closes the run. */
export function finishPhase(state, outcome, nowMs) {
  const endedState = endPhase(state, outcome, nowMs);
  const endedPhase = getCurrentPhase(endedState);
  const endMs = Date.parse(endedPhase.endsAt);
  if (outcome === PhaseOutcome.CUT) {
    return closeRun(endedState, endMs);
  }
  return isFocus(endedPhase)
    ? continueAfterFocus(endedState, outcome, endMs)
    : continueAfterBreak(endedState, endMs);
}
