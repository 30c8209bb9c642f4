import { useActions, useAppStore } from '../../context/StoreContext';
import { HistoryProblemBanner } from '../shared/HistoryProblemBanner';

export function DayProblemBanner({ date }) {
  const { loadDay } = useActions();
  const problems = useAppStore((state) => state.dayProblems[date]);

  return problems && <HistoryProblemBanner problems={problems} onRetry={() => loadDay(date)} />;
}
