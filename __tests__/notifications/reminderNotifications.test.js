import { Repeat } from '../../constants/notifications';
import { buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { flushAsyncWork, startStore, stopRunningStores } from '../../test/startStore';

const NEXT_DATE = '2027-01-12';

afterEach(stopRunningStores);

async function listSchedule(app) {
  await flushAsyncWork();
  return app.notifier
    .getScheduledNotifications()
    .map(({ fireAt, options }) => [fireAt, options.repeat]);
}

async function completeHabitWithReminder(settings) {
  const app = await startStore({
    time: '09:28',
    settings,
    habits: buildHabits({ id: 'A', reminderTime: '15:00' }),
  });
  await app.actions.addManualCompletion({ habitId: 'A', date: TEST_DATE });
  return app;
}

test('a reminder still repeats daily after a Done', async () => {
  expect(await listSchedule(await completeHabitWithReminder())).toEqual([
    [toTimeMs('15:00'), Repeat.DAILY],
  ]);
});

describe('with skipRemindersOnceDone', () => {
  const settings = { skipRemindersOnceDone: true };

  test('a Done swaps the reminder for 7 dated ones from tomorrow', async () => {
    const schedule = await listSchedule(await completeHabitWithReminder(settings));

    expect(schedule).toHaveLength(7);
    expect(schedule[0]).toEqual([toTimeMs('15:00', NEXT_DATE), null]);
  });

  test('the next date restores the repeating reminder', async () => {
    const app = await completeHabitWithReminder(settings);

    await app.advanceTo('08:00', NEXT_DATE);

    expect(await listSchedule(app)).toEqual([[toTimeMs('15:00', NEXT_DATE), Repeat.DAILY]]);
  });

  test('the next date restores it even if its records were already loaded', async () => {
    const app = await completeHabitWithReminder(settings);
    await app.actions.loadDay(NEXT_DATE);
    await flushAsyncWork();

    await app.advanceTo('08:00', NEXT_DATE);

    expect(await listSchedule(app)).toEqual([[toTimeMs('15:00', NEXT_DATE), Repeat.DAILY]]);
  });

  test('dated reminders beyond the first yield their slots to phases', async () => {
    const app = await completeHabitWithReminder({
      ...settings,
      endTime: '23:59',
      focusMinutes: 10,
    });

    await app.actions.startDay();
    await flushAsyncWork();

    const ids = app.notifier.getScheduledNotifications().map(({ id }) => id);
    expect(ids.filter((id) => id.startsWith('habit:'))).toEqual([`habit:A:${NEXT_DATE}`]);
  });
});

describe('the day-start reminder', () => {
  test('is absent by default', async () => {
    expect(await listSchedule(await startStore())).toEqual([]);
  });

  test('repeats daily if every day is a working day', async () => {
    const app = await startStore({ time: '08:00', settings: { dayStartReminder: true } });

    expect(await listSchedule(app)).toEqual([[toTimeMs('09:00'), Repeat.DAILY]]);
  });

  test('repeats weekly on each working day otherwise', async () => {
    const app = await startStore({
      time: '10:00',
      settings: { dayStartReminder: true, workingDays: [1, 3] },
    });

    expect(await listSchedule(app)).toEqual([
      [toTimeMs('09:00', '2027-01-13'), Repeat.WEEKLY],
      [toTimeMs('09:00', '2027-01-18'), Repeat.WEEKLY],
    ]);
  });
});
