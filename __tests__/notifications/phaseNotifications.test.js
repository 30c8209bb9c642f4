import { AlertKind, NotificationAction } from '../../constants/notifications';
import { HabitResult } from '../../constants/timer';
import { createBreakReference } from '../../domain/habits/breakHabit';
import { getCurrentPhase } from '../../domain/timer/openRun';
import { buildHabits, TEST_DATE, toTimeMs } from '../../test/builders';
import { flushAsyncWork, startRun, stopRunningStores } from '../../test/startStore';
import { formatTime } from '../../utils/format';

afterEach(stopRunningStores);

function startRunWithHabits(options) {
  return startRun({ habits: buildHabits('A', 'B', 'C'), ...options });
}

async function listPending(app) {
  await flushAsyncWork();
  return app.notifier.getScheduledNotifications();
}

async function listPendingTimes(app) {
  return (await listPending(app)).map(({ fireAt }) => formatTime(fireAt, true));
}

async function listBreakTitles(app) {
  return (await listPending(app))
    .map(({ title }) => title)
    .filter((title) => title.startsWith('Break:'));
}

describe('a run from 09:00', () => {
  test('has 26 notifications from 09:25 to 16:45', async () => {
    const times = await listPendingTimes(await startRunWithHabits());

    expect(times).toHaveLength(26);
    expect([...times.slice(0, 3), times.at(-1)]).toEqual(['09:25', '09:30', '09:55', '16:45']);
  });

  test('announces a break with its habit and end', async () => {
    expect((await listPending(await startRunWithHabits()))[0]).toMatchObject({
      title: 'Break: 💧 A',
      body: 'Until 09:30',
      options: { kind: AlertKind.BREAK, action: null },
    });
  });

  test('offers Done when a break ends', async () => {
    expect((await listPending(await startRunWithHabits()))[1]).toMatchObject({
      title: 'Focus: session 2 of 4',
      body: 'Until 09:55\n💧 A: done?',
      options: { kind: AlertKind.FOCUS, action: NotificationAction.DONE },
    });
  });

  test('ends with the totals of the day', async () => {
    expect((await listPending(await startRunWithHabits())).at(-1)).toMatchObject({
      title: 'Day done',
      body: expect.stringContaining('13 sessions, 5h 25m of focus'),
    });
  });

  test('announces a long break with its end', async () => {
    expect((await listPending(await startRunWithHabits()))[6]).toMatchObject({
      title: 'Long break',
      body: 'Until 11:25',
    });
  });

  test('announces a short break without a habit', async () => {
    const [notification] = await listPending(await startRunWithHabits({ habits: [] }));

    expect(notification.title).toBe('Short break');
  });

  test('names the habits in rotation', async () => {
    expect((await listBreakTitles(await startRunWithHabits())).slice(0, 4)).toEqual([
      'Break: 💧 A',
      'Break: 💧 B',
      'Break: 💧 C',
      'Break: 💧 A',
    ]);
  });
});

test.each([
  ['a rename', (actions) => actions.updateHabit('A', { name: 'Z' }), 'Break: 💧 Z'],
  ['a reorder', (actions) => actions.reorderHabits(['C', 'B', 'A']), 'Break: 💧 C'],
  ['an archive', (actions) => actions.archiveHabit('A'), 'Break: 💧 B'],
  ['a deletion', (actions) => actions.deleteHabit('A'), 'Break: 💧 B'],
])('after %s the next break names the right habit', async (_change, change, expectedTitle) => {
  const app = await startRunWithHabits();
  await flushAsyncWork();

  change(app.actions);

  expect((await listBreakTitles(app))[0]).toBe(expectedTitle);
});

test('an answered break offers no Done', async () => {
  const app = await startRunWithHabits();
  await app.advanceTo('09:26');

  await app.actions.answerBreak(
    createBreakReference(TEST_DATE, getCurrentPhase(app.getState())),
    HabitResult.DONE,
  );

  expect((await listPending(app))[0]).toMatchObject({
    body: 'Until 09:55',
    options: { action: null },
  });
});

test('a paused run has none', async () => {
  const app = await startRunWithHabits();
  await app.advanceTo('09:10');

  app.actions.pauseTimer();

  expect(await listPending(app)).toEqual([]);
});

test('a resume after 7 minutes plans the day from the new endsAt', async () => {
  const app = await startRunWithHabits();
  await app.advanceTo('09:10');
  app.actions.pauseTimer();
  await app.advanceTo('09:17');

  app.actions.resumeTimer();

  const times = await listPendingTimes(app);
  expect([times[0], times.at(-1)]).toEqual(['09:32', '16:52']);
});

test.each([
  ['End day', (actions) => actions.endDay()],
  ['breakAlerts off', (actions) => actions.updateSettings({ breakAlerts: false })],
])('%s leaves only the reminders', async (_change, change) => {
  const app = await startRunWithHabits({ habits: buildHabits({ id: 'A', reminderTime: '15:00' }) });
  await flushAsyncWork();

  change(app.actions);

  expect(await listPendingTimes(app)).toEqual(['15:00']);
});

test('with autoStartFocus off they stop after the one that ends the break', async () => {
  const pending = await listPending(
    await startRunWithHabits({ settings: { autoStartFocus: false } }),
  );

  expect(pending.map(({ title }) => title)).toEqual(['Break: 💧 A', 'Break over']);
});

test.each([
  ['the end of the day', {}, AlertKind.BREAK],
  ['a waiting focus', { autoStartFocus: false }, AlertKind.FOCUS],
])(
  'the notification of %s (settings %j) has the kind %s',
  async (_event, settings, expectedKind) => {
    const pending = await listPending(await startRunWithHabits({ settings }));

    expect(pending.at(-1).options.kind).toBe(expectedKind);
  },
);

test('soundOn and vibrateOn are passed to the notifier', async () => {
  const pending = await listPending(await startRunWithHabits({ settings: { soundOn: false } }));

  expect(pending[0].options).toMatchObject({ sound: false, vibration: true });
});

test('their times follow a change to the 12-hour clock', async () => {
  const app = await startRunWithHabits();

  app.deviceSettings.setPreferences({ uses24HourClock: false });
  app.appLifecycle.setActive(true);

  expect((await listPending(app))[0].body).toBe('Until 9:30 am');
});

describe('80 phases and 20 reminders', () => {
  const reminderHabits = Array.from({ length: 20 }, (_, index) => ({
    id: `${index}`,
    reminderTime: '00:01',
  }));
  const options = {
    time: '00:00',
    settings: { startTime: '00:00', endTime: '23:59' },
    habits: buildHabits(...reminderHabits),
  };
  const isPhaseNotification = ({ id }) => id.startsWith('phase:');

  test('give 20 reminders and the 40 soonest phases', async () => {
    const pending = await listPending(await startRunWithHabits(options));

    expect(pending).toHaveLength(60);
    expect(pending.filter(isPhaseNotification)).toHaveLength(40);
  });

  test('end with a request to open the app', async () => {
    const pending = await listPending(await startRunWithHabits(options));

    expect(pending.filter(({ body }) => body.includes('Open Interlude'))).toEqual([
      pending.findLast(isPhaseNotification),
    ]);
  });

  test('are refilled on foreground', async () => {
    const app = await startRunWithHabits(options);
    await flushAsyncWork();
    app.appLifecycle.setActive(false);
    app.clock.setTime(toTimeMs('08:00'));

    app.appLifecycle.setActive(true);

    expect(await listPending(app)).toHaveLength(60);
  });
});
