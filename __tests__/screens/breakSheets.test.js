import { act, screen } from 'expo-router/testing-library';
import { NotificationAction } from '../../constants/notifications';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { HabitResult } from '../../constants/timer';
import { buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { startDayAt } from '../../test/startDayAt';

const HABITS = buildHabits(
  { id: 'water', name: 'Drink water', lastUsedAt: '2027-01-08T15:00:00.000Z' },
  { id: 'stretch', name: 'Stretch', note: 'Neck first', lastUsedAt: '2027-01-08T09:00:00.000Z' },
);

async function runUntil(timeOfDay, habits = HABITS) {
  const app = await startDayAt('09:00', { habits });
  await app.advanceTo(timeOfDay);
  return app;
}

function readStoredPhases({ storage }) {
  const [, value] = Object.entries(storage.getEntries()).find(([key]) =>
    key.endsWith(`phases:${TEST_DATE}`),
  );
  return JSON.parse(value);
}

async function answerDone(app) {
  await app.press('Done');
  await app.advanceTime(SECOND_MS);
}

const getSelectedHabit = () => screen.getByRole('radio', { checked: true });
const queryChooseSheet = () => screen.queryByText('Choose a habit');
const queryAnswerSheet = () => screen.queryByRole('heading', { name: 'Done?' });

describe('acceptance checks', () => {
  test('2: without habits the sheet is empty and Add habit opens the editor', async () => {
    const app = await runUntil('09:25', []);
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();

    await app.press('Add habit');

    expect(screen).toHavePathname('/habit/new');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('3: the habit with the oldest last use is pre-selected and Done is stored', async () => {
    const app = await runUntil('09:25');
    expect(getSelectedHabit()).toHaveAccessibleName(/^Stretch/);
    await app.advanceTo('09:30');

    await app.press('Done');

    expect(readStoredPhases(app)[1]).toMatchObject({
      habitId: 'stretch',
      habitResult: HabitResult.DONE,
    });
  });
});

describe('the Choose Habit sheet', () => {
  test('attaches a tapped habit', async () => {
    const app = await runUntil('09:25');

    await app.press(/^Drink water/);

    expect(readStoredPhases(app)[1].habitId).toBe('water');
  });

  test('leaves the habit and its note on Today when dismissed', async () => {
    const app = await runUntil('09:25');

    await app.press('Go with this habit');

    expect(queryChooseSheet()).toBeNull();
    expect(screen.getByText('Neck first')).toBeOnTheScreen();
  });

  test('opens again through Change habit', async () => {
    const app = await runUntil('09:25');
    await app.press('Go with this habit');

    await app.press('Change habit');

    expect(queryChooseSheet()).toBeOnTheScreen();
  });

  test('opens over another tab', async () => {
    const app = await runUntil('09:20');
    await app.openTab('Settings');

    await app.advanceTo('09:25');

    expect(queryChooseSheet()).toBeOnTheScreen();
  });

  test('waits until a form is closed', async () => {
    const app = await runUntil('09:20');
    await app.openTab('Habits');
    await app.press(/^Add/);
    await app.advanceTo('09:25');
    expect(queryChooseSheet()).toBeNull();

    await app.press('Cancel');

    expect(queryChooseSheet()).toBeOnTheScreen();
  });

  test('selects a habit that was created from its empty state', async () => {
    const app = await runUntil('09:25', []);
    await app.press('Add habit');
    await app.enterText('Name', 'Breathe');

    await app.press('Save');

    expect(getSelectedHabit()).toHaveAccessibleName(/^Breathe/);
  });

  test('closes when its Skip is undone', async () => {
    const app = await runUntil('09:24');
    await app.press('Skip');
    await app.advanceTime(3 * SECOND_MS);

    await app.press('Undo');

    expect(queryChooseSheet()).toBeNull();
    expect(screen.getByRole('timer')).toHaveTextContent('00:57');
  });
});

describe('"Done?"', () => {
  test('closes after Done', async () => {
    const app = await runUntil('09:30');

    await answerDone(app);

    expect(queryAnswerSheet()).toBeNull();
  });

  test('asks only about the latest break after an absence', async () => {
    const app = await runUntil('09:01');
    await app.restartApp(66 * MINUTE_MS);
    expect(screen.getByText('Drink water · 09:55 break')).toBeOnTheScreen();

    await app.press('Skipped');

    expect(queryAnswerSheet()).toBeNull();
  });

  test('is not asked after Mark done during the break', async () => {
    const app = await runUntil('09:25');
    await app.press('Go with this habit');
    await app.press('Mark done');

    await app.advanceTo('09:30');

    expect(queryAnswerSheet()).toBeNull();
    expect(readStoredPhases(app)[1].habitResult).toBe(HabitResult.DONE);
  });

  test("can be changed from today's list", async () => {
    const app = await runUntil('09:30');
    await answerDone(app);
    await app.press('Stretch, 09:25 break: Done');

    await app.press('Skipped');

    expect(readStoredPhases(app)[1].habitResult).toBe(HabitResult.SKIPPED);
  });

  test('names the streak that a Done would make', async () => {
    const yesterday = {
      date: '2027-01-10',
      runs: [],
      phases: [],
      manualCompletions: [{ habitId: 'stretch', date: '2027-01-10' }],
    };
    const app = await startDayAt('09:00', { habits: HABITS, days: [yesterday] });

    await app.advanceTo('09:30');

    expect(screen.getByText('Makes it 2 days in a row')).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  function respond(app, timeOfDay, action) {
    const { id } = app.notifier
      .getDeliveredNotifications()
      .find(({ fireAt }) => fireAt === toTimeMs(timeOfDay));
    app.notifier.respond(id, action);
  }

  test('with Done from a cold start shows the answer and no sheet', async () => {
    const app = await runUntil('09:01');

    await app.restartApp(49 * MINUTE_MS, {
      beforeLaunch: () => respond(app, '09:30', NotificationAction.DONE),
    });

    expect(screen.getByRole('button', { name: 'Stretch, 09:25 break: Done' })).toBeOnTheScreen();
  });

  test('of a phase opens Today from a stacked screen', async () => {
    const app = await runUntil('09:01');
    await app.openTab('Habits');
    await app.press(/^Add/);
    await app.moveToBackground();
    await app.advanceTo('09:26');

    act(() => respond(app, '09:25'));
    await app.moveToForeground();

    expect(screen).toHavePathname('/');
    expect(queryChooseSheet()).toBeOnTheScreen();
  });

  test('of a reminder opens Habits from a cold start', async () => {
    const app = await runUntil('09:01', buildHabits({ id: 'water', reminderTime: '09:10' }));

    await app.restartApp(10 * MINUTE_MS, { beforeLaunch: () => respond(app, '09:10') });

    expect(screen).toHavePathname('/habits');
  });
});
