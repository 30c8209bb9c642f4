import { Permission } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { PermissionBanner } from '../shared/PermissionBanner';
import { ListGroup, ListRow, Section } from '../ui';
import { SettingSwitch } from './SettingSwitch';
import { TestAlertRow } from './TestAlertRow';

export function AlertsSection() {
  const { deviceSettings } = useServices();
  const isGranted = useAppStore((state) => state.permission === Permission.GRANTED);

  return (
    <Section title="Alerts">
      <PermissionBanner />
      <ListGroup>
        <SettingSwitch
          field="breakAlerts"
          icon="bell"
          title="Break alerts"
          subtitle="When a break starts and ends"
        />
        <SettingSwitch field="soundOn" icon="volume" title="Sound" />
        <SettingSwitch
          field="vibrateOn"
          icon="vibrate"
          title="Vibration"
          subtitle={
            deviceSettings.hasVibrationControl
              ? undefined
              : 'In the app only. iOS settings decide whether notifications vibrate.'
          }
        />
        {isGranted && (
          <ListRow
            icon="circle-check"
            title="Notifications"
            value="Allowed"
            accessibilityHint="Opens your phone’s settings"
            onPress={() => deviceSettings.openSystemSettings()}
          />
        )}
        {isGranted && <TestAlertRow />}
      </ListGroup>
    </Section>
  );
}
