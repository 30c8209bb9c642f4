import { UndoKind } from '../constants/timer';
import { updateRecord } from '../domain/days';
import { getCurrentShortBreak, refreshBreakHabit } from '../domain/habits/breakHabit';
import * as habitList from '../domain/habits/habitList';
import { offerUndo } from './undo';

function replaceHabits(state, habits) {
  return habits === state.habits ? state : refreshBreakHabit({ ...state, habits });
}

function archiveWithUndo(state, habitId, nowMs) {
  const nextState = replaceHabits(state, habitList.archiveHabit(state.habits, habitId));
  const wasAttached = getCurrentShortBreak(state)?.habitId === habitId;
  const replacedBreak = wasAttached ? getCurrentShortBreak(nextState) : null;
  return offerUndo(nextState, { kind: UndoKind.ARCHIVE, habitId, replacedBreak }, nowMs);
}

export function createHabitActions({ services, commit }) {
  function commitHabits(transform) {
    return commit((state, nowMs) => replaceHabits(state, transform(state.habits, nowMs)));
  }

  return {
    /** Returns false if the limit of active habits is reached. */
    addHabit: (fields) =>
      commitHabits((habits, nowMs) =>
        habitList.addHabit(habits, services.createId(), fields, nowMs),
      ),

    /** Returns false if the limit of active habits is reached. */
    restoreHabit: (habitId) => commitHabits((habits) => habitList.restoreHabit(habits, habitId)),

    updateHabit: (habitId, fields) =>
      commitHabits((habits) => updateRecord(habits, habitId, fields)),
    archiveHabit: (habitId) => commit((state, nowMs) => archiveWithUndo(state, habitId, nowMs)),
    deleteHabit: (habitId) => commitHabits((habits) => habitList.deleteHabit(habits, habitId)),
    reorderHabits: (orderedIds) =>
      commitHabits((habits) => habitList.reorderHabits(habits, orderedIds)),
  };
}
