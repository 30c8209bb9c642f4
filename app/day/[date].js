import { Redirect } from 'expo-router';
import { SaveFailedBanner } from '../../components/shared/SaveFailedBanner';
import { DayProblemBanner } from '../../components/today/DayProblemBanner';
import { DayRecords } from '../../components/today/records/DayRecords';
import { Screen, ScreenHeader } from '../../components/ui';
import { useDayScreen } from '../../hooks/useDayScreen';
import { useGoBack } from '../../hooks/useGoBack';

export default function DayScreen() {
  const { date, day, title, subtitle } = useDayScreen();
  const goBack = useGoBack();

  if (date === null) {
    return <Redirect href="/" />;
  }

  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={goBack} />}>
      <SaveFailedBanner />
      <DayProblemBanner date={date} />
      {day && <DayRecords day={day} />}
    </Screen>
  );
}
