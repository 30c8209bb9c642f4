import { hasRecords } from '../domain/days';
import { getDailySummary, updateDailySummary } from '../domain/stats/dailySummaries';
import { isDateKey, padTwoDigits, toMonthKey } from '../utils/dateKeys';
import { mapInBatches } from './batches';
import { PartitionType, parsePartitionName, toPartitionName } from './keys';
import { encodePartition } from './partitions/codecs';
import { collectProblems, createListingProblem, hasReadFailure } from './problems';
import { rebuildMissingRuns } from './records/repair';

const MAX_DAYS_PER_MONTH = 31;
const MONTHS_PER_BATCH = 2;

export function getSummariesName(month) {
  return toPartitionName(PartitionType.SUMMARIES, month);
}

/** Returns the names of the runs, phases and manual completions of date, in that order. */
export function getRecordNames(date) {
  return [
    toPartitionName(PartitionType.RUNS, toMonthKey(date)),
    toPartitionName(PartitionType.PHASES, date),
    toPartitionName(PartitionType.MANUAL_COMPLETIONS, toMonthKey(date)),
  ];
}

/** Returns every name that loading or saving date needs. */
export function getDayNames(date) {
  return [...getRecordNames(date), getSummariesName(toMonthKey(date))];
}

/** readEntries is a partition store's read or readUncached. Returns { days, problems }. */
export async function readDays(readEntries, dates) {
  const entries = await readEntries([...new Set(dates.flatMap(getRecordNames))]);
  const valuesByName = new Map(entries.map(({ name, value }) => [name, value]));
  const days = dates.map((date) => {
    const [runs, phases, completions] = getRecordNames(date).map((name) => valuesByName.get(name));
    return rebuildMissingRuns({
      date,
      runs: runs.filter((run) => run.date === date),
      phases,
      manualCompletions: completions.filter((completion) => completion.date === date),
    });
  });
  return { days, problems: collectProblems(entries) };
}

function listDatesOfMonth(month) {
  return Array.from(
    { length: MAX_DAYS_PER_MONTH },
    (_, index) => `${month}-${padTwoDigits(index + 1)}`,
  ).filter(isDateKey);
}

/** Returns the sorted month keys that have any history partition. */
async function listMonths(partitions) {
  const periods = (await partitions.listNames()).map((name) => parsePartitionName(name).period);
  const months = new Set(periods.filter(Boolean).map(toMonthKey));
  return [...months].filter((month) => isDateKey(`${month}-01`)).sort();
}

/** Returns { monthSummaries, problems }, calculated from the records of month. */
export async function rebuildMonthSummaries(partitions, month) {
  const { days, problems } = await readDays(partitions.readUncached, listDatesOfMonth(month));
  return { monthSummaries: days.reduce(updateDailySummary, {})[month] ?? {}, problems };
}

/** A month without stored summaries is not stale: readSummaries rebuilds it. */
export async function isSummaryStale(partitions, day) {
  const month = toMonthKey(day.date);
  const [{ name, value }] = await partitions.read([getSummariesName(month)]);
  if (value === null) {
    return false;
  }
  const encodeSummary = (summaries) =>
    encodePartition(name, { [day.date]: getDailySummary(summaries, day.date) });
  return encodeSummary({ [month]: value }) !== encodeSummary(updateDailySummary({}, day));
}

/** Returns { summaries, problems } for all months, and stages the months that it rebuilt. */
export async function readSummaries(partitions) {
  const months = await listMonths(partitions).catch(() => null);
  if (months === null) {
    return { summaries: {}, problems: [createListingProblem()] };
  }
  const entries = await partitions.read(months.map(getSummariesName));
  const summaries = Object.fromEntries(months.map((month, index) => [month, entries[index].value]));
  const missingMonths = months.filter((month) => summaries[month] === null);
  const problems = [];
  await mapInBatches(missingMonths, { batchSize: 1 }, async ([month]) => {
    const rebuilt = await rebuildMonthSummaries(partitions, month);
    summaries[month] = rebuilt.monthSummaries;
    problems.push(...rebuilt.problems);
    if (!hasReadFailure(rebuilt.problems)) {
      // If the corrupt value cannot be copied, it stays and the next load rebuilds the month again.
      await partitions
        .stage(new Map([[getSummariesName(month), summaries[month]]]))
        .catch(() => {});
    }
  });
  return { summaries, problems };
}

/** Returns { days, problems } for every date that has records, in date order. */
export async function readHistory(partitions, onProgress) {
  const months = await listMonths(partitions).catch(() => null);
  if (months === null) {
    return { days: [], problems: [createListingProblem()] };
  }
  const results = await mapInBatches(months, { batchSize: MONTHS_PER_BATCH, onProgress }, (batch) =>
    readDays(partitions.readUncached, batch.flatMap(listDatesOfMonth)),
  );
  return {
    days: results.flatMap(({ days }) => days.filter(hasRecords)),
    problems: results.flatMap(({ problems }) => problems),
  };
}
