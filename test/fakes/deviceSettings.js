export function createFakeDeviceSettings({
  uses24HourClock = true,
  firstWeekday = 1,
  hasVibrationControl = true,
  appVersion = '1.0.0',
} = {}) {
  const announcements = [];
  let preferences = { uses24HourClock, firstWeekday };
  let systemSettingsOpenCount = 0;
  let isKeepAwakeEnabled = false;
  let appearance = null;
  let rootBackground = null;

  return {
    hasVibrationControl,
    getPreferences: () => preferences,
    getAppVersion: () => appVersion,
    async openSystemSettings() {
      systemSettingsOpenCount += 1;
    },
    async setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
    },
    setAppearance(nextAppearance) {
      appearance = nextAppearance;
    },
    async setRootBackground(color) {
      rootBackground = color;
    },
    announce(text) {
      announcements.push(text);
    },

    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
    },
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
    getAppearance: () => appearance,
    getRootBackground: () => rootBackground,
    getAnnouncements: () => [...announcements],
  };
}
