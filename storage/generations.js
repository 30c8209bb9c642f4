import { updateDailySummary } from '../domain/stats/dailySummaries';
import { toMonthKey } from '../utils/dateKeys';
import { mapInBatches } from './batches';
import {
  MANIFEST_KEY,
  PartitionType,
  parseStorageKey,
  toPartitionName,
  toStorageKey,
} from './keys';
import { Cleanup, FIRST_GENERATION, serializeManifest } from './manifest';
import { encodePartition } from './partitions/codecs';

// Restore and deletion replace everything by switching the manifest to another generation, which
// is one write. The manifest's cleanup field makes launch finish whatever a kill interrupted.

const MONTHS_PER_BATCH = 2;
const KEYS_PER_BATCH = 500;

function groupByMonth(days) {
  const daysByMonth = new Map(days.map((day) => [toMonthKey(day.date), []]));
  days.forEach((day) => daysByMonth.get(toMonthKey(day.date)).push(day));
  return [...daysByMonth];
}

function listMonthPartitions([month, days]) {
  const recordPartitions = [
    ...days.map((day) => [toPartitionName(PartitionType.PHASES, day.date), day.phases]),
    [toPartitionName(PartitionType.RUNS, month), days.flatMap((day) => day.runs)],
    [
      toPartitionName(PartitionType.MANUAL_COMPLETIONS, month),
      days.flatMap((day) => day.manualCompletions),
    ],
  ];
  const summaries = days.reduce(updateDailySummary, {})[month] ?? {};
  return [
    ...recordPartitions.filter(([, records]) => records.length > 0),
    [toPartitionName(PartitionType.SUMMARIES, month), summaries],
  ];
}

/** settings is last, because its presence marks a generation as complete. */
function listStatePartitions({ settings, habits, timer = null }) {
  return [
    [PartitionType.HABITS, habits],
    [PartitionType.TIMER, timer],
    [PartitionType.SETTINGS, settings],
  ];
}

function encodeEntries(generation, partitions) {
  return partitions.map(([name, value]) => [
    toStorageKey(generation, name),
    encodePartition(name, value),
  ]);
}

/** Returns { [key]: text } for a storage that holds exactly data, whose days is an array. */
export function createStorageEntries(data) {
  const partitions = [
    ...groupByMonth(data.days).flatMap(listMonthPartitions),
    ...listStatePartitions(data),
  ];
  return Object.fromEntries([
    ...encodeEntries(FIRST_GENERATION, partitions),
    [MANIFEST_KEY, serializeManifest(FIRST_GENERATION)],
  ]);
}

async function findUnusedGeneration(storage, activeGeneration) {
  const generations = (await storage.getAllKeys()).map((key) => parseStorageKey(key)?.generation);
  return Math.max(activeGeneration, ...new Set(generations.filter(Boolean))) + 1;
}

async function removeKeys(storage, keys) {
  await mapInBatches(keys, { batchSize: KEYS_PER_BATCH }, async (batch) => {
    for (const key of batch) {
      await storage.removeItem(key);
    }
  });
}

async function removeObsoleteKeys(storage, activeGeneration, cleanup) {
  const keys = (await storage.getAllKeys()).filter((key) => key !== MANIFEST_KEY);
  const obsoleteKeys = keys.filter((key) => {
    const parsedKey = parseStorageKey(key);
    return parsedKey ? parsedKey.generation !== activeGeneration : cleanup === Cleanup.ALL;
  });
  await removeKeys(storage, obsoleteKeys);
  if (obsoleteKeys.length === keys.length) {
    await storage.removeItem(MANIFEST_KEY);
  } else {
    await storage.setItem(MANIFEST_KEY, serializeManifest(activeGeneration));
  }
}

/** Never rejects: after a failure the manifest still names the cleanup, and launch repeats it. */
export async function finishCleanup(storage, activeGeneration, cleanup) {
  await removeObsoleteKeys(storage, activeGeneration, cleanup).catch(() => {});
}

/** Replaces the active generation with data, or rejects and leaves it unchanged. */
export async function replaceGeneration(storage, activeGeneration, data, onProgress) {
  const cleanup = Cleanup.INACTIVE_GENERATIONS;
  const generation = await findUnusedGeneration(storage, activeGeneration);
  async function writePartitions(partitions) {
    for (const [key, text] of encodeEntries(generation, partitions)) {
      await storage.setItem(key, text);
    }
  }

  await storage.setItem(MANIFEST_KEY, serializeManifest(activeGeneration, cleanup));
  try {
    await mapInBatches(
      groupByMonth(data.days),
      { batchSize: MONTHS_PER_BATCH, onProgress },
      (months) => writePartitions(months.flatMap(listMonthPartitions)),
    );
    await writePartitions(listStatePartitions(data));
    await storage.setItem(MANIFEST_KEY, serializeManifest(generation, cleanup));
  } catch (error) {
    await finishCleanup(storage, activeGeneration, cleanup);
    throw error;
  }
  await finishCleanup(storage, generation, cleanup);
}

/** Removes every key, corrupt copies included. */
export async function deleteAllKeys(storage, activeGeneration) {
  const emptyGeneration = await findUnusedGeneration(storage, activeGeneration);
  try {
    await storage.setItem(MANIFEST_KEY, serializeManifest(emptyGeneration, Cleanup.ALL));
  } catch {
    // A full disk must not prevent the deletion that would free it.
    await removeObsoleteKeys(storage, emptyGeneration, Cleanup.ALL);
    return;
  }
  await finishCleanup(storage, emptyGeneration, Cleanup.ALL);
}
