import { updateDay, updateRecord } from '../days';
import { refreshBreakHabit } from '../habits/breakHabit';
import { advanceTimer } from './advanceTimer';
import { getCurrentPhase, getOpenRun } from './openRun';

/** Captures what skipPhase is about to change in state. */
export function createSkipSnapshot(state) {
  const phase = getCurrentPhase(state);
  const habit = state.habits.find(({ id }) => id === phase.habitId);
  return {
    timer: state.timer,
    run: getOpenRun(state),
    phase,
    habitLastUsedAt: habit?.lastUsedAt ?? null,
  };
}

/** Reopens the skipped phase and removes the phase that followed. An answer given since stays. */
export function undoSkip(state, { timer, run, phase, habitLastUsedAt }, nowMs) {
  const day = state.days[timer.date];
  const phaseIndex = day.phases.findIndex(({ id }) => id === phase.id);
  const reopenedPhase = { ...phase, habitResult: day.phases[phaseIndex].habitResult };
  const restoredState = updateDay(state, timer.date, {
    runs: updateRecord(day.runs, run.id, run),
    phases: [...day.phases.slice(0, phaseIndex), reopenedPhase],
  });
  const habits = updateRecord(state.habits, phase.habitId, { lastUsedAt: habitLastUsedAt });
  return advanceTimer(refreshBreakHabit({ ...restoredState, timer, habits }), nowMs);
}
