import { Permission } from '../../constants/notifications';
import { createFakeDeviceSettings } from '../../test/fakes/deviceSettings';
import { openDialog, usePreviewStore } from '../previewStore';
import { changePermission } from './appLifecycle';

export function createPreviewDeviceSettings({ uses24HourClock }, services) {
  const deviceSettings = createFakeDeviceSettings({ uses24HourClock });

  async function openSystemSettings() {
    await deviceSettings.openSystemSettings();
    const isAllowed = await openDialog('confirmation', {
      title: 'System settings',
      message: 'A phone opens its notification settings for Interlude here.',
      confirmLabel: 'Allow alerts',
    });
    if (isAllowed) {
      changePermission(services, Permission.GRANTED);
    }
  }

  function setAppearance(appearance) {
    deviceSettings.setAppearance(appearance);
    usePreviewStore.setState({ appearance });
  }

  return { ...deviceSettings, openSystemSettings, setAppearance };
}
