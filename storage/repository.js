import { DEFAULT_SETTINGS } from '../constants/settings';
import { updateDailySummary } from '../domain/stats/dailySummaries';
import { deleteAllKeys, finishCleanup, replaceGeneration } from './generations';
import { getDayNames, isSummaryStale, readDays, readHistory, readSummaries } from './history';
import { readLaunchData } from './launch';
import { loadManifest, saveRebuiltManifest } from './manifest';
import { createPartitionStore } from './partitions/partitionStore';
import { createPendingChanges, mergeDays } from './pendingChanges';
import { hasReadFailure } from './problems';
import { createSaveQueue } from './saveQueue';
import { stageChanges } from './stageChanges';

const NEWER_FORMAT_DATA = {
  isNewerFormat: true,
  settings: DEFAULT_SETTINGS,
  habits: [],
  timer: null,
  days: {},
  problems: [],
};

/**
 * The only access to stored data. Call loadLaunchData first, and again after replaceAllData or
 * deleteAllData. Loads report problems (see problems.js) and do not reject.
 */
export function createRepository({ storage, clock, onSaveStatus }) {
  const services = { storage, clock };
  const pendingChanges = createPendingChanges();
  const queue = createSaveQueue({ writeChanges, onSaveStatus });
  let manifest = null;
  let partitions = null;
  // True while the caller's state may differ from storage, so that saving it could destroy data.
  let isWriteLocked = true;
  let isAcceptancePending = false;

  async function writeChanges() {
    if (isWriteLocked) {
      return false;
    }
    if (isAcceptancePending) {
      await partitions.acceptUnreadable();
      await saveRebuiltManifest(services, manifest);
      isAcceptancePending = false;
    }
    const changes = pendingChanges.takeAll();
    try {
      await stageChanges(partitions, changes);
    } catch (error) {
      pendingChanges.prepend(changes);
      throw error;
    }
    if (partitions.hasUncommittedWrites() || manifest.corruptText !== undefined) {
      await saveRebuiltManifest(services, manifest);
      await partitions.commit();
    }
    return true;
  }

  function saveRepairs(repairs) {
    pendingChanges.prepend(repairs);
    queue.flush();
  }

  async function openActiveGeneration() {
    manifest = await loadManifest(services);
    if (manifest.cleanup) {
      await finishCleanup(storage, manifest.generation, manifest.cleanup);
      manifest = await loadManifest(services);
    }
    if (partitions === null || partitions.generation !== manifest.generation) {
      partitions = createPartitionStore(services, manifest.generation);
    }
    partitions.clearCache();
  }

  /** Returns { isNewerFormat, settings, habits, timer, days, problems }; days is keyed by date. */
  async function loadLaunchData(todayKey) {
    isWriteLocked = true;
    isAcceptancePending = false;
    await openActiveGeneration();
    if (manifest.isNewerFormat) {
      return NEWER_FORMAT_DATA;
    }
    const { repairs, ...data } = await readLaunchData(partitions, todayKey);
    const problems = [...manifest.problems, ...data.problems];
    // The result replaces the state from which any waiting change was made.
    pendingChanges.takeAll();
    isWriteLocked = problems.length > 0;
    if (!hasReadFailure(problems)) {
      saveRepairs(repairs);
    }
    const days = Object.fromEntries(data.days.map((day) => [day.date, day]));
    return { ...data, isNewerFormat: false, days, problems };
  }

  /** Returns { day, problems }. day is null if a read was rejected. */
  async function loadDay(date) {
    await partitions.read(getDayNames(date));
    const { days, problems } = await readDays(partitions.read, [date]);
    if (hasReadFailure(problems)) {
      return { day: null, problems };
    }
    if (problems.length === 0 && (await isSummaryStale(partitions, days[0]))) {
      saveRepairs({ days });
    }
    return { day: pendingChanges.getDays().find((day) => day.date === date) ?? days[0], problems };
  }

  async function loadSummaries() {
    const { summaries, problems } = await readSummaries(partitions);
    queue.flush();
    return { summaries: pendingChanges.getDays().reduce(updateDailySummary, summaries), problems };
  }

  /** Returns { days, problems }; days is an array in date order. */
  async function readAllDays(onProgress) {
    const { days, problems } = await readHistory(partitions, onProgress);
    return { days: mergeDays(days, pendingChanges.getDays()), problems };
  }

  async function discardGeneration(switchGeneration) {
    // The manifest may have been unreadable at launch.
    const currentManifest = await loadManifest(services);
    if (currentManifest.isNewerFormat || currentManifest.isGenerationGuessed) {
      throw new Error('Cannot replace the data: the manifest has a newer format or is unreadable.');
    }
    await switchGeneration(currentManifest);
    isWriteLocked = true;
    partitions = createPartitionStore(services, manifest.generation);
    pendingChanges.takeAll();
    queue.flush();
  }

  /** Replaces everything with { settings, habits, days }, or rejects and changes nothing. */
  function replaceAllData(data, onProgress) {
    return discardGeneration(async (currentManifest) => {
      await saveRebuiltManifest(services, currentManifest);
      await replaceGeneration(storage, currentManifest.generation, data, onProgress);
    });
  }

  function deleteAllData() {
    return discardGeneration(({ generation }) => deleteAllKeys(storage, generation));
  }

  /** Queues one atomic save of { settings?, habits?, timer?, days?: day[] } and returns at once. */
  function saveChanges(changes) {
    pendingChanges.append(changes);
    queue.flush();
  }

  /** Records that the user continues without what could not be read. Resolves as flush does. */
  function acceptUnreadableData() {
    queue.enqueue(() => {
      isWriteLocked = manifest.isNewerFormat;
      isAcceptancePending = true;
    });
    return queue.flush();
  }

  function serializeCalls(task) {
    return (...parameters) => queue.enqueue(() => task(...parameters));
  }

  return {
    loadLaunchData: serializeCalls(loadLaunchData),
    loadDay: serializeCalls(loadDay),
    loadSummaries: serializeCalls(loadSummaries),
    readAllDays: serializeCalls(readAllDays),
    replaceAllData: serializeCalls(replaceAllData),
    deleteAllData: serializeCalls(deleteAllData),
    saveChanges,
    acceptUnreadableData,
    flush: queue.flush,
    dispose: queue.dispose,
  };
}
