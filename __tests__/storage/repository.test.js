import { DEFAULT_SETTINGS } from '../../constants/settings';
import { SECOND_MS } from '../../constants/time';
import { createFixtureEntries } from '../../dev/fixtures';
import { createEmptyDay } from '../../domain/days';
import { TEST_DATE, buildHabits, buildSettings, toTimeMs } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import {
  OLD_DATE,
  buildStorage,
  buildStoredData,
  disposeAll,
  launchRepository,
  readEverything,
} from '../../test/storageHarness';

afterEach(() => {
  disposeAll();
  jest.useRealTimers();
});

function buildCompletedDay(date) {
  return { ...createEmptyDay(date), manualCompletions: [{ habitId: 'A', date }] };
}

function listWrittenKeys(storage) {
  return storage.getWrites().map(({ key }) => key);
}

describe('launch', () => {
  test('empty storage loads the defaults without problems', async () => {
    const { launchData } = await launchRepository(createMemoryStorage());

    expect(launchData).toMatchObject({ settings: DEFAULT_SETTINGS, timer: null, problems: [] });
  });

  test.each([
    ['empty', () => createMemoryStorage()],
    ['consistent', () => buildStorage()],
  ])('%s storage is not written', async (_name, createStorage) => {
    const storage = createStorage();

    await launchRepository(storage);

    expect(storage.getWrites()).toEqual([]);
  });

  test('the date of a run that has been open for two months is loaded', async () => {
    const { launchData } = await launchRepository(buildStorage(), '2027-03-11');

    expect(Object.keys(launchData.days)).toEqual([TEST_DATE, '2027-03-10', '2027-03-11']);
  });

  test('the same keys are read after ten weeks and after a year of history', async () => {
    const [shortHistory, longHistory] = ['sample', 'one-year'].map((name) =>
      createMemoryStorage(createFixtureEntries(name, toTimeMs('09:00'))),
    );

    await Promise.all([launchRepository(shortHistory), launchRepository(longHistory)]);

    expect(longHistory.getReadKeys()).toEqual(shortHistory.getReadKeys());
  });

  test('consistent storage takes two round trips', async () => {
    const storage = buildStorage();
    const spies = ['getItem', 'multiGet', 'getAllKeys'].map((name) => jest.spyOn(storage, name));

    await launchRepository(storage);

    expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(2);
  });
});

describe('saveChanges', () => {
  test('saved values are loaded by the next launch', async () => {
    const storage = createMemoryStorage();
    const { repository } = await launchRepository(storage);
    const data = buildStoredData();

    repository.saveChanges(data);
    await repository.flush();

    expect(await readEverything(storage.getEntries())).toMatchObject({ ...data, problems: [] });
  });

  test('unchanged values are not written', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);

    repository.saveChanges({ ...buildStoredData(), settings: buildSettings({ soundOn: false }) });
    await repository.flush();

    expect(listWrittenKeys(storage)).toEqual(['g1:settings']);
  });

  test('the other dates of the month are kept', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    const [oldDay, today] = buildStoredData().days;
    const newDay = buildCompletedDay('2026-11-17');

    repository.saveChanges({ days: [newDay] });
    await repository.flush();

    expect((await readEverything(storage.getEntries())).days).toEqual([oldDay, newDay, today]);
  });

  test('a read sees a save that is still queued', async () => {
    const { repository } = await launchRepository(buildStorage());

    repository.saveChanges({ days: [buildCompletedDay(OLD_DATE)] });

    expect((await repository.loadDay(OLD_DATE)).day).toEqual(buildCompletedDay(OLD_DATE));
  });

  test('a read sees a save whose write was rejected', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    storage.rejectWrites();

    repository.saveChanges({ days: [buildCompletedDay('2025-05-05')] });

    expect((await repository.readAllDays()).days[0]).toEqual(buildCompletedDay('2025-05-05'));
  });

  test('a rejected write is retried without another save', async () => {
    const storage = buildStorage();
    const { repository, saveStatuses } = await launchRepository(storage);
    jest.useFakeTimers();
    storage.rejectWrites();
    repository.saveChanges({ habits: buildHabits('C') });
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    storage.clearFaults();
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(saveStatuses).toEqual([true, false]);
  });

  test('the retry delay doubles from 1 second up to 30', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    jest.useFakeTimers({ now: 0 });
    const attemptSeconds = [];
    jest.spyOn(storage, 'setItem').mockImplementation(async () => {
      attemptSeconds.push(Date.now() / SECOND_MS);
      throw new Error('disk full');
    });

    repository.saveChanges({ habits: [] });
    await jest.advanceTimersByTimeAsync(100 * SECOND_MS);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('a save into a month whose read was rejected is completed by the retry', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    storage.rejectReads('2025-05');
    repository.saveChanges({ days: [buildCompletedDay('2025-05-05')] });
    await repository.flush();

    storage.clearFaults();
    await repository.flush();

    expect((await readEverything(storage.getEntries())).days[0].date).toBe('2025-05-05');
  });

  test('a save between deleteAllData and the next launch is not written', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    await repository.deleteAllData();

    repository.saveChanges(buildStoredData());
    await repository.flush();

    expect(storage.getEntries()).toEqual({});
  });

  test('dispose stops the retries', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    jest.useFakeTimers();
    storage.rejectWrites();
    repository.saveChanges({ habits: [] });
    await repository.flush();

    repository.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a replayed journal of one key does not undo a later save of that key', async () => {
    const storage = buildStorage(undefined, { 'g1:journal': '{"habits":[]}' });
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('removeItem failed'));
    const { repository } = await launchRepository(storage);

    repository.saveChanges({ habits: buildHabits('C') });
    await repository.flush();

    expect((await readEverything(storage.getEntries())).habits).toEqual(buildHabits('C'));
  });

  test('a journal that could not be removed does not undo a later save', async () => {
    const storage = buildStorage();
    const { repository } = await launchRepository(storage);
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('removeItem failed'));
    repository.saveChanges({ habits: [], settings: buildSettings({ soundOn: false }) });
    await repository.flush();

    repository.saveChanges({ habits: buildHabits('C') });
    await repository.flush();

    expect((await readEverything(storage.getEntries())).habits).toEqual(buildHabits('C'));
  });
});
