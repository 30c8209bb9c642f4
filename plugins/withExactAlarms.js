const { withAndroidManifest } = require('expo/config-plugins');

// Android 13+ grants USE_EXACT_ALARM at installation; Android 12 has only SCHEDULE_EXACT_ALARM.
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

function isExactAlarmPermission(element) {
  return EXACT_ALARM_PERMISSIONS.some(
    (attributes) => attributes['android:name'] === element.$['android:name'],
  );
}

/** Without these permissions expo-notifications sets inexact alarms, up to an hour late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((element) => !isExactAlarmPermission(element)),
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
};
