import { Banner } from '../ui';

/** Renders nothing without problems. Only a rejected read offers onRetry, since only it can pass. */
export function HistoryProblemBanner({ problems = [], onRetry }) {
  if (problems.length === 0) {
    return null;
  }

  if (problems.some(({ cause }) => cause === 'readFailed')) {
    return (
      <Banner
        title="Some history could not be read"
        message="It is left out for now. Nothing was deleted."
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }

  return (
    <Banner
      title="Some history is damaged"
      message="Everything that could be read is shown. A backup can bring back the rest."
    />
  );
}
