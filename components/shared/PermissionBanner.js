import { Permission } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { Banner } from '../ui';

/** Offers the system prompt while it can still appear, and the system settings once it cannot. */
export function PermissionBanner({ message = 'Breaks will be silent.' }) {
  const { deviceSettings } = useServices();
  const { requestPermission } = useActions();
  const permission = useAppStore((state) => state.permission);

  if (permission === null || permission === Permission.GRANTED) {
    return null;
  }

  const canPrompt = permission === Permission.UNDETERMINED;
  return (
    <Banner
      icon="bell-off"
      title="Alerts are off"
      message={message}
      actionLabel={canPrompt ? 'Turn on' : 'Open settings'}
      onAction={canPrompt ? requestPermission : () => deviceSettings.openSystemSettings()}
    />
  );
}
