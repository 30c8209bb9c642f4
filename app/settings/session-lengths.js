import { SessionLengthsForm } from '../../components/settings/SessionLengthsForm';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { Screen, ScreenHeader } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';

export default function SessionLengthsRoute() {
  const goBack = useGoBack('/settings');

  return (
    <Screen header={<ScreenHeader title="Session lengths" onBack={goBack} />}>
      <SaveFailedBanner />
      <SessionLengthsForm />
    </Screen>
  );
}
