import { screen } from 'expo-router/testing-library';
import { Permission } from '../../constants/notifications';
import { Appearance } from '../../constants/settings';
import { SECOND_MS } from '../../constants/time';
import { buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { createFakeDeviceSettings } from '../../test/fakes/deviceSettings';
import { renderSettings, renderSettingsDuringFocus, getFireTimes } from '../../test/renderSettings';

const HABITS_WITH_REMINDER = buildHabits({ id: 'water', reminderTime: '15:00' });

describe('switches', () => {
  test('Start focus automatically off ends the notifications at the break end', async () => {
    const { notifier, press } = await renderSettingsDuringFocus();

    await press('Start focus automatically');

    expect(getFireTimes(notifier)).toEqual([toTimeMs('10:25'), toTimeMs('10:30')]);
  });

  test('Keep the screen on enables keep-awake on Today', async () => {
    const { deviceSettings, openTab, press } = await renderSettingsDuringFocus();

    await press('Keep the screen on');
    await openTab('Today');

    expect(deviceSettings.isKeepAwakeEnabled()).toBe(true);
  });

  test('Break alerts off cancels the phase notifications', async () => {
    const { notifier, press } = await renderSettingsDuringFocus();

    await press('Break alerts');

    expect(getFireTimes(notifier)).toEqual([]);
  });

  test.each([
    ['Sound', 'sound'],
    ['Vibration', 'vibration'],
  ])('%s off clears options.%s of every pending notification', async (title, optionName) => {
    const { notifier, press } = await renderSettingsDuringFocus();

    await press(title);

    const values = notifier.getScheduledNotifications().map(({ options }) => options[optionName]);
    expect(new Set(values)).toEqual(new Set([false]));
  });

  test('Vibration names what iOS controls on a device without vibration control', async () => {
    const deviceSettings = createFakeDeviceSettings({ hasVibrationControl: false });

    await renderSettings({ services: { deviceSettings } });

    expect(screen.getByText(/iOS settings decide/)).toBeOnTheScreen();
  });

  test('Habit reminders off cancels the reminder', async () => {
    const { notifier, press } = await renderSettings({ habits: HABITS_WITH_REMINDER });

    await press('Habit reminders');

    expect(getFireTimes(notifier)).toEqual([]);
  });

  test('Start-of-day reminder on schedules the next start', async () => {
    const { notifier, press } = await renderSettings();

    await press('Start-of-day reminder');

    expect(getFireTimes(notifier)).toEqual([toTimeMs('09:00', '2027-01-12')]);
  });

  test("Skip reminders once done on moves a completed habit's reminder to tomorrow", async () => {
    const manualCompletions = [{ habitId: 'water', date: TEST_DATE }];
    const { notifier, press } = await renderSettings({
      habits: HABITS_WITH_REMINDER,
      days: [{ date: TEST_DATE, runs: [], phases: [], manualCompletions }],
    });

    await press('Skip reminders once done');

    expect(getFireTimes(notifier)[0]).toBe(toTimeMs('15:00', '2027-01-12'));
  });
});

describe('permission', () => {
  test('an undetermined permission offers the system prompt', async () => {
    const { press } = await renderSettings({ permission: Permission.UNDETERMINED });

    await press('Turn on');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    const { deviceSettings, press } = await renderSettings({ permission: Permission.DENIED });

    await press('Open settings');

    expect(deviceSettings.getSystemSettingsOpenCount()).toBe(1);
  });

  test('Send a test alert delivers a notification', async () => {
    const { advanceTime, notifier, press } = await renderSettings();

    await press(/^Send a test alert/);
    await advanceTime(10 * SECOND_MS);

    expect(notifier.getDeliveredNotifications()).toMatchObject([{ title: 'Test alert' }]);
  });
});

test('choosing Dark applies the appearance', async () => {
  const { deviceSettings, press } = await renderSettings();

  await press('Dark');

  expect(deviceSettings.getAppearance()).toBe(Appearance.DARK);
});
