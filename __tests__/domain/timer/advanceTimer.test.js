import { MINUTE_MS } from '../../../constants/time';
import { PhaseKind, PhaseOutcome, RunState } from '../../../constants/timer';
import { summarizeDay } from '../../../domain/stats/dailySummaries';
import { advanceTimer } from '../../../domain/timer/advanceTimer';
import { getCurrentPhase } from '../../../domain/timer/openRun';
import { getRemainingMs } from '../../../domain/timer/phases';
import { buildRun, listPhaseSpans, TEST_DATE, toTimeMs } from '../../../test/builders';
import { toIsoString } from '../../../utils/dateKeys';

function listSpansOfKind(state, kind) {
  return listPhaseSpans(state).filter((span) => span.startsWith(kind));
}

function getRun(state) {
  return state.days[TEST_DATE].runs[0];
}

describe('a run from 09:00 without input', () => {
  const state = buildRun({ untilTime: '23:00' });

  test('has 13 sessions and 325 focus minutes', () => {
    expect(summarizeDay(state.days[TEST_DATE])).toMatchObject({
      sessionCount: 13,
      focusMs: 325 * MINUTE_MS,
    });
  });

  test('has 10 short breaks', () => {
    expect(listSpansOfKind(state, PhaseKind.SHORT_BREAK)).toHaveLength(10);
  });

  test('has a long break after every fourth focus', () => {
    expect(listSpansOfKind(state, PhaseKind.LONG_BREAK)).toEqual([
      'LongBreak 10:55-11:25',
      'LongBreak 13:20-13:50',
      'LongBreak 15:45-16:15',
    ]);
  });

  test('is Done at 16:45', () => {
    expect(getRun(state)).toMatchObject({
      state: RunState.DONE,
      endedAt: toIsoString(toTimeMs('16:45')),
    });
  });

  test('numbers its phase ids from 0', () => {
    const { id } = getRun(state);
    const { phases } = state.days[TEST_DATE];

    expect([phases[0].id, phases[25].id]).toEqual([`${id}:0`, `${id}:25`]);
  });

  test('stores the same day when advanced 3 days later', () => {
    expect(advanceTimer(buildRun(), toTimeMs('10:00', '2027-01-14'))).toEqual(state);
  });
});

test('at 10:07 the third focus has 18 minutes left', () => {
  const state = buildRun({ untilTime: '10:07' });

  expect(state.timer.focusCount).toBe(2);
  expect(getRemainingMs(getCurrentPhase(state), null, toTimeMs('10:07'))).toBe(18 * MINUTE_MS);
});

test('a phase has no outcome 1 ms before endsAt', () => {
  const state = buildRun();

  expect(advanceTimer(state, toTimeMs('09:25') - 1)).toBe(state);
});

test('a phase is Completed at endsAt', () => {
  const { phases } = buildRun({ untilTime: '09:25' }).days[TEST_DATE];

  expect(phases.map(({ outcome }) => outcome)).toEqual([PhaseOutcome.COMPLETED, null]);
});

test('the long break resets focusCount', () => {
  expect(buildRun({ untilTime: '10:55' }).timer.focusCount).toBe(0);
});

test('a run from 10:00 has 12 sessions and its last long break runs past the end time', () => {
  const state = buildRun({ startTime: '10:00', untilTime: '23:00' });

  expect(listSpansOfKind(state, PhaseKind.FOCUS)).toHaveLength(12);
  expect(listPhaseSpans(state).at(-1)).toBe('LongBreak 16:45-17:15');
});

test('a focus that ends at the end time is followed by no break', () => {
  const state = buildRun({ startTime: '16:35', untilTime: '17:00' });

  expect(listPhaseSpans(state)).toEqual(['Focus 16:35-17:00']);
  expect(state.timer).toBeNull();
});

test('a focus that fits exactly starts after a break', () => {
  const state = buildRun({ startTime: '16:05', untilTime: '16:35' });

  expect(listPhaseSpans(state).at(-1)).toBe('Focus 16:35-17:00');
});

test('no focus starts after a break that ends 24 minutes before the end time', () => {
  expect(buildRun({ startTime: '16:06', untilTime: '16:36' }).timer).toBeNull();
});

test('a run that crosses midnight stays on its start date', () => {
  const settings = { startTime: '20:00', endTime: '23:59' };
  const endMs = toTimeMs('00:02', '2027-01-12');

  const state = advanceTimer(buildRun({ settings, startTime: '23:32' }), endMs);

  expect(Object.keys(state.days)).toEqual([TEST_DATE]);
  expect(getRun(state)).toMatchObject({ date: TEST_DATE, endedAt: toIsoString(endMs) });
});

test('lengths of 50, 10 and 30 give 7 sessions, a long break at 12:50 and Done at 16:20', () => {
  const settings = { focusMinutes: 50, shortBreakMinutes: 10, longBreakMinutes: 30 };

  const state = buildRun({ settings, untilTime: '23:00' });

  expect(listSpansOfKind(state, PhaseKind.FOCUS)).toHaveLength(7);
  expect(listSpansOfKind(state, PhaseKind.LONG_BREAK)).toEqual(['LongBreak 12:50-13:20']);
  expect(getRun(state).endedAt).toBe(toIsoString(toTimeMs('16:20')));
});

describe('with the device clock set back 1 hour during a focus', () => {
  const state = buildRun({ untilTime: '09:40' });

  test('no record changes', () => {
    expect(advanceTimer(state, toTimeMs('08:40'))).toBe(state);
  });

  test('the remaining time is at most the planned duration', () => {
    expect(getRemainingMs(getCurrentPhase(state), null, toTimeMs('08:40'))).toBe(25 * MINUTE_MS);
  });
});
