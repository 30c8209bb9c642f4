import { LaunchStatus } from '../../constants/launch';
import { buildSettings } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import {
  buildStorage,
  buildStoredData,
  disposeAll,
  launchRepository,
  launchStore,
  OLD_DATE,
  readEverything,
} from '../../test/storageHarness';
import { acceptAndOverwriteEveryKey } from '../../test/storageKeys';

afterEach(disposeAll);

describe('the manifest', () => {
  const NEWER_MANIFEST = { manifest: '{"formatVersion":2}' };

  test('of a newer format is reported', async () => {
    const { getState } = await launchStore(buildStorage(undefined, NEWER_MANIFEST));

    expect(getState().launchStatus).toBe(LaunchStatus.NEWER_FORMAT);
  });

  test('of a newer format blocks every write', async () => {
    const storage = buildStorage(undefined, NEWER_MANIFEST);
    const { repository } = await launchRepository(storage);

    await acceptAndOverwriteEveryKey(repository);
    await Promise.allSettled([
      repository.replaceAllData(buildStoredData()),
      repository.deleteAllData(),
    ]);

    expect(storage.getWrites()).toEqual([]);
  });

  test('is rebuilt without removing an incomplete generation', async () => {
    const storage = buildStorage(undefined, { manifest: '', 'g2:habits': '[]' });

    await launchRepository(storage);

    expect(storage.getEntries()).toMatchObject({
      ...buildStorage().getEntries(),
      'g2:habits': '[]',
    });
  });

  test.each([
    ['the highest generation with settings', { 'g1:settings': '{}', 'g2:settings': '{}' }, 2],
    ['the lowest generation if none has settings', { 'g1:habits': '[]', 'g2:habits': '[]' }, 1],
  ])('is rebuilt to name %s', async (_rule, entries, expectedGeneration) => {
    const storage = createMemoryStorage({ ...entries, manifest: '' });

    await launchRepository(storage);

    expect(JSON.parse(storage.getEntries().manifest).activeGeneration).toBe(expectedGeneration);
  });

  test('that was rebuilt leaves no key of an incomplete generation in a restore', async () => {
    const storage = buildStorage(undefined, { manifest: '', [`g2:phases:${OLD_DATE}`]: '[' });
    const { repository } = await launchRepository(storage);

    await repository.replaceAllData({ settings: buildSettings(), habits: [], days: [] });

    expect((await readEverything(storage.getEntries())).problems).toEqual([]);
  });

  test('blocks a restore while neither it nor the key list can be read', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    storage.rejectReads('manifest');
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('getAllKeys failed'));

    await expect(repository.replaceAllData(buildStoredData())).rejects.toThrow('manifest');
  });

  test('is written before the first data of a new installation', async () => {
    const storage = createMemoryStorage();
    const { repository } = await launchRepository(storage);
    storage.rejectWrites('manifest');

    repository.saveChanges({ settings: buildSettings() });
    await repository.flush();

    expect(storage.getEntries()).toEqual({});
  });
});
