import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance as NativeAppearance, Linking, Platform } from 'react-native';

import { Appearance } from '../constants/settings';
import { runBestEffort } from './runBestEffort';

const MONDAY_INDEX = 1;
const KEEP_AWAKE_TAG = 'interlude-timer';

const COLOR_SCHEMES = {
  [Appearance.SYSTEM]: 'unspecified',
  [Appearance.LIGHT]: 'light',
  [Appearance.DARK]: 'dark',
};

function getPreferences() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1; the app numbers it as 0.
    firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY_INDEX,
  };
}

function setKeepAwake(isEnabled) {
  return runBestEffort('setKeepAwake', () =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  );
}

export function createDeviceSettings() {
  return {
    // An iOS notification has no vibration field; the system settings decide.
    hasVibrationControl: Platform.OS === 'android',
    getPreferences,
    getAppVersion: () => Constants.expoConfig.version,
    openSystemSettings: () => runBestEffort('openSystemSettings', () => Linking.openSettings()),
    setKeepAwake,
    setAppearance: (appearance) => NativeAppearance.setColorScheme(COLOR_SCHEMES[appearance]),
    setRootBackground: (color) =>
      runBestEffort('setRootBackground', () => setBackgroundColorAsync(color)),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  };
}
