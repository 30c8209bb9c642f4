import { Screen, ScreenHeader } from '../components/ui';

export default function OnboardingRoute() {
  return <Screen header={<ScreenHeader title="Interlude" />} />;
}
