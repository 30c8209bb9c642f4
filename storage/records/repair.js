import { DAY_MS } from '../../constants/time';
import { PhaseOutcome, RunState, SESSIONS_PER_CYCLE } from '../../constants/timer';
import { getPhaseIndex, hasEnded, isFocus } from '../../domain/timer/phases';
import { toIsoString } from '../../utils/dateKeys';

// Restores the invariants between runs, phases and the timer after a record was lost.
// A repair never adds focus time that the records do not prove.

/** A window that ends later than this after the current phase cannot be that phase's window. */
const MAX_REMAINING_WINDOW_MS = 3 * DAY_MS;

export function isRunOpen(run) {
  return run.state !== RunState.DONE;
}

function getRunPhases(day, runId) {
  return day.phases.filter((phase) => phase.dayRunId === runId);
}

/** Returns the instant at which phase has no active time. */
function getUnstartedInstant(phase) {
  const timeMs = Date.parse(phase.startedAt) + phase.pausedMs;
  return toIsoString(Math.min(timeMs, Date.parse(phase.endsAt)));
}

function rebuildRun(day, runId) {
  const phases = getRunPhases(day, runId);
  const lastPhase = phases.at(-1);
  return {
    id: runId,
    date: day.date,
    startedAt: phases[0].startedAt,
    endedAt: hasEnded(lastPhase) ? lastPhase.endsAt : null,
    state: hasEnded(lastPhase) ? RunState.DONE : RunState.RUNNING,
    windowEndsAt: lastPhase.endsAt,
  };
}

/** Returns day with a run for every phase, or day itself if none is missing. */
export function rebuildMissingRuns(day) {
  const missingIds = new Set(day.phases.map((phase) => phase.dayRunId));
  day.runs.forEach((run) => missingIds.delete(run.id));
  if (missingIds.size === 0) {
    return day;
  }
  const runs = [...day.runs, ...[...missingIds].map((runId) => rebuildRun(day, runId))];
  runs.sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  return { ...day, runs };
}

/** Ends every open run and phase of day except those of timer. Returns day itself if none is. */
export function closeAbandonedRecords(day, timer) {
  const activeTimer = timer?.date === day.date ? timer : null;
  const isAbandonedRun = (run) => isRunOpen(run) && run.id !== activeTimer?.dayRunId;
  const isAbandonedPhase = (phase) => !hasEnded(phase) && phase.id !== activeTimer?.phaseId;
  if (!day.runs.some(isAbandonedRun) && !day.phases.some(isAbandonedPhase)) {
    return day;
  }
  const phases = day.phases.map((phase) =>
    isAbandonedPhase(phase)
      ? { ...phase, endsAt: getUnstartedInstant(phase), outcome: PhaseOutcome.CUT }
      : phase,
  );
  const runs = day.runs.map((run) => {
    const endedAt = getRunPhases({ phases }, run.id).at(-1)?.endsAt ?? run.startedAt;
    return isAbandonedRun(run) ? { ...run, endedAt, state: RunState.DONE } : run;
  });
  return { ...day, runs, phases };
}

/** Returns whether the timer's rules can continue run, whose phases are given, from timer. */
function isTimerConsistent(timer, run, phases) {
  const lastPhase = phases.at(-1);
  const isWaiting = timer.waitingSince !== null;
  // A correction may have removed the break after which a focus waits.
  const isPhaseConsistent = isWaiting
    ? !timer.paused &&
      phases.every(
        (phase) => hasEnded(phase) && getPhaseIndex(phase.id) <= getPhaseIndex(timer.phaseId),
      )
    : lastPhase?.id === timer.phaseId && !hasEnded(lastPhase);
  return (
    isPhaseConsistent &&
    timer.date === run.date &&
    timer.dayRunId === run.id &&
    timer.paused === (run.state === RunState.PAUSED) &&
    timer.paused === (timer.pausedAt !== null) &&
    Number.isInteger(getPhaseIndex(timer.phaseId)) &&
    Date.parse(run.windowEndsAt) - Date.parse(timer.waitingSince ?? lastPhase.endsAt) <
      MAX_REMAINING_WINDOW_MS
  );
}

function deriveTimer(run, phases) {
  const lastPhase = phases.at(-1);
  if (lastPhase === undefined) {
    return null;
  }
  const paused = run.state === RunState.PAUSED;
  const sessionCount = phases.filter(
    (phase) => isFocus(phase) && phase.outcome === PhaseOutcome.COMPLETED,
  ).length;
  return {
    date: run.date,
    dayRunId: run.id,
    phaseId: lastPhase.id,
    focusCount: sessionCount % SESSIONS_PER_CYCLE,
    paused,
    pausedAt: paused ? getUnstartedInstant(lastPhase) : null,
    waitingSince: hasEnded(lastPhase) ? lastPhase.endsAt : null,
  };
}

/**
 * Returns storedTimer if it matches an open run of days (an array in date order), a timer derived
 * from the latest open run if it does not, or null if no run can continue.
 */
export function reconcileTimer(storedTimer, days) {
  const openRuns = days.flatMap((day) =>
    day.runs.filter(isRunOpen).map((run) => ({ run, phases: getRunPhases(day, run.id) })),
  );
  const derivedTimers = openRuns.map(({ run, phases }) => deriveTimer(run, phases));
  const isUsable = (timer) =>
    timer !== null && openRuns.some(({ run, phases }) => isTimerConsistent(timer, run, phases));
  return [...derivedTimers, storedTimer].findLast(isUsable) ?? null;
}
