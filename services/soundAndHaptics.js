import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { AlertKind, Haptic } from '../constants/notifications';
import { runBestEffort } from './runBestEffort';

const CHIME_SOURCES = {
  [AlertKind.BREAK]: require('../assets/sounds/break_chime.wav'),
  [AlertKind.FOCUS]: require('../assets/sounds/focus_chime.wav'),
};

// The default mode takes audio focus, which pauses the user's music.
const AUDIO_MODE = { interruptionMode: 'mixWithOthers', playsInSilentMode: false };

const HAPTIC_EFFECTS = {
  [Haptic.PHASE_CHANGE]: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  [Haptic.SUCCESS]: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  [Haptic.SELECTION]: () => Haptics.selectionAsync(),
};

export function createSoundAndHaptics() {
  // Created on first use, to keep audio setup out of launch, and kept for the life of the process.
  const playersByKind = new Map();

  async function playChime(kind) {
    await setAudioModeAsync(AUDIO_MODE);
    if (playersByKind.has(kind)) {
      // A player stays at the end of its source after playback.
      await playersByKind.get(kind).seekTo(0);
    } else {
      playersByKind.set(kind, createAudioPlayer(CHIME_SOURCES[kind]));
    }
    playersByKind.get(kind).play();
  }

  return {
    playChime: (kind) => runBestEffort('playChime', () => playChime(kind)),
    playHaptic: (haptic) => runBestEffort('playHaptic', HAPTIC_EFFECTS[haptic]),
  };
}
