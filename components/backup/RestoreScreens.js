import { router } from 'expo-router';
import { Footnote } from '../shared/Footnote';
import { PermissionBanner } from '../shared/PermissionBanner';
import { Button } from '../ui';
import { BackupSummary } from './BackupSummary';
import { DataActionScreen } from './DataActionScreen';
import { describeRejection } from './describeRejection';

const TITLE = 'Restore a backup';

const INTRO_STATUS = {
  icon: 'history',
  tone: 'longBreak',
  title: 'Pick up where you left off',
  message:
    'Choose a backup file saved by Interlude. You’ll see what is in it before anything changes.',
};

const FAILED_STATUS = {
  icon: 'triangle-alert',
  tone: 'danger',
  title: 'The backup was not restored',
  message: 'Your phone may be full. Free some space and try again. Your data has not changed.',
};

const RESTORED_STATUS = {
  icon: 'check',
  title: 'Backup restored',
  message: 'Your habits, history and settings are back.',
};

/** rejection is the unsuccessful result of the previous pick, if there was one. */
export function ChooseBackupScreen({ rejection, isPicking, onChooseFile }) {
  const status = rejection
    ? { icon: 'triangle-alert', tone: 'danger', ...describeRejection(rejection) }
    : INTRO_STATUS;

  return (
    <DataActionScreen
      title={TITLE}
      status={status}
      footer={
        <Button
          label={rejection ? 'Choose another file' : 'Choose a file'}
          icon="file"
          busy={isPicking}
          onPress={onChooseFile}
        />
      }
    >
      {Boolean(rejection) && (
        <Footnote icon="lock" centered>
          Your data has not changed.
        </Footnote>
      )}
    </DataActionScreen>
  );
}

export function BackupPreviewScreen({
  preview,
  hasStoredData,
  hasFailed,
  isPicking,
  onRestore,
  onChooseFile,
}) {
  const readyStatus = {
    icon: 'history',
    tone: 'longBreak',
    title: 'Ready to restore',
    message: hasStoredData
      ? 'This backup will replace all habits, history and settings on this phone.'
      : 'This backup brings back your habits, history and settings.',
  };

  const footer = (
    <>
      <Button label="Restore this backup" disabled={isPicking} onPress={onRestore} />
      <Button label="Choose another file" variant="plain" busy={isPicking} onPress={onChooseFile} />
    </>
  );

  return (
    <DataActionScreen
      title={TITLE}
      status={hasFailed ? FAILED_STATUS : readyStatus}
      footer={footer}
    >
      <BackupSummary preview={preview} />
    </DataActionScreen>
  );
}

export function BackupRestoredScreen({ preview }) {
  return (
    <DataActionScreen
      status={RESTORED_STATUS}
      canLeave={false}
      footer={<Button label="Go to Today" onPress={() => router.dismissTo('/')} />}
    >
      <BackupSummary preview={preview} />
      <PermissionBanner />
    </DataActionScreen>
  );
}
