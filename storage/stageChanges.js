import { updateDailySummary } from '../domain/stats/dailySummaries';
import { toMonthKey } from '../utils/dateKeys';
import { getDayNames, getRecordNames, getSummariesName, rebuildMonthSummaries } from './history';
import { PartitionType } from './keys';
import { ProblemCause, hasReadFailure } from './problems';

function replaceRecordsOfDate(monthRecords, date, records) {
  return [
    ...monthRecords.filter((record) => record.date < date),
    ...records,
    ...monthRecords.filter((record) => record.date > date),
  ];
}

/** Returns null, which marks the month for a later rebuild, if its records cannot be read. */
async function updateMonthSummaries(partitions, storedSummaries, day) {
  const month = toMonthKey(day.date);
  const { monthSummaries, problems } = storedSummaries
    ? { monthSummaries: storedSummaries, problems: [] }
    : await rebuildMonthSummaries(partitions, month);
  return hasReadFailure(problems)
    ? null
    : updateDailySummary({ [month]: monthSummaries }, day)[month];
}

/**
 * Stages { settings?, habits?, timer?, days } with the summaries that follow from days. It rejects
 * and stages nothing if a value that it would overwrite cannot be read or copied.
 */
export async function stageChanges(partitions, { settings, habits, timer, days }) {
  const values = new Map(
    [
      [PartitionType.SETTINGS, settings],
      [PartitionType.HABITS, habits],
      [PartitionType.TIMER, timer],
    ].filter(([, value]) => value !== undefined),
  );
  const dates = days.map((day) => day.date);
  const entries = await partitions.read([...values.keys(), ...dates.flatMap(getDayNames)]);

  // The timer and the summaries are derived, so overwriting an unread one loses nothing.
  const derivedNames = [PartitionType.TIMER, ...dates.map(toMonthKey).map(getSummariesName)];
  const unreadEntry = entries.find(
    ({ name, cause }) => cause === ProblemCause.READ_FAILED && !derivedNames.includes(name),
  );
  if (unreadEntry) {
    throw new Error(`Cannot write key "${unreadEntry.key}", because reading it was rejected.`);
  }

  const getValue = (name) => values.get(name) ?? entries.find((entry) => entry.name === name).value;
  for (const day of days) {
    const [runsName, phasesName, completionsName] = getRecordNames(day.date);
    const summariesName = getSummariesName(toMonthKey(day.date));
    values.set(runsName, replaceRecordsOfDate(getValue(runsName), day.date, day.runs));
    values.set(phasesName, day.phases);
    values.set(
      completionsName,
      replaceRecordsOfDate(getValue(completionsName), day.date, day.manualCompletions),
    );
    values.set(summariesName, await updateMonthSummaries(partitions, getValue(summariesName), day));
  }
  await partitions.stage(values);
}
