import { DataActionScreen } from '../components/backup/DataActionScreen';
import {
  BackupPreviewScreen,
  BackupRestoredScreen,
  ChooseBackupScreen,
} from '../components/backup/RestoreScreens';
import { useRestore } from '../hooks/useRestore';

const CHECKING_STATUS = {
  icon: 'hourglass',
  title: 'Checking the file…',
  message: 'Nothing changes yet.',
};

const RESTORING_STATUS = {
  icon: 'hourglass',
  title: 'Restoring…',
  message: 'Keep Interlude open.',
};

export default function RestoreRoute() {
  const { pick, restore, hasStoredData, chooseFile, confirmRestore } = useRestore();

  if (pick.progress !== null) {
    return <DataActionScreen status={CHECKING_STATUS} progress={pick.progress} />;
  }
  if (restore.progress !== null) {
    return <DataActionScreen status={RESTORING_STATUS} progress={restore.progress} />;
  }
  if (restore.hasSucceeded) {
    return <BackupRestoredScreen preview={pick.result.preview} />;
  }
  if (pick.hasSucceeded) {
    return (
      <BackupPreviewScreen
        preview={pick.result.preview}
        hasStoredData={hasStoredData}
        hasFailed={restore.hasFailed}
        isPicking={pick.isRunning}
        onRestore={confirmRestore}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <ChooseBackupScreen
      rejection={pick.result}
      isPicking={pick.isRunning}
      onChooseFile={chooseFile}
    />
  );
}
