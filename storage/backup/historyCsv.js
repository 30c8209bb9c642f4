import Papa from 'papaparse';
import { MINUTE_MS } from '../../constants/time';
import { HabitResult, PHASE_LABELS, PhaseOutcome } from '../../constants/timer';
import { getHabitOrDeleted } from '../../domain/habits/habitList';
import { getActiveMs, hasEnded } from '../../domain/timer/phases';
import { padTwoDigits, toDateKey } from '../../utils/dateKeys';
import { mapInBatches } from '../batches';
import { DAYS_PER_BATCH } from './backupFormat';

const NEWLINE = '\r\n';

/** Papa's default pattern misses a formula that spans several lines. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = [
  'Date',
  'Type',
  'Start',
  'End',
  'Planned minutes',
  'Active minutes',
  'Paused minutes',
  'Outcome',
  'Habit',
  'Category',
  'Habit result',
];

const OUTCOME_LABELS = {
  [PhaseOutcome.COMPLETED]: 'Completed',
  [PhaseOutcome.SKIPPED]: 'Skipped',
  [PhaseOutcome.CUT]: 'Ended early',
};

const RESULT_LABELS = {
  [HabitResult.DONE]: 'Done',
  [HabitResult.SKIPPED]: 'Skipped',
  [HabitResult.NONE]: 'Not answered',
};

/** Formats as "2027-01-11 09:25:00" in the device's time zone, which spreadsheets read as a time. */
function formatLocalDateTime(instant) {
  const date = new Date(instant);
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join(':');
  return `${toDateKey(date.getTime())} ${time}`;
}

function toRoundedMinutes(durationMs) {
  return Math.round((durationMs / MINUTE_MS) * 100) / 100;
}

function createHabitCells(habits, habitId, habitResult) {
  if (habitId === null) {
    return {};
  }
  const { name, category } = getHabitOrDeleted(habits, habitId);
  return { Habit: name, Category: category, 'Habit result': RESULT_LABELS[habitResult] };
}

function createPhaseRow(habits, date, phase) {
  const isEnded = hasEnded(phase);
  return {
    Date: date,
    Type: PHASE_LABELS[phase.kind],
    Start: formatLocalDateTime(phase.startedAt),
    End: isEnded ? formatLocalDateTime(phase.endsAt) : null,
    'Planned minutes': phase.plannedMinutes,
    'Active minutes': isEnded ? toRoundedMinutes(getActiveMs(phase)) : null,
    'Paused minutes': toRoundedMinutes(phase.pausedMs),
    Outcome: isEnded ? OUTCOME_LABELS[phase.outcome] : 'In progress',
    ...createHabitCells(habits, phase.habitId, phase.habitResult),
  };
}

function createDayRows(habits, { date, phases, manualCompletions }) {
  return [
    ...phases.map((phase) => createPhaseRow(habits, date, phase)),
    ...manualCompletions.map(({ habitId }) => ({
      Date: date,
      Type: 'Manual completion',
      ...createHabitCells(habits, habitId, HabitResult.DONE),
    })),
  ];
}

/** Returns one row per phase or manual completion. The byte order mark makes Excel read UTF-8. */
export async function serializeHistoryCsv({ habits, days }, onProgress) {
  const rowBatches = await mapInBatches(days, { batchSize: DAYS_PER_BATCH, onProgress }, (batch) =>
    Papa.unparse(
      batch.flatMap((day) => createDayRows(habits, day)),
      { columns: COLUMNS, header: false, newline: NEWLINE, escapeFormulae: FORMULA_START_PATTERN },
    ),
  );
  const lines = [Papa.unparse([COLUMNS]), ...rowBatches.filter((rows) => rows !== '')];
  return `${Papa.BYTE_ORDER_MARK}${lines.join(NEWLINE)}${NEWLINE}`;
}
