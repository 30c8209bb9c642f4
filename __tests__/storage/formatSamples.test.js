import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '../../constants/time';
import { parseBackup } from '../../storage/backup/parseBackup';
import { buildStorage, disposeAll, readEverything } from '../../test/storageHarness';

// The samples are what format version 1 wrote. Every later release must open them unchanged.

afterEach(disposeAll);

function readSample(fileName) {
  return readFileSync(require.resolve(`../../test/formatSamples/${fileName}`), 'utf8');
}

function loadStorageSample() {
  return readEverything(JSON.parse(readSample('storageV1.json')));
}

async function loadBackupSample() {
  return readEverything(buildStorage(await parseBackup(readSample('backupV1.json'))).getEntries());
}

describe.each([
  ['storage', loadStorageSample],
  ['backup', loadBackupSample],
])('the version 1 %s sample', (_name, loadSample) => {
  test('loads without problems', async () => {
    expect((await loadSample()).problems).toEqual([]);
  });

  test('keeps its settings', async () => {
    expect((await loadSample()).settings).toMatchObject({
      endTime: '16:30',
      workingDays: [1, 2, 3, 4, 5],
    });
  });

  test('keeps its habits', async () => {
    expect((await loadSample()).habits).toMatchObject([
      { name: 'Drink water', category: 'Health', reminderTime: '15:00', archived: false },
      { name: 'Stretch', category: null, archived: true },
    ]);
  });

  test('keeps its records', async () => {
    const { days } = await loadSample();

    expect(days.map((day) => [day.date, day.phases.length, day.manualCompletions.length])).toEqual([
      ['2026-12-31', 5, 1],
      ['2027-01-11', 3, 0],
    ]);
  });

  test('keeps its statistics', async () => {
    const { habits, summaries } = await loadSample();

    expect(summaries['2026-12']['2026-12-31']).toEqual({
      focusMs: 50 * MINUTE_MS,
      sessionCount: 1,
      completionCounts: { [habits[0].id]: 1, [habits[1].id]: 1 },
    });
  });
});

test('the version 1 storage sample keeps its paused timer', async () => {
  expect((await loadStorageSample()).timer).toMatchObject({
    focusCount: 1,
    pausedAt: '2027-01-11T08:40:00.000Z',
  });
});
