import { Permission } from '../../constants/notifications';
import { createFakeNotifier } from '../../test/fakes/notifier';

const PERMISSION_KEY = 'notificationPermission';

export function createPreviewNotifier({ fixture, permission }, sessionState, clock) {
  const notifier = createFakeNotifier({ clock, permission: Permission.UNDETERMINED });
  notifier.setPromptResult(permission ?? Permission.GRANTED);

  function setPermission(nextPermission) {
    notifier.setPermission(nextPermission);
    sessionState.setValue(PERMISSION_KEY, nextPermission);
  }

  async function requestPermission() {
    const result = await notifier.requestPermission();
    setPermission(result);
    return result;
  }

  // A fixture is past onboarding, so its prompt has been answered.
  const previousAnswer = fixture ? Permission.GRANTED : sessionState.getValue(PERMISSION_KEY);
  if (previousAnswer !== null) {
    setPermission(permission ?? previousAnswer);
  }

  return { ...notifier, setPermission, requestPermission };
}
