import { ArchivedList } from '../components/habits/ArchivedList';
import { HabitLimitBanner } from '../components/shared/HabitLimitBanner';
import { Screen, ScreenHeader } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { useRestoreHabit } from '../hooks/useRestoreHabit';

export default function ArchivedRoute() {
  const goBack = useGoBack('/habits');
  const { isAtHabitLimit, restoreHabit } = useRestoreHabit();

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Archived" onBack={goBack} />}
      footer={isAtHabitLimit && <HabitLimitBanner />}
    >
      <ArchivedList onRestore={restoreHabit} />
    </Screen>
  );
}
