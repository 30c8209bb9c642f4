import * as Notifications from 'expo-notifications';

import { Permission } from '../../constants/notifications';

const PERMISSION_REQUEST = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };

function toPermission({ status, granted, canAskAgain }) {
  // Android 13+ can report granted while notifications are disabled; status covers both.
  if (status === Notifications.PermissionStatus.GRANTED) return Permission.GRANTED;
  // Android 13+ reports the status "denied" before any prompt.
  return canAskAgain && !granted ? Permission.UNDETERMINED : Permission.DENIED;
}

export function createPermissionClient() {
  // After one refusal Android reports the same values as before any prompt.
  let wasPromptShown = false;

  function resolvePermission(response) {
    const permission = toPermission(response);
    return wasPromptShown && permission !== Permission.GRANTED ? Permission.DENIED : permission;
  }

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const response = await Notifications.requestPermissionsAsync(PERMISSION_REQUEST);
      wasPromptShown = true;
      return resolvePermission(response);
    },
  };
}
