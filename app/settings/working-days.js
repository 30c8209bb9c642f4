import { WorkingDaysList } from '../../components/settings/WorkingDaysList';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { Screen, ScreenHeader } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';

export default function WorkingDaysRoute() {
  const goBack = useGoBack('/settings');

  return (
    <Screen header={<ScreenHeader title="Working days" onBack={goBack} />}>
      <SaveFailedBanner />
      <WorkingDaysList />
    </Screen>
  );
}
