import { screen } from 'expo-router/testing-library';
import {
  HISTORY_DATE,
  renderWithBackup,
  renderWithData,
  saveBackup,
} from '../../test/renderWithData';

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
