import { Haptic } from '../constants/notifications';
import { getAlertKind } from '../domain/timer/alerts';

/** Plays chimes and haptics as far as the settings allow. */
export function createFeedback({ store, services: { soundAndHaptics } }) {
  function playHaptic(haptic) {
    if (store.getState().settings.vibrateOn) {
      soundAndHaptics.playHaptic(haptic);
    }
  }

  function signalPhaseChange() {
    const state = store.getState();
    if (state.settings.soundOn) {
      soundAndHaptics.playChime(getAlertKind(state));
    }
    playHaptic(Haptic.PHASE_CHANGE);
  }

  return { playHaptic, signalPhaseChange };
}
