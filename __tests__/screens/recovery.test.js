import { screen } from 'expo-router/testing-library';
import { buildHabits, buildRun } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { readStoredSettings } from '../../test/storedData';

describe('at launch', () => {
  async function relaunchAfter(injectFault) {
    const app = await renderApp({
      settings: { startTime: '08:00' },
      habits: buildHabits('Stretch'),
    });
    await app.restartApp(0, { beforeLaunch: () => injectFault(app.storage) });
    return app;
  }

  const corruptHabits = (storage) => storage.setItem('g1:habits', '[{"id":');
  const rejectHabitsRead = (storage) => storage.rejectReads('habits');

  test.each([
    ['habits', 'Your habits'],
    ['settings', 'Your settings'],
    ['phases', 'Some recent history'],
    ['journal', 'Your last change'],
    ['manifest', 'The index of your data'],
  ])('a rejected read of %s is named "%s"', async (keyPattern, expectedTitle) => {
    await relaunchAfter((storage) => storage.rejectReads(keyPattern));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('corrupt habits show the consequence for history', async () => {
    await relaunchAfter(corruptHabits);

    expect(screen.getByText(/will show as “Deleted habit”/)).toBeOnTheScreen();
  });

  test('Try again opens Today once the read succeeds', async () => {
    const { press, storage } = await relaunchAfter(rejectHabitsRead);
    storage.clearFaults();

    await press('Try again');

    expect(screen).toHavePathname('/');
  });

  test.each([
    ['a rejected read', rejectHabitsRead],
    ['corrupt JSON', corruptHabits],
  ])('Try again reports %s that persists', async (_, injectFault) => {
    const { press } = await relaunchAfter(injectFault);

    await press('Try again');

    expect(screen.getByText(/still could not be read/)).toBeOnTheScreen();
  });

  test('Restore a backup opens the restore screen', async () => {
    const { press } = await relaunchAfter(corruptHabits);

    await press('Restore a backup');

    expect(screen).toHavePathname('/restore');
  });

  test('continuing prefills the readable settings', async () => {
    const { press } = await relaunchAfter(corruptHabits);

    await press('Continue without it');

    expect(screen.getByRole('button', { name: 'Starts, 08:00' })).toBeOnTheScreen();
  });

  test('nothing is written before the schedule is confirmed', async () => {
    const { press, storage } = await relaunchAfter(rejectHabitsRead);

    await press('Continue without it');

    expect(storage.getWrites()).toEqual([]);
  });

  test('a relaunch after confirming the schedule opens Today', async () => {
    const { press, restartApp } = await relaunchAfter(corruptHabits);
    await press('Continue without it');
    await press('Continue');

    await restartApp();

    expect(screen).toHavePathname('/');
  });

  test('a newer format offers nothing but the request to update', async () => {
    await relaunchAfter((storage) => storage.setItem('manifest', '{"formatVersion":2}'));

    expect(screen.getByRole('heading', { name: 'Update Interlude' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('in older history', () => {
  const HISTORY_DATE = '2026-11-02';
  const PHASES_KEY = `g1:phases:${HISTORY_DATE}`;

  async function openAfter(route, injectFault) {
    const { days } = buildRun({ date: HISTORY_DATE, untilTime: '18:00' });
    const app = await renderApp({ days: Object.values(days) });
    await app.restartApp(0, { route, beforeLaunch: () => injectFault(app.storage) });
    return app;
  }

  const openDayAfter = (injectFault) => openAfter(`/day/${HISTORY_DATE}`, injectFault);

  test('a rejected read shows a notice on Stats', async () => {
    await openAfter('/stats', (storage) => storage.rejectReads('2026-11'));

    expect(screen.getByText('Some history could not be read')).toBeOnTheScreen();
  });

  test('corrupt phases show a notice on their day', async () => {
    await openDayAfter((storage) => storage.setItem(PHASES_KEY, '[{'));

    expect(screen.getByText('Some history is damaged')).toBeOnTheScreen();
  });

  test('Try again removes the notice once the read succeeds', async () => {
    const { press, storage } = await openDayAfter((storage) => storage.rejectReads(PHASES_KEY));
    storage.clearFaults();

    await press('Try again');

    expect(screen.queryByText('Some history could not be read')).not.toBeOnTheScreen();
  });
});

describe('failed save', () => {
  async function changeSettingWithFullDisk() {
    const app = await renderApp({ route: '/settings' });
    app.storage.rejectWrites();
    await app.press('Sound');
    return app;
  }

  test('a rejected write shows a notice', async () => {
    await changeSettingWithFullDisk();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('Retry saves the change', async () => {
    const { press, storage } = await changeSettingWithFullDisk();
    storage.clearFaults();

    await press('Retry');

    expect(await readStoredSettings(storage)).toMatchObject({ soundOn: false });
  });
});
