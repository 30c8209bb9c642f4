import { DataActionStatus } from '../constants/backup';
import { hasRecords } from '../domain/days';
import { BackupRejectedError } from '../storage/backup/backupFormat';
import { serializeHistoryCsv } from '../storage/backup/historyCsv';
import { createBackupPreview, readBackupFile } from '../storage/backup/parseBackup';
import { serializeBackup } from '../storage/backup/serializeBackup';
import { mergeDays } from '../storage/pendingChanges';
import { toDateKey, toIsoString } from '../utils/dateKeys';

const CANCELED_RESULT = { status: DataActionStatus.CANCELED };

/** The share of an export's progress that reading the history takes. */
const READ_PROGRESS_SHARE = 0.7;

const INCOMPLETE_HISTORY_DIALOG = {
  title: 'Some history can’t be read',
  message: 'The file will leave that part out. Everything else will be in it.',
  confirmLabel: 'Save anyway',
};

function createSuccessResult(details) {
  return { status: DataActionStatus.SUCCEEDED, ...details };
}

function convertErrorsToResults(action) {
  return async (...parameters) => {
    try {
      return await action(...parameters);
    } catch (error) {
      return error instanceof BackupRejectedError
        ? { status: DataActionStatus.REJECTED, ...error.rejection }
        : { status: DataActionStatus.FAILED, error };
    }
  };
}

/**
 * Backup, export, restore and deletion. No action rejects. Each resolves to one of:
 *   { status: SUCCEEDED, ...details }
 *   { status: CANCELED }                  the user closed a picker or declined a dialog
 *   { status: REJECTED, cause, record? }   see RejectionCause; record is { type, index?, date? }
 *   { status: FAILED, error }              a read or write failed, and no data changed
 *
 * onProgress(fraction) is optional. It is first called, with 0, once the picker has closed.
 * The caller confirms restoreBackup and deleteAllData with the user beforehand.
 */
export function createDataActions(context, { loadStoredData }) {
  const { store, repository, services, commit, syncNotifications } = context;
  const { clock, dialogs, fileSystem, notifier } = services;

  /** Returns one consistent state. Loaded days are newer than stored ones if a save came between. */
  async function readSnapshot(onProgress) {
    const { days: storedDays, problems } = await repository.readAllDays(onProgress);
    commit((state) => state);
    const { settings, habits, timer, days: loadedDays } = store.getState();
    const days = mergeDays(storedDays, Object.values(loadedDays)).filter(hasRecords);
    return { createdAt: toIsoString(clock.getNowMs()), settings, habits, timer, days, problems };
  }

  async function saveFile({ name, extension, mimeType, serialize }, onProgress = () => {}) {
    const directory = await fileSystem.pickDirectory();
    if (directory === null) {
      return CANCELED_RESULT;
    }
    onProgress(0);
    const snapshot = await readSnapshot((fraction) => onProgress(fraction * READ_PROGRESS_SHARE));
    const { createdAt, problems } = snapshot;
    if (problems.length > 0 && !(await dialogs.confirm(INCOMPLETE_HISTORY_DIALOG))) {
      return CANCELED_RESULT;
    }
    const text = await serialize(snapshot, (fraction) =>
      onProgress(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE)),
    );
    const fileName = await directory.writeFile({
      fileName: `interlude-${name}-${toDateKey(Date.parse(createdAt))}.${extension}`,
      mimeType,
      text,
    });
    return createSuccessResult({ fileName, createdAt, problems });
  }

  /** Details: { fileName, createdAt, problems }. If history is unreadable, it asks before saving. */
  async function saveBackup(onProgress) {
    const result = await saveFile(
      {
        name: 'backup',
        extension: 'json',
        mimeType: 'application/json',
        serialize: serializeBackup,
      },
      onProgress,
    );
    if (result.status === DataActionStatus.SUCCEEDED) {
      commit((state) => ({
        ...state,
        settings: { ...state.settings, lastBackupAt: result.createdAt },
      }));
    }
    return result;
  }

  /** Details: as for saveBackup. */
  function exportHistory(onProgress) {
    return saveFile(
      { name: 'history', extension: 'csv', mimeType: 'text/csv', serialize: serializeHistoryCsv },
      onProgress,
    );
  }

  /**
   * Changes nothing. Details: { fileName, backup, preview }, where backup is for restoreBackup and
   * preview is { createdAt, habitCount, dayCount, firstDate, lastDate }; the dates may be null.
   */
  async function pickBackup(onProgress) {
    const file = await fileSystem.pickFile();
    if (file === null) {
      return CANCELED_RESULT;
    }
    onProgress?.(0);
    const backup = await readBackupFile(file, onProgress);
    return createSuccessResult({
      fileName: file.name,
      backup,
      preview: createBackupPreview(backup),
    });
  }

  async function reloadReplacedData() {
    await loadStoredData();
    await Promise.allSettled([notifier.cancelAll(), notifier.dismissDelivered()]);
    syncNotifications();
    return createSuccessResult();
  }

  /** Replaces all data with backup. settings.onboarded is true afterwards. */
  async function restoreBackup(backup, onProgress) {
    onProgress?.(0);
    await repository.replaceAllData(backup, onProgress);
    return reloadReplacedData();
  }

  /** settings.onboarded is false afterwards. */
  async function deleteAllData() {
    await repository.deleteAllData();
    return reloadReplacedData();
  }

  return {
    saveBackup: convertErrorsToResults(saveBackup),
    exportHistory: convertErrorsToResults(exportHistory),
    pickBackup: convertErrorsToResults(pickBackup),
    restoreBackup: convertErrorsToResults(restoreBackup),
    deleteAllData: convertErrorsToResults(deleteAllData),
  };
}
