import { LaunchStatus } from '../../constants/launch';
import { TEST_DATE, buildRun } from '../../test/builders';
import { MAX_VALUE_BYTES } from '../../test/fakes/storage';
import {
  OLD_DATE,
  buildStorage,
  buildStoredData,
  disposeAll,
  getCorruptCopies,
  launchRepository,
  launchStore,
  readEverything,
} from '../../test/storageHarness';
import {
  ALL_KEYS,
  SOURCE_KEYS,
  acceptAndOverwriteEveryKey,
  buildChangesToEveryKey,
} from '../../test/storageKeys';

afterEach(disposeAll);

describe('a rejected read', () => {
  async function launchWithRejectedRead(key) {
    const storage = buildStorage();
    storage.rejectReads(key);
    return { storage, ...(await launchRepository(storage)) };
  }

  const REPORTED_KEYS = [...SOURCE_KEYS, 'manifest', 'g1:journal'];

  test.each(REPORTED_KEYS)('of %s is the only problem', async (key) => {
    const { launchData } = await launchWithRejectedRead(key);

    expect(launchData.problems).toEqual([expect.objectContaining({ key, cause: 'readFailed' })]);
  });

  test.each(REPORTED_KEYS)('of %s blocks every write', async (key) => {
    const { storage, repository } = await launchWithRejectedRead(key);

    repository.saveChanges(buildChangesToEveryKey());
    await repository.flush();

    expect(storage.getWrites()).toEqual([]);
  });

  test.each(REPORTED_KEYS)('of %s loses nothing after "Try again" succeeds', async (key) => {
    const { storage, repository } = await launchWithRejectedRead(key);
    repository.saveChanges(buildChangesToEveryKey());

    storage.clearFaults();
    await repository.loadLaunchData(TEST_DATE);
    await repository.flush();

    expect(storage.getEntries()).toEqual(buildStorage().getEntries());
  });

  test.each(REPORTED_KEYS)('of %s allows writes once it is accepted', async (key) => {
    const { repository } = await launchWithRejectedRead(key);

    expect(await acceptAndOverwriteEveryKey(repository)).toBe(true);
  });

  test.each(['g1:timerState', 'g1:dailySummaries:2027-01'])(
    'of %s is rebuilt silently',
    async (key) => {
      const { repository, launchData } = await launchWithRejectedRead(key);
      const { timer, summaries } = await readEverything(buildStorage().getEntries());

      expect({ ...launchData, ...(await repository.loadSummaries()) }).toMatchObject({
        timer,
        summaries,
        problems: [],
      });
    },
  );

  test('of an accepted key that is readable again is copied before the overwrite', async () => {
    const { storage, repository } = await launchWithRejectedRead('g1:habits');
    const originalText = storage.getEntries()['g1:habits'];

    storage.clearFaults();
    await acceptAndOverwriteEveryKey(repository);

    expect(getCorruptCopies(storage).map(([, text]) => text)).toEqual([originalText]);
  });

  test('of the phases causes no repair of the open run if they are readable again', async () => {
    const { storage, repository } = await launchWithRejectedRead(`g1:phases:${TEST_DATE}`);

    storage.clearFaults();
    await repository.acceptUnreadableData();

    expect(storage.getWrites()).toEqual([]);
  });

  test('of an accepted key is copied if storage recovers before the retry', async () => {
    const { storage, repository } = await launchWithRejectedRead('g1:habits');
    const originalText = storage.getEntries()['g1:habits'];
    storage.rejectWrites();
    await repository.acceptUnreadableData();

    storage.clearFaults();
    await repository.flush();

    expect(getCorruptCopies(storage).map(([, text]) => text)).toEqual([originalText]);
  });

  test('of an oversized value does not hide the other keys of its multiGet', async () => {
    const storage = buildStorage(undefined, { 'g1:settings': ' '.repeat(MAX_VALUE_BYTES + 1) });

    const { launchData } = await launchRepository(storage);

    expect(launchData.habits).toEqual(buildStoredData().habits);
  });

  test('of an old date gives no day and names the date', async () => {
    const { repository } = await launchWithRejectedRead(`phases:${OLD_DATE}`);

    expect(await repository.loadDay(OLD_DATE)).toMatchObject({
      day: null,
      problems: [{ kind: 'history', date: OLD_DATE }],
    });
  });

  test('of an old month blocks a save into that month', async () => {
    const { storage, repository } = await launchWithRejectedRead('dayRuns:2026-11');

    repository.saveChanges({ days: Object.values(buildRun({ date: '2026-11-17' }).days) });
    await repository.flush();

    expect(storage.getWrites()).toEqual([]);
  });

  test('of every key and of the key list still launches', async () => {
    const storage = buildStorage();
    storage.rejectReads();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('getAllKeys failed'));

    const { getState } = await launchStore(storage);

    expect(getState().launchStatus).toBe(LaunchStatus.UNREADABLE);
  });
});

describe.each(ALL_KEYS.filter((key) => key !== 'manifest'))('a rejected write of %s', (key) => {
  async function saveWithRejectedWrite() {
    const storage = buildStorage();
    const launched = await launchRepository(storage);
    storage.rejectWrites(key);
    launched.repository.saveChanges(buildChangesToEveryKey());
    await launched.repository.flush();
    return { storage, ...launched };
  }

  test('is reported', async () => {
    expect((await saveWithRejectedWrite()).saveStatuses).toEqual([true]);
  });

  test('is completed by the retry', async () => {
    const { storage, repository } = await saveWithRejectedWrite();
    const { days, ...state } = buildChangesToEveryKey();

    storage.clearFaults();
    await repository.flush();

    expect(await readEverything(storage.getEntries())).toMatchObject({
      ...state,
      days: [buildStoredData().days[0], ...days],
    });
  });
});
