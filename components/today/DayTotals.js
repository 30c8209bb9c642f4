import { summarizeDay } from '../../domain/stats/dailySummaries';
import { MetricTile, TileGrid } from '../ui';

export function DayTotals({ day }) {
  const { sessionCount, completionCounts } = summarizeDay(day);
  const completionCount = Object.values(completionCounts).reduce((sum, count) => sum + count, 0);
  const habitBreakCount = day.phases.filter((phase) => phase.habitId !== null).length;
  const possibleCount = habitBreakCount + day.manualCompletions.length;

  return (
    <TileGrid>
      <MetricTile icon="timer" tone="focus" label="Sessions" value={String(sessionCount)} />
      <MetricTile
        icon="circle-check"
        tone="success"
        label="Habits done"
        value={
          habitBreakCount > 0 ? `${completionCount} of ${possibleCount}` : `${completionCount}`
        }
      />
    </TileGrid>
  );
}
