import { LaunchStatus } from '../constants/launch';
import { useServices } from '../context/ServicesContext';
import { useActions, useAppStore } from '../context/StoreContext';
import { useDataAction } from './useDataAction';

const REPLACE_DIALOG = {
  title: 'Replace your data?',
  message:
    'The habits, history and settings on this phone will be replaced by those in the backup. This cannot be undone.',
  confirmLabel: 'Replace',
  destructive: true,
};

function selectHasStoredData({ launchStatus, settings }) {
  return settings.onboarded || launchStatus === LaunchStatus.UNREADABLE;
}

/** The two stages of a restore: pick validates a file, and restore replaces the stored data. */
export function useRestore() {
  const { dialogs } = useServices();
  const { pickBackup, restoreBackup } = useActions();
  const hasStoredData = useAppStore(selectHasStoredData);
  const pick = useDataAction(pickBackup);
  const restore = useDataAction(restoreBackup);

  function chooseFile() {
    restore.clearResult();
    return pick.runAction();
  }

  async function confirmRestore() {
    if (!hasStoredData || (await dialogs.confirm(REPLACE_DIALOG))) {
      await restore.runAction(pick.result.backup);
    }
  }

  return { pick, restore, hasStoredData, chooseFile, confirmRestore };
}
