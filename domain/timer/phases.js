import { MINUTE_MS } from '../../constants/time';
import { PhaseKind } from '../../constants/timer';

function clampToPlannedDuration(phase, durationMs) {
  return Math.min(Math.max(durationMs, 0), getPlannedMs(phase));
}

export function createPhaseId(dayRunId, phaseIndex) {
  return `${dayRunId}:${phaseIndex}`;
}

export function getPhaseIndex(phaseId) {
  return Number(phaseId.slice(phaseId.lastIndexOf(':') + 1));
}

export function hasEnded(phase) {
  return phase.outcome !== null;
}

export function isFocus(phase) {
  return phase.kind === PhaseKind.FOCUS;
}

export function isShortBreak(phase) {
  return phase.kind === PhaseKind.SHORT_BREAK;
}

export function getPlannedMs(phase) {
  return phase.plannedMinutes * MINUTE_MS;
}

/** Returns the unpaused duration of an ended phase. */
export function getActiveMs(phase) {
  const elapsedMs = Date.parse(phase.endsAt) - Date.parse(phase.startedAt);
  return clampToPlannedDuration(phase, elapsedMs - phase.pausedMs);
}

export function getRemainingMs(phase, pausedAt, nowMs) {
  const referenceMs = pausedAt === null ? nowMs : Date.parse(pausedAt);
  return clampToPlannedDuration(phase, Date.parse(phase.endsAt) - referenceMs);
}
