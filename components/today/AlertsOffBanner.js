import { useAppStore } from '../../context/StoreContext';
import { PermissionBanner } from '../shared/PermissionBanner';

/** A missing permission is not reported to a user who has turned every alert off. */
export function AlertsOffBanner() {
  const expectsAlerts = useAppStore(
    ({ settings }) => settings.breakAlerts || settings.habitAlerts || settings.dayStartReminder,
  );

  return expectsAlerts && <PermissionBanner />;
}
