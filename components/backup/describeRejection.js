import { MAX_BACKUP_MEGABYTES, RecordType, RejectionCause } from '../../constants/backup';
import { formatDate } from '../../utils/format';

const RECORD_LABELS = {
  [RecordType.CREATED_AT]: 'Its date',
  [RecordType.SETTINGS]: 'Its settings',
  [RecordType.HABIT]: 'A habit in it',
  [RecordType.DAY]: 'A day in it',
  [RecordType.RUN]: 'The working day',
  [RecordType.PHASE]: 'A session',
  [RecordType.MANUAL_COMPLETION]: 'A habit completion',
};

const TEXT_BY_CAUSE = {
  [RejectionCause.EMPTY]: {
    title: 'This file is empty',
    message: 'If it is in cloud storage, let it download first.',
  },
  [RejectionCause.TRUNCATED]: {
    title: 'This file is incomplete',
    message: 'It was cut short or damaged. Copy it to this phone again.',
  },
  [RejectionCause.FOREIGN]: {
    title: 'This is not an Interlude backup',
    message: 'Look for a file whose name starts with “interlude-backup”.',
  },
  [RejectionCause.NEWER_FORMAT]: {
    title: 'This backup is from a newer version',
    message: 'Update Interlude, then restore it again.',
  },
  [RejectionCause.TOO_LARGE]: {
    title: 'This file is too large',
    message: `An Interlude backup is never over ${MAX_BACKUP_MEGABYTES} MB.`,
  },
};

const READ_FAILURE_TEXT = {
  title: 'This file could not be opened',
  message: 'Copy it to this phone and choose it again.',
};

function describeInvalidRecord({ type, date }) {
  const dateSuffix = date ? ` on ${formatDate(date, 'D MMMM YYYY')}` : '';
  return {
    title: 'This backup is damaged',
    message: `${RECORD_LABELS[type]}${dateSuffix} could not be read. Try an earlier backup.`,
  };
}

/** Returns { title, message } for a rejected or failed pickBackup result. */
export function describeRejection({ cause, record }) {
  if (cause === RejectionCause.INVALID_RECORD) {
    return describeInvalidRecord(record);
  }
  return TEXT_BY_CAUSE[cause] ?? READ_FAILURE_TEXT;
}
