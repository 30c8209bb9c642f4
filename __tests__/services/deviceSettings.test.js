import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance as NativeAppearance, Linking, Platform } from 'react-native';

import { Appearance } from '../../constants/settings';
import { createDeviceSettings } from '../../services/deviceSettings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const deviceSettings = createDeviceSettings();

beforeEach(() => jest.clearAllMocks());

test('preferences follow the calendar, with Sunday as index 0', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

  expect(deviceSettings.getPreferences()).toEqual({ uses24HourClock: false, firstWeekday: 0 });
});

test('null calendar fields default to a 24-hour clock and Monday', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

  expect(deviceSettings.getPreferences()).toEqual({ uses24HourClock: true, firstWeekday: 1 });
});

test('only Android has vibration control', () => {
  expect(deviceSettings.hasVibrationControl).toBe(Platform.select({ ios: false, android: true }));
});

test('the version comes from the app config', () => {
  expect(deviceSettings.getAppVersion()).toBe('2.3.4');
});

test('keep-awake is released with the tag that acquired it', async () => {
  await deviceSettings.setKeepAwake(true);
  await deviceSettings.setKeepAwake(false);

  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake.mock.calls).toEqual([[tag]]);
});

test('a keep-awake error is logged and does not reject', async () => {
  const error = new Error('The current activity is no longer available');
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  deactivateKeepAwake.mockRejectedValueOnce(error);

  await deviceSettings.setKeepAwake(false);

  expect(warn).toHaveBeenCalledWith('setKeepAwake failed.', error);
});

test.each([
  [Appearance.SYSTEM, 'unspecified'],
  [Appearance.LIGHT, 'light'],
  [Appearance.DARK, 'dark'],
])('appearance %s sets color scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(NativeAppearance, 'setColorScheme');

  deviceSettings.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});

test('setRootBackground sets the root view color', async () => {
  await deviceSettings.setRootBackground('#0E0E10');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0E0E10');
});

test("openSystemSettings opens the app's settings page", async () => {
  await deviceSettings.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('announce passes the text to the screen reader', () => {
  deviceSettings.announce('Short break');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Short break');
});
