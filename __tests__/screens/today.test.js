import { screen } from '@testing-library/react-native';
import { Permission } from '../../constants/notifications';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { buildHabits, toTimeMs } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { startDayAt } from '../../test/startDayAt';

const getCountdown = () => screen.getByRole('timer');
const queryButton = (name) => screen.queryByRole('button', { name });

describe('acceptance checks', () => {
  test('1: a fresh install that starts at 10:00 counts down and schedules the focus end', async () => {
    const app = await renderApp({ onboarded: false, permission: Permission.UNDETERMINED });
    await app.press('Continue');
    await app.press('Allow alerts');

    await app.press('Start day');
    expect(getCountdown()).toHaveTextContent('25:00');
    await app.advanceTime(SECOND_MS);

    expect(screen.getByText('Focus')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('24:59');
    expect(app.notifier.getScheduledNotifications()[0].fireAt).toBe(toTimeMs('10:25'));
  });

  test('4: the fourth focus is followed by a 30-minute long break and a new cycle', async () => {
    const app = await startDayAt('09:00');

    await app.advanceTo('10:55');

    expect(getCountdown()).toHaveTextContent('30:00');
    expect(screen.getByText('Next: session 1 of 4')).toBeOnTheScreen();
  });

  test('5: a skipped third focus gives a short break and is repeated', async () => {
    const app = await startDayAt('09:00');
    await app.advanceTo('10:10');

    await app.press('Skip');
    expect(screen.getByText('until 10:15')).toBeOnTheScreen();
    await app.advanceTo('10:15');
    expect(screen.getByText('Session 3 of 4')).toBeOnTheScreen();
    await app.advanceTo('10:45');

    expect(screen.getByText('Session 4 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Up next · long break at 11:10')).toBeOnTheScreen();
  });

  test('6: a focus has 15 minutes left 10 minutes after a process kill', async () => {
    const app = await startDayAt('09:00');

    await app.restartApp(10 * MINUTE_MS);

    expect(getCountdown()).toHaveTextContent('15:00');
  });

  test('7: a short break that ends at 16:40 ends the day', async () => {
    const app = await startDayAt('16:10');

    await app.advanceTo('16:40');

    expect(screen.getByText('Day done')).toBeOnTheScreen();
    expect(queryButton('Start again')).toBeNull();
  });

  test('12: with permission denied the banner shows and the timer advances', async () => {
    const app = await startDayAt('09:00', { permission: Permission.DENIED });

    await app.advanceTo('09:31');

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
    expect(screen.getByText('Session 2 of 4')).toBeOnTheScreen();
  });
});

describe('without a run', () => {
  test('before the window the next start is today', async () => {
    await renderApp({ time: '2027-01-11T08:00' });

    expect(screen.getByText('Today, 09:00')).toBeOnTheScreen();
    expect(queryButton('Start day')).toBeNull();
  });

  test('Start day appears when the window opens', async () => {
    const app = await renderApp({ time: '2027-01-11T08:59' });

    await app.advanceTo('09:00');

    expect(queryButton('Start day')).toBeOnTheScreen();
    expect(screen.getByText('Room for 13 sessions')).toBeOnTheScreen();
  });

  test('at 16:36 the next start is tomorrow', async () => {
    await renderApp({ time: '2027-01-11T16:36' });

    expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();
    expect(queryButton('Start day')).toBeNull();
  });

  test('on Friday evening the next start skips the days off', async () => {
    await renderApp({ time: '2027-01-15T18:00', settings: { workingDays: [1, 2, 3, 4, 5] } });

    expect(screen.getByText('Monday, 09:00')).toBeOnTheScreen();
  });

  test('the date follows midnight while the app is open', async () => {
    const app = await renderApp({ time: '2027-01-11T23:59' });

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
  });
});

describe('after a process kill', () => {
  test('at 10:07 the third session has 18 minutes left and two are finished', async () => {
    const app = await startDayAt('09:00');

    await app.restartApp(67 * MINUTE_MS);

    expect(getCountdown()).toHaveTextContent('18:00');
    expect(screen.getByText('Session 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('2 sessions · 50m')).toBeOnTheScreen();
  });

  test('3 days later today is Idle and no sheet opens', async () => {
    const app = await startDayAt('09:00', { habits: buildHabits('A') });

    await app.restartApp(3 * DAY_MS);

    expect(queryButton('Start day')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('Pause holds the countdown until Resume', async () => {
    const app = await startDayAt('09:00');
    await app.advanceTo('09:10');
    await app.press('Pause');
    await app.advanceTo('09:40');

    await app.press('Resume');

    expect(getCountdown()).toHaveTextContent('15:00');
    expect(screen.getByText('Up next · short break at 09:55')).toBeOnTheScreen();
  });

  test('a declined End day leaves the timer running', async () => {
    const app = await startDayAt('09:00');
    app.dialogs.setAnswer(false);

    await app.press('End day');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('Start again begins at session 1 and keeps the earlier run in the list', async () => {
    const app = await startDayAt('09:00');
    await app.advanceTo('09:40');
    await app.press('End day');

    await app.press('Start again');

    expect(screen.getByText('Session 1 of 4')).toBeOnTheScreen();
    expect(screen.getByText('1 session · 35m')).toBeOnTheScreen();
  });

  test('with autoStartFocus off, Start focus at 09:41 runs until 10:06', async () => {
    const app = await startDayAt('09:00', { settings: { autoStartFocus: false } });
    await app.advanceTo('09:41');
    expect(getCountdown()).toHaveTextContent('25:00');

    await app.press('Start focus');

    expect(screen.getByText('Up next · short break at 10:06')).toBeOnTheScreen();
  });

  test('the offer to undo a Skip is announced', async () => {
    const app = await startDayAt('09:00');
    await app.advanceTo('09:10');

    await app.press('Skip');

    expect(app.deviceSettings.getAnnouncements()).toContain('Focus skipped. Undo is available.');
  });

  test('a phase change is announced and its seconds are not', async () => {
    const app = await startDayAt('09:00');

    await app.advanceTo('09:25');
    await app.advanceTime(5 * SECOND_MS);

    expect(app.deviceSettings.getAnnouncements()).toEqual([
      'Focus until 09:25',
      'Short break until 09:30',
    ]);
  });
});

describe('the alerts-off banner', () => {
  test('opens the system settings', async () => {
    const app = await renderApp({ permission: Permission.DENIED });

    await app.press('Open settings');

    expect(app.deviceSettings.getSystemSettingsOpenCount()).toBe(1);
  });

  test('disappears on foreground after a grant', async () => {
    const app = await renderApp({ permission: Permission.DENIED });
    await app.moveToBackground();
    app.notifier.setPermission(Permission.GRANTED);

    await app.moveToForeground();

    expect(screen.queryByText('Alerts are off')).toBeNull();
  });

  test('shows the system prompt if it was never shown', async () => {
    const app = await renderApp({ permission: Permission.UNDETERMINED });

    await app.press('Turn on');

    expect(await app.notifier.getPermission()).toBe(Permission.GRANTED);
  });
});

describe('keepScreenOn', () => {
  const options = { settings: { keepScreenOn: true } };

  test('keeps the screen on while the timer runs on Today', async () => {
    expect((await startDayAt('09:00', options)).deviceSettings.isKeepAwakeEnabled()).toBe(true);
  });

  test('is off by default', async () => {
    expect((await startDayAt('09:00')).deviceSettings.isKeepAwakeEnabled()).toBe(false);
  });

  test.each([
    ['a pause', (app) => app.press('Pause')],
    ['another tab', (app) => app.openTab('Habits')],
  ])('is released by %s', async (_cause, act) => {
    const app = await startDayAt('09:00', options);

    await act(app);

    expect(app.deviceSettings.isKeepAwakeEnabled()).toBe(false);
  });
});
