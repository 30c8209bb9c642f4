import { DataActionStatus } from '../../constants/backup';
import { createFixtureEntries } from '../../dev/fixtures';
import { toTimeMs } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import {
  buildStorage,
  disposeAll,
  launchStore,
  OLD_DATE,
  saveBackupText,
} from '../../test/storageHarness';
import { toIsoString } from '../../utils/dateKeys';

afterEach(disposeAll);

const CORRUPT_OLD_DAY = { [`g1:phases:${OLD_DATE}`]: '[' };

describe('saveBackup', () => {
  test('writes a JSON file that is named after the date', async () => {
    const { actions, fileSystem } = await launchStore(buildStorage());

    await actions.saveBackup();

    expect(fileSystem.getWrittenFiles()).toMatchObject([
      { fileName: 'interlude-backup-2027-01-11.json', mimeType: 'application/json' },
    ]);
  });

  test('sets lastBackupAt', async () => {
    const { actions, getState } = await launchStore(buildStorage());

    await actions.saveBackup();

    expect(getState().settings.lastBackupAt).toBe(toIsoString(toTimeMs('10:07')));
  });

  test('is canceled with the directory picker', async () => {
    const { actions, fileSystem } = await launchStore(buildStorage());
    fileSystem.setDirectoryPickCanceled(true);

    expect(await actions.saveBackup()).toEqual({ status: DataActionStatus.CANCELED });
  });

  test('fails without setting lastBackupAt if the file cannot be written', async () => {
    const { actions, fileSystem, getState } = await launchStore(buildStorage());
    fileSystem.setWriteError(new Error('write failed'));

    const { status } = await actions.saveBackup();

    expect([status, getState().settings.lastBackupAt]).toEqual([DataActionStatus.FAILED, null]);
  });

  test('writes no file if the user declines to omit unreadable history', async () => {
    const { actions, dialogs, fileSystem } = await launchStore(
      buildStorage(undefined, CORRUPT_OLD_DAY),
    );
    dialogs.setAnswer(false);

    await actions.saveBackup();

    expect(fileSystem.getWrittenFiles()).toEqual([]);
  });

  test('reports the unreadable history that the user agreed to omit', async () => {
    const { actions } = await launchStore(buildStorage(undefined, CORRUPT_OLD_DAY));

    expect((await actions.saveBackup()).problems).toMatchObject([{ date: OLD_DATE }]);
  });

  test('includes changes that storage rejected', async () => {
    const app = await launchStore(buildStorage());
    app.storage.rejectWrites();
    await app.actions.addManualCompletion({ habitId: 'A', date: '2025-05-05' });

    expect(JSON.parse(await saveBackupText(app)).days[0].date).toBe('2025-05-05');
  });

  test('reports progress that rises from 0 to 1', async () => {
    const entries = createFixtureEntries('sample', toTimeMs('09:00'));
    const { actions } = await launchStore(createMemoryStorage(entries));
    const fractions = [];

    await actions.saveBackup((fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
  });
});

test('exportHistory writes a CSV file that is named after the date', async () => {
  const { actions, fileSystem } = await launchStore(buildStorage());

  await actions.exportHistory();

  expect(fileSystem.getWrittenFiles()).toMatchObject([
    { fileName: 'interlude-history-2027-01-11.csv', mimeType: 'text/csv' },
  ]);
});
