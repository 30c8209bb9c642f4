import { BreakPrompt, HabitResult } from '../../constants/timer';
import { updatePhase } from '../days';
import { getCurrentPhase, updateCurrentPhase } from '../timer/openRun';
import { hasEnded, isShortBreak } from '../timer/phases';
import { getNextHabit } from './rotation';

function isActiveHabit(habits, habitId) {
  return habits.some((habit) => habit.id === habitId && !habit.archived);
}

export function getCurrentShortBreak(state) {
  const phase = getCurrentPhase(state);
  return phase !== null && isShortBreak(phase) ? phase : null;
}

/** Attaches the next habit in rotation to a current, unanswered break that has no active habit. */
export function refreshBreakHabit(state) {
  const phase = getCurrentShortBreak(state);
  if (phase?.habitResult !== HabitResult.NONE || isActiveHabit(state.habits, phase.habitId)) {
    return state;
  }
  return updateCurrentPhase(state, { habitId: getNextHabit(state.habits)?.id ?? null });
}

/** Replaces the habit of the current short break. An answer never carries over to another habit. */
export function chooseBreakHabit(state, habitId) {
  const phase = getCurrentShortBreak(state);
  if (phase === null || phase.habitId === habitId || !isActiveHabit(state.habits, habitId)) {
    return state;
  }
  return updateCurrentPhase(state, { habitId, habitResult: HabitResult.NONE });
}

export function createBreakReference(date, phase) {
  return { date, phaseId: phase.id, habitId: phase.habitId };
}

/** Stores habitResult on the break phaseId of date, provided that habitId is still its habit. */
export function answerBreak(state, { date, phaseId, habitId }, habitResult) {
  const phase = state.days[date].phases.find(({ id }) => id === phaseId);
  if (habitId === null || phase?.habitId !== habitId || phase.habitResult === habitResult) {
    return state;
  }
  return refreshBreakHabit(updatePhase(state, date, phaseId, { habitResult }));
}

/** Returns the prompt that is due for phase, a short break, or null. */
function getDuePrompt(phase, habits) {
  if (phase.habitResult !== HabitResult.NONE) {
    return null;
  }
  if (!hasEnded(phase)) {
    return BreakPrompt.CHOOSE;
  }
  return habits.some((habit) => habit.id === phase.habitId) ? BreakPrompt.ANSWER : null;
}

/** Returns { prompt, phase } if the latest short break of day has an undismissed prompt, or null. */
export function getBreakPrompt(day, habits) {
  const phase = day.phases.findLast(isShortBreak);
  const prompt = phase ? getDuePrompt(phase, habits) : null;
  return prompt === null || prompt === phase.dismissedPrompt ? null : { prompt, phase };
}

export function dismissBreakPrompt(state, { date, phaseId }, prompt) {
  return updatePhase(state, date, phaseId, { dismissedPrompt: prompt });
}
