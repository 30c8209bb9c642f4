import { RunState } from '../../constants/timer';
import { updateDay } from '../days';
import { hasEnded, isFocus } from './phases';

/**
 * Groups a day's phases into sessions, { id, focus, breakPhase }, in chronological order.
 * breakPhase is null if no break followed; focus is null only if its record was unreadable.
 */
export function listSessions(phases) {
  const sessions = [];
  for (const phase of phases) {
    const lastSession = sessions.at(-1);
    if (isFocus(phase)) {
      sessions.push({ id: phase.id, focus: phase, breakPhase: null });
    } else if (lastSession?.breakPhase === null) {
      lastSession.breakPhase = phase;
    } else {
      sessions.push({ id: phase.id, focus: null, breakPhase: phase });
    }
  }
  return sessions;
}

function getLastPhase({ focus, breakPhase }) {
  return breakPhase ?? focus;
}

export function getSessionEnd(session) {
  return getLastPhase(session).endsAt;
}

/** Only a session whose focus and break have both ended can be corrected. */
export function hasSessionEnded(session) {
  return hasEnded(getLastPhase(session));
}

function findEndedSession(day, sessionId) {
  return listSessions(day.phases).find(
    (session) => session.id === sessionId && hasSessionEnded(session),
  );
}

/** Removes a focus and its break. A finished run without phases is removed with them. */
export function removeSession(state, date, sessionId) {
  const day = state.days[date];
  const session = findEndedSession(day, sessionId);
  if (!session) {
    return state;
  }
  const phases = day.phases.filter(
    (phase) => phase !== session.focus && phase !== session.breakPhase,
  );
  const runs = day.runs.filter(
    (run) => run.state !== RunState.DONE || phases.some((phase) => phase.dayRunId === run.id),
  );
  return updateDay(state, date, { runs, phases });
}

/** Ends the session's run with that session, and removes every later phase and run of date. */
export function stopAfterSession(state, date, sessionId) {
  const day = state.days[date];
  const session = findEndedSession(day, sessionId);
  if (!session) {
    return state;
  }
  const lastPhase = getLastPhase(session);
  const runIndex = day.runs.findIndex((run) => run.id === lastPhase.dayRunId);
  const stoppedState = updateDay(state, date, {
    runs: day.runs
      .slice(0, runIndex + 1)
      .map((run, index) =>
        index === runIndex ? { ...run, state: RunState.DONE, endedAt: lastPhase.endsAt } : run,
      ),
    phases: day.phases.slice(0, day.phases.indexOf(lastPhase) + 1),
  });
  return state.timer?.date === date ? { ...stoppedState, timer: null } : stoppedState;
}
