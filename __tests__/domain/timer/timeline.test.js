import { pauseTimer, resumeTimer } from '../../../domain/timer/commands';
import { projectRemainingPhases } from '../../../domain/timer/projection';
import { layOutTimeline } from '../../../domain/timer/timeline';
import { applyAt, buildRun, TEST_DATE, toTimeMs } from '../../../test/builders';

const WINDOW_OF_100_MINUTES = { startMs: toTimeMs('09:00'), endMs: toTimeMs('10:40') };

function layOutRun(state, time) {
  return layOutTimeline(state.days[TEST_DATE].phases, WINDOW_OF_100_MINUTES, toTimeMs(time));
}

test('a running phase is filled up to progressMs', () => {
  expect(layOutRun(buildRun(), '09:10').segments).toMatchObject([
    { offset: 0, length: 0.25, progress: 0.4 },
  ]);
});

test('paused time is a gap, not part of a segment', () => {
  const state = applyAt(applyAt(buildRun(), '09:10', pauseTimer), '09:40', resumeTimer);

  expect(layOutRun(state, '09:40').segments).toMatchObject([{ offset: 0.3, length: 0.25 }]);
});

test('the axis extends to a phase that ends after the window', () => {
  expect(layOutRun(buildRun({ untilTime: '10:35' }), '10:35').endMs).toBe(toTimeMs('10:55'));
});

test('the projection of a paused run assumes a resume at nowMs', () => {
  const state = applyAt(buildRun(), '09:10', pauseTimer);

  const [currentPhase] = projectRemainingPhases(state, toTimeMs('09:40'));

  expect(Date.parse(currentPhase.endsAt)).toBe(toTimeMs('09:55'));
});

test('the projection covers the whole day with autoStartFocus off', () => {
  const state = buildRun({ settings: { autoStartFocus: false } });

  expect(projectRemainingPhases(state, toTimeMs('09:00'))).toHaveLength(26);
});

test('the middle tick is the whole hour nearest to the middle', () => {
  const dayWindow = { startMs: toTimeMs('09:00'), endMs: toTimeMs('17:15') };

  expect(layOutTimeline([], dayWindow, 0).middleTick.timeMs).toBe(toTimeMs('13:00'));
});

test('an axis without a whole hour near its middle has no middle tick', () => {
  const dayWindow = { startMs: toTimeMs('09:00'), endMs: toTimeMs('10:10') };

  expect(layOutTimeline([], dayWindow, 0).middleTick).toBeNull();
});
