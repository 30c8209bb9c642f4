import { Screen, ScreenHeader } from '../../components/ui';

export default function SettingsRoute() {
  return <Screen header={<ScreenHeader title="Settings" />} />;
}
