import { MINUTE_MS } from '../../../constants/time';
import { PhaseKind, PhaseOutcome, RunState } from '../../../constants/timer';
import { createEmptyDay } from '../../../domain/days';
import { summarizeDay } from '../../../domain/stats/dailySummaries';
import { advanceTimer } from '../../../domain/timer/advanceTimer';
import {
  canStartDay,
  endDay,
  pauseTimer,
  resumeTimer,
  skipPhase,
  startDay,
  startFocus,
  updateSettings,
} from '../../../domain/timer/commands';
import { getCurrentPhase, getOpenRun, isWaitingForFocus } from '../../../domain/timer/openRun';
import { getRemainingMs } from '../../../domain/timer/phases';
import {
  applyAt,
  buildIdleState,
  buildRun,
  listPhaseSpans,
  TEST_DATE,
  toTimeMs,
} from '../../../test/builders';

const summarize = (state) => summarizeDay(state.days[TEST_DATE]);
const getFirstPhase = (state) => state.days[TEST_DATE].phases[0];
const advanceTo = (state, time) => advanceTimer(state, toTimeMs(time));

describe('startDay', () => {
  test.each([
    ['08:59:59', false],
    ['09:00:00', true],
    ['16:35:00', true],
    ['16:35:01', false],
  ])('at %s canStartDay is %s', (time, expected) => {
    expect(canStartDay(buildIdleState(), toTimeMs(time))).toBe(expected);
  });

  test('at 16:36 it stores no run', () => {
    const state = buildIdleState();

    expect(startDay(state, toTimeMs('16:36'), 'run')).toBe(state);
  });

  test('a second call leaves one run', () => {
    const state = buildRun();

    expect(startDay(state, toTimeMs('09:00'), 'second')).toBe(state);
  });

  test('it is allowed on a day off', () => {
    expect(canStartDay(buildIdleState({ settings: { workingDays: [3] } }), toTimeMs('09:00'))).toBe(
      true,
    );
  });

  test('after End day it opens a second run at session 1', () => {
    const state = startDay(applyAt(buildRun(), '10:10', endDay), toTimeMs('11:00'), 'second');

    expect(state.days[TEST_DATE].runs).toHaveLength(2);
    expect(state.timer).toMatchObject({ phaseId: 'second:0', focusCount: 0 });
  });

  test('the next date starts at session 1', () => {
    const monday = applyAt(buildRun(), '10:26', endDay);
    const days = { ...monday.days, '2027-01-12': createEmptyDay('2027-01-12') };

    const tuesday = startDay({ ...monday, days }, toTimeMs('09:00', '2027-01-12'), 'tuesday');

    expect(tuesday.timer.focusCount).toBe(0);
  });

  test('with the clock set back, a second run starts at the end of the first', () => {
    const state = startDay(applyAt(buildRun(), '10:10', endDay), toTimeMs('09:10'), 'second');

    expect(listPhaseSpans(state).at(-1)).toBe('Focus 10:10-10:35');
  });
});

describe('a focus from 09:00 that is paused at 09:10', () => {
  const paused = applyAt(buildRun(), '09:10', pauseTimer);

  test('keeps 15 minutes while time passes', () => {
    const remainingMs = getRemainingMs(
      getCurrentPhase(paused),
      paused.timer.pausedAt,
      toTimeMs('09:39'),
    );

    expect(remainingMs).toBe(15 * MINUTE_MS);
  });

  test('marks its run Paused', () => {
    expect(getOpenRun(paused).state).toBe(RunState.PAUSED);
  });

  test('ignores a second pause', () => {
    expect(applyAt(paused, '09:20', pauseTimer)).toBe(paused);
  });

  test('ends at 09:55 after a resume at 09:40', () => {
    expect(listPhaseSpans(applyAt(paused, '09:40', resumeTimer))).toEqual(['Focus 09:00-09:55']);
  });

  test('marks its run Running after a resume', () => {
    expect(getOpenRun(applyAt(paused, '09:40', resumeTimer)).state).toBe(RunState.RUNNING);
  });

  test('counts 25 focus minutes once completed', () => {
    const state = advanceTo(applyAt(paused, '09:40', resumeTimer), '09:55');

    expect(summarize(state).focusMs).toBe(25 * MINUTE_MS);
  });

  test('keeps endsAt after a resume with the clock set back', () => {
    expect(listPhaseSpans(applyAt(paused, '08:10', resumeTimer))).toEqual(['Focus 09:00-09:25']);
  });

  test('is Cut with 10 focus minutes after End day at 09:40', () => {
    const state = applyAt(paused, '09:40', endDay);

    expect(getFirstPhase(state).outcome).toBe(PhaseOutcome.CUT);
    expect(summarize(state).focusMs).toBe(10 * MINUTE_MS);
  });

  test('is followed by a running break after Skip', () => {
    const state = applyAt(paused, '09:40', skipPhase);

    expect(state.timer.paused).toBe(false);
    expect(listPhaseSpans(state)).toEqual(['Focus 09:00-09:40', 'ShortBreak 09:40-09:45']);
  });

  test('expires at the end time', () => {
    expect(listPhaseSpans(advanceTo(paused, '23:00'))).toEqual(['Focus 09:00-17:00']);
  });
});

test('a pause that starts with the clock set back never exceeds the time since the phase start', () => {
  const paused = pauseTimer(buildRun(), toTimeMs('08:10'));

  expect(listPhaseSpans(applyAt(paused, '09:12', resumeTimer))).toEqual(['Focus 09:00-09:37']);
});

describe('a pause near the end time', () => {
  test('resumed at 17:05, the focus completes at 17:10 and the run is Done', () => {
    const paused = applyAt(buildRun({ startTime: '16:30' }), '16:50', pauseTimer);

    const state = advanceTo(applyAt(paused, '17:05', resumeTimer), '17:10');

    expect(listPhaseSpans(state)).toEqual(['Focus 16:30-17:10']);
    expect(getFirstPhase(state).outcome).toBe(PhaseOutcome.COMPLETED);
    expect(state.timer).toBeNull();
  });

  test('never resumed, the focus is Cut after 60 minutes with its unpaused time', () => {
    const paused = applyAt(buildRun({ startTime: '16:00' }), '16:10', pauseTimer);

    const state = advanceTimer(paused, toTimeMs('09:00', '2027-01-12'));

    expect(listPhaseSpans(state)).toEqual(['Focus 16:00-17:10']);
    expect(summarize(state)).toMatchObject({ focusMs: 10 * MINUTE_MS, sessionCount: 0 });
  });
});

describe('skipPhase', () => {
  test('a focus skipped at minute 20 adds 20 minutes and no session', () => {
    const state = applyAt(buildRun(), '09:20', skipPhase);

    expect(summarize(state)).toMatchObject({ focusMs: 20 * MINUTE_MS, sessionCount: 0 });
  });

  test('a skipped fourth focus gives a short break and leaves focusCount unchanged', () => {
    const state = applyAt(buildRun(), '10:40', skipPhase);

    expect(getCurrentPhase(state).kind).toBe(PhaseKind.SHORT_BREAK);
    expect(state.timer.focusCount).toBe(3);
  });

  test('it is ignored 499 ms after a phase change', () => {
    const state = applyAt(buildRun(), '09:20', skipPhase);

    expect(skipPhase(state, toTimeMs('09:20') + 499)).toBe(state);
  });

  test('it applies 500 ms after a phase change', () => {
    const state = skipPhase(applyAt(buildRun(), '09:20', skipPhase), toTimeMs('09:20') + 500);

    expect(getCurrentPhase(state).kind).toBe(PhaseKind.FOCUS);
  });

  test('with the clock set back, the phase does not end before it started', () => {
    const state = skipPhase(buildRun(), toTimeMs('08:10'));

    expect(listPhaseSpans(state)).toEqual(['Focus 09:00-09:00', 'ShortBreak 09:00-09:05']);
  });
});

describe('updateSettings', () => {
  const changeAt = (state, time, changes) =>
    applyAt(state, time, (current, nowMs) => updateSettings(current, changes, nowMs));

  test('an earlier end time lets the current phase finish and then ends the run', () => {
    const state = advanceTo(changeAt(buildRun(), '09:40', { endTime: '09:35' }), '12:00');

    expect(listPhaseSpans(state).at(-1)).toBe('Focus 09:30-09:55');
  });

  test('a later end time extends the open run', () => {
    const state = advanceTo(changeAt(buildRun(), '09:10', { endTime: '18:00' }), '23:00');

    expect(summarize(state).sessionCount).toBe(15);
  });

  test('new lengths apply from the next phase', () => {
    const changed = changeAt(buildRun(), '09:10', { focusMinutes: 50, shortBreakMinutes: 10 });

    expect(listPhaseSpans(advanceTo(changed, '09:35'))).toEqual([
      'Focus 09:00-09:25',
      'ShortBreak 09:25-09:35',
      'Focus 09:35-10:25',
    ]);
  });
});

describe('with autoStartFocus off, after the break that ends at 09:30', () => {
  const waiting = buildRun({ settings: { autoStartFocus: false }, untilTime: '09:30' });

  test('the next focus waits', () => {
    expect(isWaitingForFocus(advanceTo(waiting, '12:00'))).toBe(true);
  });

  test('a start at 09:41 gives a focus that ends at 10:06', () => {
    expect(listPhaseSpans(applyAt(waiting, '09:41', startFocus)).at(-1)).toBe('Focus 09:41-10:06');
  });

  test('a start at 16:35 fits exactly', () => {
    expect(listPhaseSpans(applyAt(waiting, '16:35', startFocus)).at(-1)).toBe('Focus 16:35-17:00');
  });

  test('the run ends without a record once a focus no longer fits', () => {
    const state = applyAt(waiting, '16:35:01', startFocus);

    expect(state.timer).toBeNull();
    expect(listPhaseSpans(state)).toHaveLength(2);
  });

  test('End day leaves no record of the waiting focus', () => {
    const state = applyAt(waiting, '09:50', endDay);

    expect(state.timer).toBeNull();
    expect(summarize(state).focusMs).toBe(25 * MINUTE_MS);
  });

  test.each([pauseTimer, resumeTimer, skipPhase])('%p changes nothing', (command) => {
    expect(applyAt(waiting, '09:50', command)).toBe(waiting);
  });
});
