import { useActions, useAppStore } from '../../context/StoreContext';
import { Banner } from '../ui';

/** Renders nothing unless the latest write to storage failed. */
export function SaveFailedBanner({ style }) {
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const { retrySave } = useActions();

  if (!hasSaveFailed) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      title="Not saved yet"
      message="Free some space before you close the app."
      actionLabel="Retry"
      onAction={retrySave}
      style={style}
    />
  );
}
