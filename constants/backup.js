export const MAX_BACKUP_MEGABYTES = 100;

/** The result of an action in store/dataActions.js. */
export const DataActionStatus = {
  SUCCEEDED: 'succeeded',
  CANCELED: 'canceled',
  REJECTED: 'rejected',
  FAILED: 'failed',
};

/** Why a file is not accepted as a backup. */
export const RejectionCause = {
  EMPTY: 'empty',
  TRUNCATED: 'truncated',
  FOREIGN: 'foreign',
  NEWER_FORMAT: 'newerFormat',
  TOO_LARGE: 'tooLarge',
  INVALID_RECORD: 'invalidRecord',
};

/** The part of a backup that an INVALID_RECORD rejection names. */
export const RecordType = {
  CREATED_AT: 'createdAt',
  SETTINGS: 'settings',
  HABIT: 'habit',
  DAY: 'day',
  RUN: 'run',
  PHASE: 'phase',
  MANUAL_COMPLETION: 'manualCompletion',
};
