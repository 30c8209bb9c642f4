import { WorkingDaysList } from '../../components/settings/WorkingDaysList';
import { leaveScreen } from '../../components/shared/leaveScreen';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { Screen, ScreenHeader } from '../../components/ui';

export default function WorkingDaysRoute() {
  return (
    <Screen header={<ScreenHeader title="Working days" onBack={leaveScreen} />}>
      <SaveFailedBanner />
      <WorkingDaysList />
    </Screen>
  );
}
