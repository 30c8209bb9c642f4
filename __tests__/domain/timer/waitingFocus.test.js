import { MINUTE_MS } from '../../../constants/time';
import {
  endDay,
  pauseTimer,
  resumeTimer,
  skipPhase,
  startFocus,
} from '../../../domain/timer/commands';
import { isWaitingForFocus } from '../../../domain/timer/openRun';
import { projectRemainingPhases } from '../../../domain/timer/projection';
import { removeSession } from '../../../domain/timer/sessions';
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

describe('with autoStartFocus off, after the break that ends at 09:30', () => {
  const waiting = buildRun({ settings: { autoStartFocus: false }, untilTime: '09:30' });

  test('the next focus waits', () => {
    expect(isWaitingForFocus(advanceTo(waiting, '12:00'))).toBe(true);
  });

  test('a start at 09:41 gives a focus that ends at 10:06', () => {
    expect(listPhaseSpans(applyAt(waiting, '09:41', startFocus)).at(-1)).toBe('Focus 09:41-10:06');
  });

  test('a start with the clock set back begins at the end of the break', () => {
    const state = startFocus(waiting, toTimeMs('08:41'));

    expect(listPhaseSpans(state).at(-1)).toBe('Focus 09:30-09:55');
  });

  test('the next phase id is new after the only session was removed', () => {
    const corrected = removeSession(waiting, TEST_DATE, getFirstPhase(waiting).id);

    expect(applyAt(corrected, '09:41', startFocus).timer.phaseId).toBe(`run-${TEST_DATE}:2`);
  });

  test('the projection starts the focus at nowMs', () => {
    const [phase] = projectRemainingPhases(waiting, toTimeMs('09:41'));

    expect(Date.parse(phase.endsAt)).toBe(toTimeMs('10:06'));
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
    expect(summarizeTestDate(state).focusMs).toBe(25 * MINUTE_MS);
  });

  test.each([pauseTimer, resumeTimer, skipPhase])('%p changes nothing', (command) => {
    expect(applyAt(waiting, '09:50', command)).toBe(waiting);
  });
});
