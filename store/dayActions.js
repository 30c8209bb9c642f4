import { Haptic } from '../constants/notifications';
import { HabitResult } from '../constants/timer';
import * as breakHabit from '../domain/habits/breakHabit';
import * as manualCompletions from '../domain/habits/manualCompletions';
import { rewindHabitUses } from '../domain/habits/rotation';
import * as sessions from '../domain/timer/sessions';
import { clearUndo } from './undo';

/**
 * Actions on the records of one date. Each loads that date first and resolves to whether it changed
 * anything; state.dayProblems[date] says why a date could not be loaded.
 * A breakReference is { date, phaseId, habitId } and a completion is { habitId, date }.
 */
export function createDayActions({ commit, history, feedback }) {
  async function commitToDay(date, transform) {
    await history.loadDay(date);
    return commit((state, nowMs) => (date in state.days ? transform(state, nowMs) : state));
  }

  async function commitCompletion(date, transform) {
    const hasChanged = await commitToDay(date, transform);
    if (hasChanged) {
      feedback.playHaptic(Haptic.SUCCESS);
    }
    return hasChanged;
  }

  async function correctDay(date, correct) {
    if (!(await history.loadDay(date))) {
      return false;
    }
    const earlierUses = await history.findEarlierUses(date);
    return commitToDay(date, (state) => {
      const correctedState = correct(state);
      if (correctedState === state) {
        return state;
      }
      const habits = rewindHabitUses(state.habits, {
        day: state.days[date],
        correctedDay: correctedState.days[date],
        earlierUses,
      });
      return clearUndo({ ...correctedState, habits });
    });
  }

  return {
    chooseBreakHabit: (habitId) => commit((state) => breakHabit.chooseBreakHabit(state, habitId)),

    dismissBreakPrompt: (breakReference, prompt) =>
      commitToDay(breakReference.date, (state) =>
        breakHabit.dismissBreakPrompt(state, breakReference, prompt),
      ),

    answerBreak(breakReference, habitResult) {
      const commitAnswer = habitResult === HabitResult.DONE ? commitCompletion : commitToDay;
      return commitAnswer(breakReference.date, (state) =>
        breakHabit.answerBreak(state, breakReference, habitResult),
      );
    },

    addManualCompletion: (completion) =>
      commitCompletion(completion.date, (state, nowMs) =>
        manualCompletions.addManualCompletion(state, completion, nowMs),
      ),

    completeHabitOnce: (completion) =>
      commitCompletion(completion.date, (state, nowMs) =>
        manualCompletions.completeHabitOnce(state, completion, nowMs),
      ),

    removeManualCompletion: (completion) =>
      commitToDay(completion.date, (state) =>
        manualCompletions.removeManualCompletion(state, completion),
      ),

    removeSession: (date, sessionId) =>
      correctDay(date, (state) => sessions.removeSession(state, date, sessionId)),

    stopAfterSession: (date, sessionId) =>
      correctDay(date, (state) => sessions.stopAfterSession(state, date, sessionId)),
  };
}
