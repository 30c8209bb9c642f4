import { Haptic } from '../constants/notifications';
import { UndoKind } from '../constants/timer';
import * as commands from '../domain/timer/commands';
import { createSkipSnapshot } from '../domain/timer/undoSkip';
import { toDateKey } from '../utils/dateKeys';
import { applyUndo, clearUndo, offerUndo } from './undo';

export function createTimerActions({ services, commit, history, feedback }) {
  /** Returns whether command applied. */
  function runCommand(command) {
    return commit((state, nowMs) => {
      const nextState = command(state, nowMs);
      return nextState === state ? state : clearUndo(nextState);
    });
  }

  function skipWithUndo(state, nowMs) {
    const nextState = commands.skipPhase(state, nowMs);
    return nextState === state
      ? state
      : offerUndo(nextState, { kind: UndoKind.SKIP, snapshot: createSkipSnapshot(state) }, nowMs);
  }

  function startLoadedDay(state, nowMs) {
    const isLoaded = toDateKey(nowMs) in state.days;
    return isLoaded ? commands.startDay(state, nowMs, services.createId()) : state;
  }

  return {
    async startDay() {
      await history.loadDay(toDateKey(services.clock.getNowMs()));
      if (runCommand(startLoadedDay)) {
        feedback.playHaptic(Haptic.SELECTION);
      }
    },

    startFocus() {
      if (runCommand(commands.startFocus)) {
        feedback.playHaptic(Haptic.SELECTION);
      }
    },

    skipPhase() {
      if (commit(skipWithUndo)) {
        feedback.signalPhaseChange();
      }
    },

    pauseTimer: () => runCommand(commands.pauseTimer),
    resumeTimer: () => runCommand(commands.resumeTimer),
    endDay: () => runCommand(commands.endDay),
    undoLastAction: () => commit(applyUndo),

    /** changes must already be valid; see domain/scheduleSchema.js. */
    updateSettings: (changes) =>
      runCommand((state, nowMs) => commands.updateSettings(state, changes, nowMs)),
  };
}
