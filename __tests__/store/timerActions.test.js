import { DayStatus, HabitResult } from '../../constants/timer';
import { createBreakReference } from '../../domain/habits/breakHabit';
import { getLastCompletionDate } from '../../domain/stats/habitHistory';
import { getDayStatus } from '../../domain/timer/dayStatus';
import { buildHabits, listPhaseSpans, TEST_DATE, toTimeMs } from '../../test/builders';
import { startRun, startStore, stopRunningStores } from '../../test/startStore';

const NEXT_DATE = '2027-01-12';

afterEach(stopRunningStores);

test('two concurrent calls of startDay open one run', async () => {
  const app = await startStore();

  await Promise.all([app.actions.startDay(), app.actions.startDay()]);

  expect(app.getState().days[TEST_DATE].runs).toHaveLength(1);
});

test('two calls of skipPhase 200 ms apart skip one phase', async () => {
  const app = await startRun({ untilTime: '09:20' });

  app.actions.skipPhase();
  app.clock.advanceTime(200);
  app.actions.skipPhase();

  expect(listPhaseSpans(app.getState())).toEqual(['Focus 09:00-09:20', 'ShortBreak 09:20-09:25']);
});

test('a Done at 00:02 belongs to the start date of a run from 23:32', async () => {
  const app = await startRun({
    time: '23:32',
    settings: { startTime: '20:00', endTime: '23:59' },
    habits: buildHabits('A'),
    untilTime: '00:02',
    untilDate: NEXT_DATE,
  });
  const breakPhase = app.getState().days[TEST_DATE].phases.at(-1);

  await app.actions.answerBreak(createBreakReference(TEST_DATE, breakPhase), HabitResult.DONE);

  expect(getLastCompletionDate(app.getState().summaries, 'A')).toBe(TEST_DATE);
});

test('the morning after a pause at 16:10 is Idle', async () => {
  const app = await startRun({ time: '16:00', untilTime: '16:10' });
  app.actions.pauseTimer();
  const morningMs = toTimeMs('09:00', NEXT_DATE);

  await app.restart(() => app.clock.setTime(morningMs));

  expect(getDayStatus(app.getState(), morningMs)).toBe(DayStatus.IDLE);
});

test('an action first completes the phases that elapsed since the last tick', async () => {
  const app = await startRun();
  app.clock.setTime(toTimeMs('09:26'));

  app.actions.endDay();

  expect(listPhaseSpans(app.getState())).toEqual(['Focus 09:00-09:25', 'ShortBreak 09:25-09:26']);
});
