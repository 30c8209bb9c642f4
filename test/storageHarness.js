import { Permission } from '../constants/notifications';
import { createStorageEntries } from '../storage/generations';
import { createRepository } from '../storage/repository';
import { createAppStore } from '../store/createAppStore';
import { TEST_DATE, buildHabits, buildRun, toTimeMs } from './builders';
import { createHeadlessFakeServices } from './fakes/headlessServices';
import { createMemoryStorage } from './fakes/storage';

// These utilities use real timers, because long storage tasks yield to the event loop.

export const OLD_DATE = '2026-11-16';

const disposeFunctions = [];

export function disposeAll() {
  disposeFunctions.splice(0).forEach((dispose) => dispose());
}

/** Resolves once every queued write to the in-memory storage has settled. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

function createStoppedClock(time, date) {
  let nowMs = toTimeMs(time, date);
  return {
    getNowMs: () => nowMs,
    setTime(timeMs) {
      nowMs = timeMs;
    },
  };
}

function addCompletion(day, habitId) {
  return { ...day, manualCompletions: [{ habitId, date: day.date }] };
}

/** Returns { settings, habits, timer, days }: a full day on OLD_DATE and a run open at 10:07. */
export function buildStoredData(runOptions) {
  const habits = buildHabits('A', 'B');
  const oldDay = buildRun({ habits, date: OLD_DATE, untilTime: '18:00' }).days[OLD_DATE];
  const state = buildRun({ habits, untilTime: '10:07', ...runOptions });
  return {
    ...state,
    days: [addCompletion(oldDay, 'A'), addCompletion(state.days[TEST_DATE], 'B')],
  };
}

export function buildStorage(data = buildStoredData(), replacedEntries = {}) {
  return createMemoryStorage({ ...createStorageEntries(data), ...replacedEntries });
}

export function getCorruptCopies(storage) {
  return Object.entries(storage.getEntries()).filter(([key]) => key.startsWith('corrupt:'));
}

/** Returns { repository, launchData, saveStatuses }, where saveStatuses logs onSaveStatus. */
export async function launchRepository(storage, date = TEST_DATE) {
  const saveStatuses = [];
  const repository = createRepository({
    storage,
    clock: createStoppedClock('10:07', date),
    onSaveStatus: (hasFailed) => saveStatuses.push(hasFailed),
  });
  disposeFunctions.push(repository.dispose);
  const launchData = await repository.loadLaunchData(date);
  await repository.flush();
  return { repository, launchData, saveStatuses };
}

/** Launches on a copy of entries and returns everything that the app could then read. */
export async function readEverything(entries) {
  const { repository, launchData } = await launchRepository(createMemoryStorage(entries));
  const { summaries, problems: summaryProblems } = await repository.loadSummaries();
  const { days, problems: historyProblems } = await repository.readAllDays();
  const { settings, habits, timer } = launchData;
  const problems = [...launchData.problems, ...summaryProblems, ...historyProblems];
  return { settings, habits, timer, days, summaries, problems };
}

/** Starts the real store on storage with a stopped clock. Returns its services and actions. */
export async function launchStore(storage, { time = '10:07', date = TEST_DATE } = {}) {
  const services = createHeadlessFakeServices({ storage, clock: createStoppedClock(time, date) });
  const store = createAppStore(services);
  disposeFunctions.push(store.stop);
  await store.start();
  await waitForWrites();
  return { ...services, actions: store.actions, getState: store.getState };
}

export async function launchWithNotifications() {
  const app = await launchStore(buildStorage());
  app.notifier.setPermission(Permission.GRANTED);
  await app.actions.refreshPermission();
  await waitForWrites();
  return app;
}

export async function saveBackupText(app) {
  await app.actions.saveBackup();
  await waitForWrites();
  return app.fileSystem.getWrittenFiles().at(-1).text;
}

/** Returns storage and an array that receives a copy of its entries after every single write. */
export function recordWrites(storage) {
  const snapshots = [];
  function wrapWrite(write) {
    return async (...parameters) => {
      await write(...parameters);
      snapshots.push(storage.getEntries());
    };
  }
  return {
    snapshots,
    storage: {
      ...storage,
      setItem: wrapWrite(storage.setItem),
      removeItem: wrapWrite(storage.removeItem),
    },
  };
}
