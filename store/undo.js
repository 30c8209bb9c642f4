import { SECOND_MS } from '../constants/time';
import { UndoKind } from '../constants/timer';
import {
  chooseBreakHabit,
  getCurrentShortBreak,
  refreshBreakHabit,
} from '../domain/habits/breakHabit';
import { restoreHabit } from '../domain/habits/habitList';
import { undoSkip } from '../domain/timer/undoSkip';

const UNDO_TIMEOUT_MS = 6 * SECOND_MS;

export function offerUndo(state, undo, nowMs) {
  return { ...state, undo: { ...undo, expiresAtMs: nowMs + UNDO_TIMEOUT_MS } };
}

/** A Skip can only be undone while nothing else has changed the run, so such changes call this. */
export function clearUndo(state) {
  return state.undo === null ? state : { ...state, undo: null };
}

/** An undo also expires if the device clock was set back to before its action. */
export function isUndoExpired({ expiresAtMs }, nowMs) {
  return nowMs >= expiresAtMs || nowMs < expiresAtMs - UNDO_TIMEOUT_MS;
}

function undoArchive(state, { habitId, replacedBreak }) {
  const restoredState = { ...state, habits: restoreHabit(state.habits, habitId) };
  const phase = getCurrentShortBreak(state);
  const isBreakUnchanged = phase !== null && phase === replacedBreak;
  return isBreakUnchanged
    ? chooseBreakHabit(restoredState, habitId)
    : refreshBreakHabit(restoredState);
}

export function applyUndo(state, nowMs) {
  const { undo } = state;
  if (undo === null || isUndoExpired(undo, nowMs)) {
    return clearUndo(state);
  }
  return clearUndo(
    undo.kind === UndoKind.SKIP ? undoSkip(state, undo.snapshot, nowMs) : undoArchive(state, undo),
  );
}
