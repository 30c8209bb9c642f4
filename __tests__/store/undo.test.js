import { HabitResult } from '../../constants/timer';
import { createBreakReference } from '../../domain/habits/breakHabit';
import { getCurrentPhase } from '../../domain/timer/openRun';
import { buildHabits, listPhaseSpans, TEST_DATE, toTimeMs } from '../../test/builders';
import { flushAsyncWork, startRun, stopRunningStores } from '../../test/startStore';

afterEach(stopRunningStores);

function runUntil(untilTime, options) {
  return startRun({ habits: buildHabits('A', 'B'), untilTime, ...options });
}

function getRecords(app) {
  const { timer, habits, days } = app.getState();
  return { timer, habits, days };
}

describe('undoing a Skip', () => {
  test.each([
    ['a focus', '09:00', '09:24'],
    ['a short break', '09:00', '09:27'],
    ['a break whose habit was used before', '09:00', '10:27'],
    ['the last break of the day', '16:15', '16:42'],
  ])('of %s restores every record', async (_phase, startTime, skipTime) => {
    const app = await runUntil(skipTime, { time: startTime });
    const recordsBeforeSkip = getRecords(app);
    app.actions.skipPhase();
    await app.advanceTo(`${skipTime}:03`);

    app.actions.undoLastAction();

    expect(getRecords(app)).toEqual(recordsBeforeSkip);
  });

  test('restores the pending notifications', async () => {
    const app = await runUntil('09:24');
    const notificationsBeforeSkip = app.notifier.getScheduledNotifications();
    app.actions.skipPhase();
    await app.advanceTo('09:24:03');

    app.actions.undoLastAction();
    await flushAsyncWork();

    expect(app.notifier.getScheduledNotifications()).toEqual(notificationsBeforeSkip);
  });

  test('keeps an answer that was given in between', async () => {
    const app = await runUntil('09:27');
    const breakReference = createBreakReference(TEST_DATE, getCurrentPhase(app.getState()));
    app.actions.skipPhase();
    await app.actions.answerBreak(breakReference, HabitResult.DONE);

    app.actions.undoLastAction();

    expect(getCurrentPhase(app.getState()).habitResult).toBe(HabitResult.DONE);
  });

  test('completes a focus whose end has passed in between', async () => {
    const app = await runUntil('09:24:58');
    app.actions.skipPhase();
    await app.advanceTo('09:25:01');

    app.actions.undoLastAction();

    expect(listPhaseSpans(app.getState())).toEqual(['Focus 09:00-09:25', 'ShortBreak 09:25-09:30']);
  });

  test('replaces a habit that was deleted in between', async () => {
    const app = await runUntil('09:27');
    app.actions.skipPhase();
    app.actions.deleteHabit('A');

    app.actions.undoLastAction();

    expect(getCurrentPhase(app.getState()).habitId).toBe('B');
  });

  test.each([
    ['6 seconds later', '09:24:06'],
    ['set back', '08:24'],
  ])('changes nothing if the clock is %s before a tick', async (_change, time) => {
    const app = await runUntil('09:24');
    app.actions.skipPhase();
    const recordsAfterSkip = getRecords(app);
    app.clock.setTime(toTimeMs(time));

    app.actions.undoLastAction();

    expect(getRecords(app)).toEqual(recordsAfterSkip);
  });

  test('is no longer offered after a correction', async () => {
    const app = await runUntil('09:27');
    app.actions.skipPhase();

    await app.actions.removeSession(TEST_DATE, app.getState().days[TEST_DATE].phases[0].id);

    expect(app.getState().undo).toBeNull();
  });

  test('is no longer offered after 6 seconds', async () => {
    const app = await runUntil('09:24');
    app.actions.skipPhase();

    await app.advanceTo('09:24:06');

    expect(app.getState().undo).toBeNull();
  });

  test('is no longer offered after another timer action', async () => {
    const app = await runUntil('09:24');
    app.actions.skipPhase();

    app.actions.pauseTimer();

    expect(app.getState().undo).toBeNull();
  });
});

test('undoing an Archive restores the habit and its break', async () => {
  const app = await runUntil('09:26');
  const recordsBeforeArchive = getRecords(app);
  app.actions.archiveHabit('A');

  app.actions.undoLastAction();

  expect(getRecords(app)).toEqual(recordsBeforeArchive);
});

test('undoing an Archive keeps a habit that was chosen in between', async () => {
  const app = await runUntil('09:26', { habits: buildHabits('A', 'B', 'C') });
  app.actions.archiveHabit('A');
  app.actions.chooseBreakHabit('C');

  app.actions.undoLastAction();

  expect(getCurrentPhase(app.getState()).habitId).toBe('C');
});
