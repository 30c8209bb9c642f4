import { createRepository } from '../storage/repository';
import { toDateKey } from '../utils/dateKeys';
import { TEST_DATE } from './builders';
import { createFakeClock } from './fakes/clock';
import { createMemoryStorage } from './fakes/storage';

/** Saves { settings, habits, timer?, days? } to services.storage as the app would. */
export async function seedStorage({ storage, clock }, records) {
  const repository = createRepository({ storage, clock, onSaveStatus() {} });
  await repository.loadLaunchData(toDateKey(clock.getNowMs()));
  repository.saveChanges(records);
  await repository.flush();
  repository.dispose();
  storage.clearLog();
}

/** Returns what a launch would load from storage, without touching it: { settings, habits, ... }. */
export async function readStoredData(storage) {
  const repository = createRepository({
    storage: createMemoryStorage(storage.getEntries()),
    clock: createFakeClock(),
    onSaveStatus() {},
  });
  const launchData = await repository.loadLaunchData(TEST_DATE);
  repository.dispose();
  return launchData;
}

export async function readStoredSettings(storage) {
  return (await readStoredData(storage)).settings;
}
