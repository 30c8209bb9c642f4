import { DataActionStatus, RejectionCause } from '../../constants/backup';
import { LaunchStatus } from '../../constants/launch';
import { Appearance } from '../../constants/settings';
import { createFixtureEntries } from '../../dev/fixtures';
import { MAX_BACKUP_BYTES } from '../../storage/backup/backupFormat';
import { buildHabits, toTimeMs } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import {
  buildStorage,
  buildStoredData,
  disposeAll,
  getCorruptCopies,
  launchStore,
  launchWithNotifications,
  readEverything,
  saveBackupText,
  waitForWrites,
} from '../../test/storageHarness';
import { toIsoString } from '../../utils/dateKeys';

afterEach(disposeAll);

async function restoreText(app, text) {
  app.fileSystem.setPickedFile({ name: 'backup.json', text });
  const { backup } = await app.actions.pickBackup();
  const result = await app.actions.restoreBackup(backup);
  await waitForWrites();
  return result;
}

async function createBackupText(runOptions) {
  return saveBackupText(await launchStore(buildStorage(buildStoredData(runOptions))));
}

describe('pickBackup', () => {
  test('is canceled with the file picker', async () => {
    const { actions } = await launchStore(buildStorage());

    expect(await actions.pickBackup()).toEqual({ status: DataActionStatus.CANCELED });
  });

  test('rejects a file above the size limit before reading it', async () => {
    const { actions, fileSystem } = await launchStore(buildStorage());
    fileSystem.setPickedFile({ name: 'video.mp4', text: '', sizeBytes: MAX_BACKUP_BYTES + 1 });
    fileSystem.setReadError(new Error('readText must not be called'));

    expect(await actions.pickBackup()).toEqual({
      status: DataActionStatus.REJECTED,
      cause: RejectionCause.TOO_LARGE,
    });
  });

  test('writes nothing to storage', async () => {
    const { actions, fileSystem, storage } = await launchStore(createMemoryStorage());
    fileSystem.setPickedFile({ name: 'backup.json', text: await createBackupText() });

    await actions.pickBackup();

    expect(storage.getWrites()).toEqual([]);
  });
});

describe('restoreBackup', () => {
  test.each(['ten-years', 'irregular'])(
    'after a deletion gives identical %s data',
    async (name) => {
      const app = await launchStore(
        createMemoryStorage(createFixtureEntries(name, toTimeMs('09:00'))),
      );
      const listTexts = () =>
        Object.entries(app.storage.getEntries()).filter(([key]) => key !== 'manifest');
      const text = await saveBackupText(app);
      const expectedTexts = listTexts().map(([, storedText]) => storedText);

      await app.actions.deleteAllData();
      await restoreText(app, text);

      expect(listTexts().map(([, storedText]) => storedText)).toEqual(expectedTexts);
    },
  );

  test('restores every setting', async () => {
    const settings = {
      startTime: '08:00',
      endTime: '18:30',
      workingDays: [0, 2, 4],
      focusMinutes: 50,
      shortBreakMinutes: 10,
      longBreakMinutes: 45,
      autoStartFocus: false,
      keepScreenOn: true,
      soundOn: false,
      vibrateOn: false,
      breakAlerts: false,
      habitAlerts: false,
      dayStartReminder: true,
      skipRemindersOnceDone: true,
      appearance: Appearance.DARK,
      onboarded: true,
      lastBackupAt: toIsoString(toTimeMs('10:07')),
    };
    const app = await launchStore(createMemoryStorage());

    await restoreText(app, await createBackupText({ settings }));

    expect(app.getState().settings).toEqual(settings);
  });

  test("replaces the pending notifications with the backup's", async () => {
    const habits = buildHabits({ id: 'C', name: 'Stretch', reminderTime: '15:00' });
    const app = await launchWithNotifications();

    await restoreText(app, await createBackupText({ habits }));

    expect(app.notifier.getScheduledNotifications()).toMatchObject([{ fireAt: toTimeMs('15:00') }]);
  });

  test.each(['g2:phases:2027', 'g2:settings', 'manifest'])(
    'changes nothing if the write of %s is rejected',
    async (key) => {
      const app = await launchStore(buildStorage());
      const { setItem } = app.storage;
      jest
        .spyOn(app.storage, 'setItem')
        .mockImplementation((writtenKey, text) =>
          writtenKey.startsWith(key)
            ? Promise.reject(new Error('disk full'))
            : setItem(writtenKey, text),
        );

      const { status } = await restoreText(app, await createBackupText({ habits: [] }));

      expect(status).toBe(DataActionStatus.FAILED);
      expect(app.storage.getEntries()).toEqual(buildStorage().getEntries());
    },
  );

  test('replaces data that was unreadable at launch', async () => {
    const storage = buildStorage();
    storage.rejectReads('g1:');
    const app = await launchStore(storage);

    await restoreText(app, await createBackupText());

    expect(app.getState().launchStatus).toBe(LaunchStatus.READY);
  });

  test('keeps corrupt copies', async () => {
    const app = await launchStore(buildStorage(undefined, { 'g1:habits': '[' }));

    await restoreText(app, await createBackupText());

    expect(getCorruptCopies(app.storage)).toHaveLength(1);
  });

  test('discards a change that was made while it ran', async () => {
    const app = await launchStore(buildStorage());
    const backup = { ...buildStoredData({ habits: buildHabits('C'), untilTime: '18:00' }) };

    const restoring = app.actions.restoreBackup(backup);
    app.actions.deleteHabit('A');
    await restoring;
    await waitForWrites();

    expect((await readEverything(app.storage.getEntries())).habits).toEqual(backup.habits);
  });
});
