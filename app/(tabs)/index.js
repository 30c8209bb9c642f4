import { Screen, ScreenHeader } from '../../components/ui';

export default function TodayRoute() {
  return <Screen header={<ScreenHeader title="Today" />} />;
}
