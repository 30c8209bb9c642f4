import { RejectionCause } from '../../constants/backup';
import { mapInBatches } from '../batches';
import { FORMAT_VERSION } from '../keys';
import {
  BACKUP_SIGNATURE,
  BackupRejectedError,
  DAYS_PER_BATCH,
  MAX_BACKUP_BYTES,
} from './backupFormat';

/** Returns the text of a backup file, with one line per day. days is an array in date order. */
export async function serializeBackup({ createdAt, settings, habits, timer, days }, onProgress) {
  const header = JSON.stringify({
    app: BACKUP_SIGNATURE,
    formatVersion: FORMAT_VERSION,
    createdAt,
    settings,
    habits,
    timer,
  });
  const dayBatches = await mapInBatches(days, { batchSize: DAYS_PER_BATCH, onProgress }, (batch) =>
    batch.map((day) => JSON.stringify(day)).join(',\n'),
  );
  const text = `${header.slice(0, -1)},"days":[\n${dayBatches.join(',\n')}\n]}\n`;
  // The days are ASCII, and a header character takes at most 3 bytes in UTF-8.
  if (text.length + 2 * header.length > MAX_BACKUP_BYTES) {
    throw new BackupRejectedError(RejectionCause.TOO_LARGE);
  }
  return text;
}
