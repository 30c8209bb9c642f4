import { useAppStore } from '../../context/StoreContext';
import { Banner } from '../ui';

export function HistoryProblemBanner() {
  const hasProblems = useAppStore((state) => state.historyProblems.length > 0);

  return (
    hasProblems && (
      <Banner title="Some history couldn’t be read" message="These figures may be too low." />
    )
  );
}
