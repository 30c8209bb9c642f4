import { screen } from 'expo-router/testing-library';
import { Permission, Repeat } from '../../constants/notifications';
import { buildHabits, toTimeMs } from '../../test/builders';
import { buildNumberedHabits } from '../../test/habitBuilders';
import { enterText, openTab, pickTime, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const WALK = { id: 'walk', name: 'Walk', icon: '🚶', reminderTime: '15:00' };

async function renderHabits({ habits = buildHabits(WALK), ...options } = {}) {
  const app = await renderApp({ route: '/habits', habits, ...options });
  return { ...app, getPending: app.notifier.getScheduledNotifications };
}

describe('scheduling', () => {
  test('a saved reminder time schedules one daily notification', async () => {
    const { getPending } = await renderHabits({ habits: buildHabits('Read') });

    await press('Edit Read');
    await press('Daily reminder');
    await pickTime('Reminder time', '15:30');
    await press('Save');

    expect(getPending()).toMatchObject([
      { fireAt: toTimeMs('15:30'), options: { repeat: Repeat.DAILY } },
    ]);
  });

  test('renaming the habit renames its reminder', async () => {
    const { getPending } = await renderHabits();

    await press('Edit Walk');
    await enterText('Name', 'Run');
    await press('Save');

    expect(getPending()).toMatchObject([{ title: '🚶 Run' }]);
  });

  test('turning the switch off cancels the reminder', async () => {
    const { getPending } = await renderHabits();

    await press('Edit Walk');
    await press('Daily reminder');
    await press('Save');

    expect(getPending()).toEqual([]);
  });

  test.each([/^Archive/, 'Delete'])('%s cancels the reminder', async (buttonName) => {
    const { getPending } = await renderHabits();

    await press('Edit Walk');
    await press(buttonName);

    expect(getPending()).toEqual([]);
  });

  test('Restore schedules the reminder again', async () => {
    const { getPending } = await renderHabits({ habits: buildHabits({ ...WALK, archived: true }) });

    await press(/^Archived/);
    await press('Restore Walk');

    expect(getPending()).toMatchObject([{ title: '🚶 Walk' }]);
  });

  test('turning habitAlerts off cancels the reminder', async () => {
    const { getPending } = await renderHabits();

    await openTab('Settings');
    await press('Habit reminders');

    expect(getPending()).toEqual([]);
  });

  test.each([
    [false, '2027-01-11'],
    [true, '2027-01-12'],
  ])('after a Done with skipRemindersOnceDone %s, the next is on %s', async (isOn, date) => {
    const { getPending } = await renderHabits({ settings: { skipRemindersOnceDone: isOn } });

    await press('Walk done today');

    expect(getPending()[0].fireAt).toBe(toTimeMs('15:00', date));
  });

  test('reordering changes the habit that the next break notification names', async () => {
    const { getPending } = await renderHabits({ route: '/', habits: buildHabits('Read', 'Tidy') });
    await press('Start day');

    await openTab('Habits');
    await press('Reorder');
    await press('Move Tidy up');

    expect(getPending()[0].title).toContain('Tidy');
  });
});

describe('notices in the editor', () => {
  test('the 21st reminder is explained, counting archived habits', async () => {
    const habits = buildNumberedHabits(20, { reminderTime: '15:00', archived: true });
    await renderHabits({ route: '/habit/new', habits });

    expect(screen.getByText(/Up to 20 habits can have a reminder/)).toBeOnTheScreen();
  });

  test.each([
    [19, '/habit/new', false],
    [20, '/habit/new', true],
    [20, '/habit/habit-0/edit', false],
  ])('with %i reminders, the switch of %s has disabled %s', async (count, route, disabled) => {
    await renderHabits({ route, habits: buildNumberedHabits(count, { reminderTime: '15:00' }) });

    expect(screen.getByRole('switch', { name: 'Daily reminder', disabled })).toBeOnTheScreen();
  });

  test('with habitAlerts off, "Turn on" schedules the reminder', async () => {
    const { getPending } = await renderHabits({ settings: { habitAlerts: false } });

    await press('Edit Walk');
    await press('Turn on');

    expect(getPending()).toHaveLength(1);
  });

  test('a denied permission is shown beside the reminder', async () => {
    await renderHabits({ permission: Permission.DENIED });

    await press('Edit Walk');

    expect(screen.getByText('No reminder will arrive.')).toBeOnTheScreen();
  });
});
