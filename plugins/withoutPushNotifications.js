const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** Declared by Firebase Messaging and Install Referrer, which expo-notifications links. */
const ANDROID_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * Every notification is local. List this plugin before expo-notifications, which adds the
 * entitlement: mods run in reverse order of registration.
 */
module.exports = function withoutPushNotifications(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(
    withoutPushEntitlement(config),
    ANDROID_PERMISSIONS,
  );
};
