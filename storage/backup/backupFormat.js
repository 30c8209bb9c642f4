import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';

export const BACKUP_SIGNATURE = 'Interlude';
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const DAYS_PER_BATCH = 50;

/** rejection is { cause: RejectionCause, record?: { type: RecordType, index?, date? } }. */
export class BackupRejectedError extends Error {
  constructor(cause, record) {
    super(`Backup rejected: cause=${cause}, record=${JSON.stringify(record)}`);
    this.name = 'BackupRejectedError';
    this.rejection = record ? { cause, record } : { cause };
  }
}
