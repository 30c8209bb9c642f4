import { createEmptyDay } from '../../domain/days';
import { getDailySummary, summarizeDay } from '../../domain/stats/dailySummaries';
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

describe('summaries', () => {
  const SUMMARIES_KEY = 'g1:dailySummaries:2026-11';
  const expectedSummary = summarizeDay(buildStoredData().days[0]);

  function buildStorageWithoutSummaries() {
    const { [SUMMARIES_KEY]: _removedText, ...entries } = buildStorage().getEntries();
    return createMemoryStorage(entries);
  }

  async function loadOldSummary(storage) {
    return getDailySummary((await readEverything(storage.getEntries())).summaries, OLD_DATE);
  }

  test('a missing month is rebuilt from its records', async () => {
    expect(await loadOldSummary(buildStorageWithoutSummaries())).toEqual(expectedSummary);
  });

  test('a save into a missing month keeps the summaries of its other dates', async () => {
    const storage = buildStorageWithoutSummaries();
    const { repository } = await launchRepository(storage);

    repository.saveChanges({ days: [buildCompletedDay('2026-11-17')] });
    await repository.flush();

    expect(await loadOldSummary(storage)).toEqual(expectedSummary);
  });

  test('a month is not stored while one of its records cannot be read', async () => {
    const storage = buildStorageWithoutSummaries();
    const { repository } = await launchRepository(storage);
    storage.rejectReads(`phases:${OLD_DATE}`);

    await repository.loadSummaries();
    await repository.flush();

    expect(await loadOldSummary(storage)).toEqual(expectedSummary);
  });

  test('a save does not complete a missing month while a record cannot be read', async () => {
    const storage = buildStorageWithoutSummaries();
    const { repository } = await launchRepository(storage);
    storage.rejectReads(`phases:${OLD_DATE}`);

    repository.saveChanges({ days: [buildCompletedDay('2026-11-17')] });
    await repository.flush();

    expect(await loadOldSummary(storage)).toEqual(expectedSummary);
  });

  test('a summary that disagrees with today is repaired at launch', async () => {
    const key = 'g1:dailySummaries:2027-01';
    const storage = buildStorage(undefined, { [key]: '{"habitIds":[],"days":{}}' });

    await launchRepository(storage);

    expect(storage.getEntries()[key]).toBe(buildStorage().getEntries()[key]);
  });

  test('a summary that disagrees with a loaded day is repaired', async () => {
    const staleText = JSON.stringify({ habitIds: [], days: { [OLD_DATE]: [1, 1] } });
    const storage = buildStorage(undefined, { [SUMMARIES_KEY]: staleText });
    const { repository } = await launchRepository(storage);

    await repository.loadDay(OLD_DATE);
    await repository.flush();

    expect(await loadOldSummary(storage)).toEqual(expectedSummary);
  });
});
