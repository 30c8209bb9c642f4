import { LaunchStatus } from '../../constants/launch';
import { TEST_DATE, buildHabits, buildRun, buildSettings } from '../../test/builders';
import { MAX_VALUE_BYTES, createMemoryStorage } from '../../test/fakes/storage';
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

afterEach(disposeAll);

const SOURCE_KEYS = [
  'g1:settings',
  'g1:habits',
  'g1:dayRuns:2027-01',
  `g1:phases:${TEST_DATE}`,
  'g1:manualCompletions:2027-01',
];
const DERIVED_KEYS = ['manifest', 'g1:journal', 'g1:timerState', 'g1:dailySummaries:2027-01'];
const ALL_KEYS = [...SOURCE_KEYS, ...DERIVED_KEYS];

/** Returns changes that alter every key except the manifest. */
function buildChangesToEveryKey() {
  const { days, ...state } = buildRun({
    settings: { soundOn: false },
    habits: buildHabits('C'),
    startTime: '11:00',
    untilTime: '11:26',
  });
  return { ...state, days: Object.values(days) };
}

function omitKeys(entries, omittedKeys) {
  return Object.entries(entries).filter(
    ([key]) => !omittedKeys.includes(key) && !key.startsWith('corrupt:'),
  );
}

async function acceptAndOverwriteEveryKey(repository) {
  repository.acceptUnreadableData();
  repository.saveChanges(buildChangesToEveryKey());
  return repository.flush();
}

describe.each([
  ['corrupt JSON', '{"truncated'],
  ['the wrong shape', '42'],
])('a key with %s', (_fault, text) => {
  const buildFaultyStorage = (key) => buildStorage(undefined, { [key]: text });

  test.each(SOURCE_KEYS)('%s is reported', async (key) => {
    const { launchData } = await launchRepository(buildFaultyStorage(key));

    expect(launchData.problems).toEqual([expect.objectContaining({ key, cause: 'corrupt' })]);
  });

  test.each(SOURCE_KEYS)('%s leaves every other key unchanged at launch', async (key) => {
    const storage = buildFaultyStorage(key);

    await launchRepository(storage);

    expect(omitKeys(storage.getEntries(), [key])).toEqual(
      omitKeys(buildStorage().getEntries(), [key]),
    );
  });

  test.each(SOURCE_KEYS)('%s is not reported again after it was accepted', async (key) => {
    const storage = buildFaultyStorage(key);
    const { repository } = await launchRepository(storage);

    await repository.acceptUnreadableData();

    expect((await readEverything(storage.getEntries())).problems).toEqual([]);
  });

  test.each(DERIVED_KEYS)('%s is rebuilt silently', async (key) => {
    expect(await readEverything(buildFaultyStorage(key).getEntries())).toEqual(
      await readEverything(buildStorage().getEntries()),
    );
  });

  test.each(ALL_KEYS)('%s is copied exactly once over two launches', async (key) => {
    const storage = buildFaultyStorage(key);
    await launchRepository(storage, '2027-01-12');

    await acceptAndOverwriteEveryKey((await launchRepository(storage)).repository);

    expect(getCorruptCopies(storage)).toEqual([
      [expect.stringMatching(`^corrupt:${key}:\\d+$`), text],
    ]);
  });

  test.each(ALL_KEYS)('%s is not overwritten while its copy fails', async (key) => {
    const storage = buildFaultyStorage(key);
    storage.rejectWrites('corrupt:');

    await acceptAndOverwriteEveryKey((await launchRepository(storage)).repository);

    expect(storage.getEntries()[key]).toBe(text);
  });
});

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
