import { RecordType, RejectionCause } from '../../constants/backup';
import { hasRecords } from '../../domain/days';
import { advanceTimer } from '../../domain/timer/advanceTimer';
import { endDay } from '../../domain/timer/commands';
import { isDateKey } from '../../utils/dateKeys';
import { mapInBatches, yieldToEventLoop } from '../batches';
import { FORMAT_VERSION } from '../keys';
import { mergeDays } from '../pendingChanges';
import { parseJson } from '../readTexts';
import { INVALID, isCount, isObject, parseInstant } from '../records/fields';
import { parseHabits } from '../records/habits';
import { parseManualCompletions, parsePhases, parseRuns, parseTimer } from '../records/history';
import { closeAbandonedRecords, rebuildMissingRuns, reconcileTimer } from '../records/repair';
import { parseSettings } from '../records/settings';
import {
  BACKUP_SIGNATURE,
  BackupRejectedError,
  DAYS_PER_BATCH,
  MAX_BACKUP_BYTES,
} from './backupFormat';

const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;

function createRecordError(record) {
  return new BackupRejectedError(RejectionCause.INVALID_RECORD, record);
}

function parseEnvelope(fileText) {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupRejectedError(RejectionCause.EMPTY);
  }
  const json = parseJson(text);
  if (json === undefined && JSON_OBJECT_START_PATTERN.test(text)) {
    throw new BackupRejectedError(RejectionCause.TRUNCATED);
  }
  if (json?.app === BACKUP_SIGNATURE && json.formatVersion === FORMAT_VERSION) {
    return json;
  }
  const isNewer =
    json?.app === BACKUP_SIGNATURE &&
    isCount(json.formatVersion) &&
    json.formatVersion > FORMAT_VERSION;
  throw new BackupRejectedError(isNewer ? RejectionCause.NEWER_FORMAT : RejectionCause.FOREIGN);
}

/** Returns the records of a parseList result, or throws an error that names the invalid one. */
function requireRecords({ records, isValid, invalidIndex }, record) {
  if (!isValid) {
    throw createRecordError(invalidIndex === null ? record : { ...record, index: invalidIndex });
  }
  return records;
}

function parseDay({ date, runs, phases, manualCompletions }) {
  return rebuildMissingRuns({
    date,
    runs: requireRecords(parseRuns(runs, date), { type: RecordType.RUN, date }),
    phases: requireRecords(parsePhases(phases), { type: RecordType.PHASE, date }),
    manualCompletions: requireRecords(parseManualCompletions(manualCompletions, date), {
      type: RecordType.MANUAL_COMPLETION,
      date,
    }),
  });
}

async function parseDays(input, onProgress) {
  if (!Array.isArray(input)) {
    throw createRecordError({ type: RecordType.DAY });
  }
  const dates = new Set();
  input.forEach((day, index) => {
    if (!isDateKey(day?.date) || dates.has(day.date)) {
      throw createRecordError({ type: RecordType.DAY, index });
    }
    dates.add(day.date);
  });
  const batches = await mapInBatches(input, { batchSize: DAYS_PER_BATCH, onProgress }, (batch) =>
    batch.map(parseDay),
  );
  return mergeDays([], batches.flat().filter(hasRecords));
}

/** Ends a run that was active in the backup, as End day would have at createdAt. */
function closeActiveRun({ createdAt, settings, habits, days }, storedTimer) {
  const timer = reconcileTimer(storedTimer, days);
  const createdAtMs = Date.parse(createdAt);
  const daysByDate = Object.fromEntries(
    days.map((day) => [day.date, closeAbandonedRecords(day, timer)]),
  );
  const advancedState = advanceTimer({ settings, habits, timer, days: daysByDate }, createdAtMs);
  const closedState = endDay(advancedState, createdAtMs);
  // Continuing from edited records can produce invalid ones, such as a repeated phase id.
  const closedDays = Object.values(closedState.days).map((day) =>
    day.date === timer?.date ? parseDay(day) : day,
  );
  return { createdAt, settings, habits: closedState.habits, days: closedDays };
}

/**
 * Returns { createdAt, settings, habits, days } with no open run; days is an array in date order.
 * Throws BackupRejectedError if text is not a valid backup.
 */
export async function parseBackup(text, onProgress) {
  const json = parseEnvelope(text);
  const createdAt = parseInstant(json.createdAt);
  if (createdAt === INVALID) {
    throw createRecordError({ type: RecordType.CREATED_AT });
  }
  if (!isObject(json.settings)) {
    throw createRecordError({ type: RecordType.SETTINGS });
  }
  const { settings } = parseSettings(json.settings);
  const backup = {
    createdAt,
    settings: { ...settings, onboarded: true, lastBackupAt: createdAt },
    habits: requireRecords(parseHabits(json.habits), { type: RecordType.HABIT }),
    days: await parseDays(json.days, onProgress),
  };
  return closeActiveRun(backup, parseTimer(json.timer));
}

/** Reads and parses file, a result of fileSystem.pickFile. Its size is checked before reading. */
export async function readBackupFile(file, onProgress) {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupRejectedError(RejectionCause.TOO_LARGE);
  }
  const text = await file.readText();
  // JSON.parse cannot be divided, so let the screen render its progress state first.
  await yieldToEventLoop();
  return parseBackup(text, onProgress);
}

export function createBackupPreview({ createdAt, habits, days }) {
  return {
    createdAt,
    habitCount: habits.length,
    dayCount: days.length,
    firstDate: days[0]?.date ?? null,
    lastDate: days.at(-1)?.date ?? null,
  };
}
