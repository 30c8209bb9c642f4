import { MINUTE_MS } from '../../../constants/time';
import { PhaseKind } from '../../../constants/timer';
import { createEmptyDay } from '../../../domain/days';
import { advanceTimer } from '../../../domain/timer/advanceTimer';
import {
  canStartDay,
  endDay,
  skipPhase,
  startDay,
  updateSettings,
} from '../../../domain/timer/commands';
import { getCurrentPhase, getWindowEndMs } from '../../../domain/timer/openRun';
import {
  advanceTo,
  applyAt,
  buildIdleState,
  buildRun,
  listPhaseSpans,
  summarizeTestDate,
  TEST_DATE,
  toTimeMs,
} from '../../../test/builders';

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

  test('it is refused while the run of the previous date is open', () => {
    const settings = { startTime: '00:00', endTime: '23:59' };
    const state = buildRun({ settings, startTime: '23:32' });

    expect(canStartDay(state, toTimeMs('00:01', '2027-01-12'))).toBe(false);
  });

  test('with the clock set back, it is refused if no focus fits after the last run', () => {
    expect(canStartDay(buildRun({ untilTime: '17:00' }), toTimeMs('16:00'))).toBe(false);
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

describe('skipPhase', () => {
  test('a focus skipped at minute 20 adds 20 minutes and no session', () => {
    const state = applyAt(buildRun(), '09:20', skipPhase);

    expect(summarizeTestDate(state)).toMatchObject({ focusMs: 20 * MINUTE_MS, sessionCount: 0 });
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

    expect(summarizeTestDate(state).sessionCount).toBe(15);
  });

  test('a new end time after midnight applies to the start date of the run', () => {
    const state = buildRun({ settings: { endTime: '23:59' }, startTime: '23:32' });
    const nowMs = toTimeMs('00:01', '2027-01-12');

    const changed = updateSettings(advanceTimer(state, nowMs), { endTime: '23:00' }, nowMs);

    expect(getWindowEndMs(changed)).toBe(toTimeMs('23:00'));
  });

  test.each([{ endTime: '09:50' }, { focusMinutes: 90 }])(
    '%j ends a waiting run in which a focus no longer fits',
    (changes) => {
      const waiting = buildRun({ settings: { autoStartFocus: false, endTime: '10:30' } });

      expect(changeAt(waiting, '09:40', changes).timer).toBeNull();
    },
  );

  test('an earlier end time never ends a waiting run before its last break', () => {
    const waiting = buildRun({ settings: { autoStartFocus: false } });

    const [run] = changeAt(waiting, '09:40', { endTime: '09:30' }).days[TEST_DATE].runs;

    expect(Date.parse(run.endedAt)).toBe(toTimeMs('09:30'));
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
