import { useActions, useAppStore } from '../../context/StoreContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from '../ui';

const TITLE = 'Not saved yet';

/** Renders nothing unless the latest write to storage failed. */
export function SaveFailedBanner({ style }) {
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const { retrySave } = useActions();
  useAnnouncement(hasSaveFailed && TITLE);

  if (!hasSaveFailed) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      title={TITLE}
      message="Free some space before you close the app."
      actionLabel="Retry"
      onAction={retrySave}
      style={style}
    />
  );
}
