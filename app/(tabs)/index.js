import { AlertsOffBanner } from '../../components/today/AlertsOffBanner';
import { DayOverview } from '../../components/today/DayOverview';
import { DayProblemBanner } from '../../components/today/DayProblemBanner';
import { FinishedToday } from '../../components/today/records/FinishedToday';
import { TodayHeader } from '../../components/today/TodayHeader';
import { Screen } from '../../components/ui';
import { useTodayScreen } from '../../hooks/useTodayScreen';

export default function TodayScreen() {
  const { status, day } = useTodayScreen();

  return (
    <Screen header={<TodayHeader date={day.date} />}>
      <DayProblemBanner date={day.date} />
      <AlertsOffBanner />
      <DayOverview status={status} day={day} />
      <FinishedToday day={day} />
    </Screen>
  );
}
