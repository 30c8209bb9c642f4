import { MINUTE_MS } from '../../../constants/time';
import { PhaseOutcome, RunState } from '../../../constants/timer';
import { advanceTimer } from '../../../domain/timer/advanceTimer';
import { endDay, pauseTimer, resumeTimer, skipPhase } from '../../../domain/timer/commands';
import { getCurrentPhase, getOpenRun } from '../../../domain/timer/openRun';
import { getRemainingMs } from '../../../domain/timer/phases';
import {
  advanceTo,
  applyAt,
  buildRun,
  listPhaseSpans,
  summarizeTestDate,
  TEST_DATE,
  toTimeMs,
} from '../../../test/builders';

const getFirstPhase = (state) => state.days[TEST_DATE].phases[0];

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

    expect(summarizeTestDate(state).focusMs).toBe(25 * MINUTE_MS);
  });

  test('counts no time of two pauses as focus time', () => {
    const pausedAgain = applyAt(applyAt(paused, '09:20', resumeTimer), '09:25', pauseTimer);

    expect(summarizeTestDate(applyAt(pausedAgain, '09:40', endDay)).focusMs).toBe(15 * MINUTE_MS);
  });

  test('counts no negative focus time after End day with the clock set back', () => {
    const state = endDay(applyAt(paused, '09:40', resumeTimer), toTimeMs('08:40'));

    expect(summarizeTestDate(state).focusMs).toBe(0);
  });

  test('is Cut when it expires', () => {
    expect(getFirstPhase(advanceTo(paused, '23:00')).outcome).toBe(PhaseOutcome.CUT);
  });

  test('keeps endsAt after a resume with the clock set back', () => {
    expect(listPhaseSpans(applyAt(paused, '08:10', resumeTimer))).toEqual(['Focus 09:00-09:25']);
  });

  test('is Cut with 10 focus minutes after End day at 09:40', () => {
    const state = applyAt(paused, '09:40', endDay);

    expect(getFirstPhase(state).outcome).toBe(PhaseOutcome.CUT);
    expect(summarizeTestDate(state).focusMs).toBe(10 * MINUTE_MS);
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
    expect(summarizeTestDate(state)).toMatchObject({ focusMs: 10 * MINUTE_MS, sessionCount: 0 });
  });
});
