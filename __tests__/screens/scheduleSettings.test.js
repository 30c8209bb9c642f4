import { fireEvent, screen } from 'expo-router/testing-library';
import { toTimeMs } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { renderSettings, renderSettingsDuringFocus, getFireTimes } from '../../test/renderSettings';
import { readStoredSettings } from '../../test/storedData';

describe('day window', () => {
  test('acceptance check 8: an end time equal to the start time shows an error and is not saved', async () => {
    const { pickTime, storage } = await renderSettings();

    await pickTime('Ends', '09:00');

    expect(screen.getByText(/The end time must be later than the start time/)).toBeOnTheScreen();
    expect(await readStoredSettings(storage)).toMatchObject({ endTime: '17:00' });
  });

  test.each([
    ['start', ['Starts', '18:00'], ['Ends', '22:00']],
    ['end', ['Ends', '22:00'], ['Starts', '18:00']],
  ])('moving the window to 18:00-22:00, %s time first, is saved', async (_, first, second) => {
    const { pickTime, storage } = await renderSettings();

    await pickTime(...first);
    await pickTime(...second);

    expect(await readStoredSettings(storage)).toMatchObject({
      startTime: '18:00',
      endTime: '22:00',
    });
  });

  test('restoring the saved end time clears the error', async () => {
    const { pickTime } = await renderSettings();
    await pickTime('Ends', '09:00');

    await pickTime('Ends', '17:00');

    expect(screen.queryByText(/must be later/)).not.toBeOnTheScreen();
  });

  test('an earlier end time cancels the later phase notifications', async () => {
    const { notifier, pickTime } = await renderSettingsDuringFocus();

    await pickTime('Ends', '10:30');

    expect(getFireTimes(notifier)).toEqual([toTimeMs('10:25'), toTimeMs('10:30')]);
  });
});

describe('working days', () => {
  test('deselecting the weekend updates the Settings row', async () => {
    const { press } = await renderSettings();
    await press(/^Working days/);

    await press('Saturday');
    await press('Sunday');
    await press('Back');

    expect(screen.getByText('Mon – Fri')).toBeOnTheScreen();
  });

  test('deselecting the last working day shows an error and is not saved', async () => {
    const { press, storage } = await renderSettings({ settings: { workingDays: [1] } });
    await press(/^Working days/);

    await press('Monday');

    expect(screen.getByText(/Choose at least one working day/)).toBeOnTheScreen();
    expect(await readStoredSettings(storage)).toMatchObject({ workingDays: [1] });
  });
});

describe('session lengths', () => {
  const renderLengths = (settings) => renderApp({ route: '/settings/session-lengths', settings });

  test('lengths of 50, 10 and 30 preview 7 sessions', async () => {
    const { press } = await renderLengths({ focusMinutes: 45, shortBreakMinutes: 9 });

    await press('Lengthen focus');
    await press('Lengthen short break');

    expect(screen.getByText(/^7 sessions/)).toBeOnTheScreen();
  });

  test('a new length applies from the next phase', async () => {
    const { notifier, press } = await renderSettingsDuringFocus();
    await press(/^Session lengths/);

    await press('Lengthen focus');

    expect(getFireTimes(notifier).slice(0, 3)).toEqual(
      ['10:25', '10:30', '11:00'].map((time) => toTimeMs(time)),
    );
  });

  test('a focus longer than the window shows an error and is not saved', async () => {
    const { press, storage } = await renderLengths({ endTime: '09:30', focusMinutes: 30 });

    await press('Lengthen focus');

    expect(screen.getByText(/too short for one 35-minute focus session/)).toBeOnTheScreen();
    expect(await readStoredSettings(storage)).toMatchObject({ focusMinutes: 30 });
  });

  test('a later time change in Settings keeps the new length', async () => {
    const { pickTime, press, storage } = await renderSettings();
    await press(/^Session lengths/);
    await press('Lengthen focus');
    await press('Back');

    await pickTime('Starts', '08:00');

    expect(await readStoredSettings(storage)).toMatchObject({
      startTime: '08:00',
      focusMinutes: 30,
    });
  });

  test('a typed length between two steps is saved', async () => {
    const { enterText, storage } = await renderLengths();

    await enterText('Focus minutes', '52');

    expect(await readStoredSettings(storage)).toMatchObject({ focusMinutes: 52 });
  });

  test('a partly typed length is not saved', async () => {
    const { enterText, storage } = await renderLengths();

    await enterText('Focus minutes', '5');

    expect(await readStoredSettings(storage)).toMatchObject({ focusMinutes: 25 });
  });

  test.each([
    ['99', '90'],
    ['', '25'],
  ])('a typed length of "%s" becomes %s on blur', async (text, expectedText) => {
    const { enterText, flushUpdates } = await renderLengths();
    await enterText('Focus minutes', text);

    fireEvent(screen.getByLabelText('Focus minutes'), 'blur');
    await flushUpdates();

    expect(screen.getByLabelText('Focus minutes')).toHaveDisplayValue(expectedText);
  });

  test('a field error is announced', async () => {
    const { deviceSettings, press } = await renderLengths({ endTime: '09:30', focusMinutes: 30 });

    await press('Lengthen focus');

    expect(deviceSettings.getAnnouncements().at(-1)).toMatch(/too short for one 35-minute focus/);
  });

  test('a step past the limit is clamped', async () => {
    const { press, storage } = await renderLengths({ focusMinutes: 88 });

    await press('Lengthen focus');

    expect(await readStoredSettings(storage)).toMatchObject({ focusMinutes: 90 });
  });

  test('Reset restores the default lengths', async () => {
    const { press, storage } = await renderLengths({ focusMinutes: 50, longBreakMinutes: 15 });

    await press(/^Reset/);

    expect(await readStoredSettings(storage)).toMatchObject({
      focusMinutes: 25,
      longBreakMinutes: 30,
    });
  });
});
