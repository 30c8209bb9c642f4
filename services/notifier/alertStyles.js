import { AndroidImportance } from 'expo-notifications';

import { AlertKind } from '../../constants/notifications';

const VIBRATION_PATTERN_MS = [0, 250, 150, 250];

/** soundFile names a file in app.json's "sounds"; without it the system sound plays. */
const ALERT_STYLES = {
  [AlertKind.BREAK]: {
    channelName: 'Time for a break',
    soundFile: 'break_chime.wav',
    interruptionLevel: 'timeSensitive',
  },
  [AlertKind.FOCUS]: {
    channelName: 'Time to focus',
    soundFile: 'focus_chime.wav',
    interruptionLevel: 'timeSensitive',
  },
  [AlertKind.REMINDER]: { channelName: 'Reminders', interruptionLevel: 'active' },
};

function getChannelVariant({ sound, vibration }) {
  if (sound && vibration) return { idSuffix: 'sound-vibration', nameSuffix: '' };
  if (sound) return { idSuffix: 'sound', nameSuffix: ' (sound only)' };
  if (vibration) return { idSuffix: 'vibration', nameSuffix: ' (vibration only)' };
  return { idSuffix: 'silent', nameSuffix: ' (silent)' };
}

/** In a channel, null is silent and an omitted sound is the system sound. */
function getChannelSoundField({ kind, sound }) {
  if (!sound) return { sound: null };
  const { soundFile } = ALERT_STYLES[kind];
  return soundFile ? { sound: soundFile } : {};
}

/**
 * Android fixes a channel's sound and vibration at creation, so each combination has its own
 * channel. A change to a chime's file name or to the vibration pattern needs new ids.
 */
export function buildChannel({ kind, sound, vibration }) {
  const { idSuffix, nameSuffix } = getChannelVariant({ sound, vibration });
  return {
    id: `${kind}-${idSuffix}`,
    configuration: {
      name: `${ALERT_STYLES[kind].channelName}${nameSuffix}`,
      importance: AndroidImportance.HIGH,
      showBadge: false,
      enableVibrate: vibration,
      ...(vibration && { vibrationPattern: VIBRATION_PATTERN_MS }),
      ...getChannelSoundField({ kind, sound }),
    },
  };
}

/** Returns the content fields that decide how a notification sounds, vibrates and interrupts. */
export function buildAlertFields({ kind, sound, vibration }) {
  const { soundFile, interruptionLevel } = ALERT_STYLES[kind];
  return {
    interruptionLevel,
    sound: sound ? (soundFile ?? true) : false,
    // With sound false and no pattern, Android silences the notification whatever its channel.
    ...(vibration && { vibrate: VIBRATION_PATTERN_MS }),
  };
}
