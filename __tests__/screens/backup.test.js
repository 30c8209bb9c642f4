import { screen } from 'expo-router/testing-library';
import { Permission } from '../../constants/notifications';
import { SECOND_MS } from '../../constants/time';
import { buildHabits, buildRun } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { readStoredData } from '../../test/storedData';

const HISTORY_DATE = '2027-01-04';

/** Opens Settings with two habits, one full day of history and a start time of 08:00. */
async function renderWithData() {
  const habits = buildHabits('Stretch', { id: 'Walk', name: 'Walk', reminderTime: '15:00' });
  const { days } = buildRun({ date: HISTORY_DATE, untilTime: '18:00', habits });
  const app = await renderApp({
    route: '/settings',
    settings: { startTime: '08:00' },
    habits,
    days: Object.values(days),
  });

  /** Presses name and runs the timers between the batches of a data action. */
  async function pressAndWait(name) {
    await app.press(name);
    await app.advanceTime(SECOND_MS);
  }

  return { ...app, pressAndWait };
}

async function saveBackup({ fileSystem, press, pressAndWait }) {
  await press(/^Save a backup/);
  await pressAndWait('Choose a folder');
  return fileSystem.getWrittenFiles()[0];
}

/** Saves a backup and returns to Settings; the file picker will return transformFile's result. */
async function renderWithBackup(transformFile = (file) => file) {
  const app = await renderWithData();
  const { fileName, text } = await saveBackup(app);
  await app.press('Done');
  app.fileSystem.setPickedFile(transformFile({ name: fileName, text }));
  return app;
}

async function chooseBackup({ press, pressAndWait }) {
  await press('Restore a backup');
  await pressAndWait('Choose a file');
}

describe('Save a backup', () => {
  test('the contents are listed before a file is written', async () => {
    const { fileSystem, press } = await renderWithData();

    await press(/^Save a backup/);

    expect(screen.getByText('Names, notes, categories and reminders')).toBeOnTheScreen();
    expect(fileSystem.getWrittenFiles()).toEqual([]);
  });

  test('the result names the saved file', async () => {
    await saveBackup(await renderWithData());

    expect(screen.getByText('interlude-backup-2027-01-11.json')).toBeOnTheScreen();
  });

  test('Settings shows the date of the last backup', async () => {
    await renderWithBackup();

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  });

  test('a pending write shows progress and hides Back', async () => {
    const app = await renderWithData();
    const writeFile = () => new Promise(() => {});
    jest.spyOn(app.fileSystem, 'pickDirectory').mockResolvedValue({ writeFile });

    await saveBackup(app);

    expect(screen.getByRole('progressbar', { name: 'Saving…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test('a canceled directory picker shows no error', async () => {
    const app = await renderWithData();
    app.fileSystem.setDirectoryPickCanceled(true);

    await saveBackup(app);

    expect(screen.getByText('Keep a copy of everything')).toBeOnTheScreen();
  });

  test('a rejected file write is reported', async () => {
    const app = await renderWithData();
    app.fileSystem.setWriteError(new Error('No space left on device.'));

    await saveBackup(app);

    expect(screen.getByText('The file was not saved')).toBeOnTheScreen();
  });

  test('a backup that omits unreadable history is reported as incomplete', async () => {
    const app = await renderWithData();
    app.storage.rejectReads(`phases:${HISTORY_DATE}`);

    await saveBackup(app);

    expect(screen.getByText('History that could not be read is left out.')).toBeOnTheScreen();
  });
});

test('Export history writes a CSV file', async () => {
  const { fileSystem, press, pressAndWait } = await renderWithData();
  await press(/^Export history/);

  await pressAndWait('Choose a folder');

  expect(fileSystem.getWrittenFiles()).toMatchObject([{ mimeType: 'text/csv' }]);
  expect(screen.getByText('History exported')).toBeOnTheScreen();
});

describe('Restore a backup', () => {
  test('the preview shows the date, habit count and day count', async () => {
    await chooseBackup(await renderWithBackup());

    expect(screen.getByText('11 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  test('a confirmed restore replaces a later change', async () => {
    const app = await renderWithBackup();
    await app.pickTime('Starts', '07:00');
    await chooseBackup(app);

    await app.pressAndWait('Restore this backup');
    await app.press('Go to Today');
    await app.openTab('Settings');

    expect(screen.getByRole('button', { name: 'Starts, 08:00' })).toBeOnTheScreen();
  });

  test('a declined confirmation writes nothing', async () => {
    const app = await renderWithBackup();
    await chooseBackup(app);
    app.dialogs.setAnswer(false);
    app.storage.clearLog();

    await app.pressAndWait('Restore this backup');

    expect(app.storage.getWrites()).toEqual([]);
  });

  test('a full disk is reported', async () => {
    const app = await renderWithBackup();
    await chooseBackup(app);
    app.storage.rejectWrites('g2:phases');

    await app.pressAndWait('Restore this backup');

    expect(screen.getByText('The backup was not restored')).toBeOnTheScreen();
  });

  test('a restore from Onboarding opens Today with the saved habits', async () => {
    const app = await renderWithBackup();
    const { habits: expectedHabits } = await readStoredData(app.storage);
    await app.pressAndWait('Delete all data');
    await chooseBackup(app);

    await app.pressAndWait('Restore this backup');
    await app.press('Go to Today');

    expect(screen).toHavePathname('/');
    expect((await readStoredData(app.storage)).habits).toEqual(expectedHabits);
  });

  test('a restore from the recovery screen brings back corrupt habits', async () => {
    const app = await renderWithBackup();
    const { habits: expectedHabits } = await readStoredData(app.storage);
    await app.restartApp(0, { beforeLaunch: () => app.storage.setItem('g1:habits', '[{') });
    await chooseBackup(app);

    await app.pressAndWait('Restore this backup');

    expect((await readStoredData(app.storage)).habits).toEqual(expectedHabits);
  });

  test('a restore with an undetermined permission offers the system prompt', async () => {
    const app = await renderWithBackup();
    app.notifier.setPermission(Permission.UNDETERMINED);
    await app.restartApp(0, { route: '/settings' });
    await chooseBackup(app);

    await app.pressAndWait('Restore this backup');

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', () => ({ text: '' })],
    ['This file is incomplete', ({ text }) => ({ text: text.slice(0, 200) })],
    ['This is not an Interlude backup', () => ({ text: 'Date,Type' })],
    ['This file is too large', ({ text }) => ({ text, sizeBytes: 101 * 1024 * 1024 })],
    [
      'This backup is from a newer version',
      ({ text }) => ({ text: text.replace('"formatVersion":1', '"formatVersion":2') }),
    ],
    [
      'A session on 4 January 2027 could not be read. Try an earlier backup.',
      ({ text }) => ({ text: text.replace('"kind":"Focus"', '"kind":7') }),
    ],
  ])('a rejected file shows "%s"', async (expectedText, transformFile) => {
    await chooseBackup(await renderWithBackup(transformFile));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a rejected file read is reported', async () => {
    const app = await renderWithBackup();
    app.fileSystem.setReadError(new Error('Permission denied.'));

    await chooseBackup(app);

    expect(screen.getByText('This file could not be opened')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('a confirmed deletion opens Onboarding with the default times', async () => {
    const { pressAndWait } = await renderWithData();

    await pressAndWait('Delete all data');

    expect(screen).toHavePathname('/onboarding');
    expect(screen.getByRole('button', { name: 'Starts, 09:00' })).toBeOnTheScreen();
  });

  test('a confirmed deletion removes every key', async () => {
    const { pressAndWait, storage } = await renderWithData();

    await pressAndWait('Delete all data');

    expect(storage.getEntries()).toEqual({});
  });

  test('a confirmed deletion cancels every notification', async () => {
    const { notifier, pressAndWait } = await renderWithData();

    await pressAndWait('Delete all data');

    expect(notifier.getScheduledNotifications()).toEqual([]);
  });

  test('a declined confirmation writes nothing', async () => {
    const { dialogs, pressAndWait, storage } = await renderWithData();
    dialogs.setAnswer(false);

    await pressAndWait('Delete all data');

    expect(storage.getWrites()).toEqual([]);
  });

  test('a rejected write is reported', async () => {
    const { pressAndWait, storage } = await renderWithData();
    storage.rejectWrites();

    await pressAndWait('Delete all data');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});
