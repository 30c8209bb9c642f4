import { screen } from 'expo-router/testing-library';
import { Permission } from '../../constants/notifications';
import { renderWithBackup } from '../../test/renderWithData';
import { readStoredData } from '../../test/storedData';

async function chooseBackup({ press, pressAndWait }) {
  await press('Restore a backup');
  await pressAndWait('Choose a file');
}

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
