import { Redirect, router } from 'expo-router';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { DayProblemBanner } from '../../components/today/DayProblemBanner';
import { DayRecords } from '../../components/today/records/DayRecords';
import { Screen, ScreenHeader } from '../../components/ui';
import { useDayScreen } from '../../hooks/useDayScreen';

export default function DayScreen() {
  const { date, day, title, subtitle } = useDayScreen();

  if (date === null) {
    return <Redirect href="/" />;
  }

  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={router.back} />}>
      <SaveFailedBanner />
      <DayProblemBanner date={date} />
      {day && <DayRecords day={day} />}
    </Screen>
  );
}
