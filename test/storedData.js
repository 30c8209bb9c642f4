import { createRepository } from '../storage/repository';
import { TEST_DATE } from './builders';
import { createFakeClock } from './fakes/clock';
import { createMemoryStorage } from './fakes/storage';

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
