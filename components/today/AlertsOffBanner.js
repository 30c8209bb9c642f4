import { Permission } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { Banner } from '../ui';

export function AlertsOffBanner() {
  const { deviceSettings } = useServices();
  const { requestPermission } = useActions();
  const permission = useAppStore((state) => state.permission);
  const expectsAlerts = useAppStore(({ settings }) => settings.breakAlerts || settings.habitAlerts);

  if (!expectsAlerts || permission === null || permission === Permission.GRANTED) {
    return null;
  }

  const isDenied = permission === Permission.DENIED;
  return (
    <Banner
      icon="bell-off"
      title="Alerts are off"
      message="Breaks will be silent."
      actionLabel={isDenied ? 'Open settings' : 'Turn on'}
      onAction={isDenied ? () => deviceSettings.openSystemSettings() : requestPermission}
    />
  );
}
