import { Screen, ScreenHeader } from '../../components/ui';

export default function HabitsRoute() {
  return <Screen header={<ScreenHeader title="Habits" />} />;
}
