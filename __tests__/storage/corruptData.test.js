import {
  buildStorage,
  disposeAll,
  getCorruptCopies,
  launchRepository,
  OLD_DATE,
  readEverything,
} from '../../test/storageHarness';
import {
  ALL_KEYS,
  DERIVED_KEYS,
  SOURCE_KEYS,
  acceptAndOverwriteEveryKey,
} from '../../test/storageKeys';

afterEach(disposeAll);

function omitKeys(entries, omittedKeys) {
  return Object.entries(entries).filter(
    ([key]) => !omittedKeys.includes(key) && !key.startsWith('corrupt:'),
  );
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

test('a second corrupt value in the same millisecond gets its own copy', async () => {
  const storage = buildStorage(undefined, { 'g1:habits': '[' });
  await launchRepository(storage);
  await storage.setItem('g1:habits', '{');

  await launchRepository(storage);

  expect(getCorruptCopies(storage).map(([, text]) => text)).toEqual(['[', '{']);
});

test('loading a corrupt old date leaves its value and its summary', async () => {
  const storage = buildStorage(undefined, { [`g1:phases:${OLD_DATE}`]: '[' });
  const entries = storage.getEntries();
  const { repository } = await launchRepository(storage);

  await repository.loadDay(OLD_DATE);
  await repository.flush();

  expect(storage.getEntries()).toMatchObject(entries);
});
