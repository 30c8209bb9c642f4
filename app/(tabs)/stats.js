import { HistoryProblemBanner } from '../../components/shared/HistoryProblemBanner';
import { StatsContent } from '../../components/stats/StatsContent';
import { StatsEmptyState, StatsLoadingState } from '../../components/stats/StatsStates';
import { Button, Screen, ScreenHeader } from '../../components/ui';
import { useStatsScreen } from '../../hooks/useStatsScreen';

export default function StatsScreen() {
  const stats = useStatsScreen();
  const shareButton = stats.hasData && (
    <Button compact variant="secondary" icon="share" label="Share" onPress={stats.openShare} />
  );

  return (
    <Screen
      header={<ScreenHeader title="Stats" subtitle={stats.periodLabel} action={shareButton} />}
    >
      <HistoryProblemBanner problems={stats.problems} onRetry={stats.reloadSummaries} />
      {stats.isLoading && <StatsLoadingState />}
      {!stats.isLoading && !stats.hasData && <StatsEmptyState onOpenToday={stats.openToday} />}
      {stats.hasData && (
        <StatsContent
          source={stats.source}
          statistics={stats.statistics}
          onChangeFilters={stats.updateFilters}
          onOpenDay={stats.openDay}
          onOpenHabit={stats.openHabit}
        />
      )}
    </Screen>
  );
}
