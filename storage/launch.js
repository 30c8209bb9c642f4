import { addDays, isDateKey } from '../utils/dateKeys';
import { getDayNames, getRecordNames, isSummaryStale, readDays } from './history';
import { PartitionType, parsePartitionName } from './keys';
import { ProblemCause, collectProblems } from './problems';
import { closeAbandonedRecords, isRunOpen, reconcileTimer } from './records/repair';

const STATE_NAMES = [PartitionType.SETTINGS, PartitionType.HABITS, PartitionType.TIMER];

/** Returns the problems. A corrupt journal is none: its write was torn, so no key had changed. */
async function recoverJournal(partitions) {
  const [entry] = await partitions.read([PartitionType.JOURNAL]);
  if (entry.cause === ProblemCause.READ_FAILED) {
    return collectProblems([entry]);
  }
  if (entry.text !== null) {
    partitions.replayJournal(entry.value);
  }
  return [];
}

async function listLatestRunsNames(partitions) {
  const names = await partitions.listNames().catch(() => []);
  const runsNames = names.filter((name) => {
    const { type, period } = parsePartitionName(name);
    return type === PartitionType.RUNS && isDateKey(`${period}-01`);
  });
  return runsNames.sort().slice(-1);
}

/** Returns the dates on which a run may be open, according to the timer and to the runs. */
async function findOpenRunDates(partitions, timerEntry, recentDates) {
  const isTimerLost = timerEntry.text === null || timerEntry.cause !== null;
  const runsEntries = await partitions.read([
    ...(isTimerLost ? await listLatestRunsNames(partitions) : []),
    ...recentDates.map((date) => getRecordNames(date)[0]),
  ]);
  const latestOpenRun = runsEntries.flatMap(({ value }) => value).findLast(isRunOpen);
  return [timerEntry.value?.date, latestOpenRun?.date].filter(Boolean);
}

/**
 * Returns { settings, habits, timer, days, problems, repairs }, where days is an array and repairs
 * holds the changes that make storage agree with the result.
 */
export async function readLaunchData(partitions, todayKey) {
  const recentDates = [addDays(todayKey, -1), todayKey];
  // One round trip fills the cache for every read of a normal launch.
  await partitions.read([
    PartitionType.JOURNAL,
    ...STATE_NAMES,
    ...recentDates.flatMap(getDayNames),
  ]);
  const journalProblems = await recoverJournal(partitions);
  const [settingsEntry, habitsEntry, timerEntry] = await partitions.read(STATE_NAMES);
  const openRunDates = await findOpenRunDates(partitions, timerEntry, recentDates);
  const dates = [...new Set([...recentDates, ...openRunDates])].sort();
  const stored = await readDays(partitions.read, dates);

  const timer = reconcileTimer(timerEntry.value, stored.days);
  const days = stored.days.map((day) => closeAbandonedRecords(day, timer));
  const repairs = { days: [] };
  if (timer !== timerEntry.value || timerEntry.cause === ProblemCause.CORRUPT) {
    repairs.timer = timer;
  }
  for (const [index, day] of days.entries()) {
    if (day !== stored.days[index] || (await isSummaryStale(partitions, day))) {
      repairs.days.push(day);
    }
  }
  return {
    settings: settingsEntry.value,
    habits: habitsEntry.value,
    timer,
    days,
    problems: [
      ...journalProblems,
      ...collectProblems([settingsEntry, habitsEntry]),
      ...stored.problems,
    ],
    repairs,
  };
}
