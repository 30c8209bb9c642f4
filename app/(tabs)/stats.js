import { Screen, ScreenHeader } from '../../components/ui';

export default function StatsRoute() {
  return <Screen header={<ScreenHeader title="Stats" />} />;
}
