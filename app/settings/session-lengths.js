import { SessionLengthsForm } from '../../components/settings/SessionLengthsForm';
import { leaveScreen } from '../../components/shared/leaveScreen';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { Screen, ScreenHeader } from '../../components/ui';

export default function SessionLengthsRoute() {
  return (
    <Screen header={<ScreenHeader title="Session lengths" onBack={leaveScreen} />}>
      <SaveFailedBanner />
      <SessionLengthsForm />
    </Screen>
  );
}
