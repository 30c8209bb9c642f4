import { AlertKind, Haptic } from '../../constants/notifications';
import { toTimeMs } from '../../test/builders';
import { flushAsyncWork, startRun, startStore, stopRunningStores } from '../../test/startStore';

afterEach(stopRunningStores);

function countPhaseHaptics(app) {
  return app.soundAndHaptics.getPlayedHaptics().filter((haptic) => haptic === Haptic.PHASE_CHANGE)
    .length;
}

test('each phase change in the foreground gives one chime of its kind and one haptic', async () => {
  const app = await startRun();

  await jest.advanceTimersByTimeAsync(toTimeMs('09:31') - toTimeMs('09:00'));

  expect(app.soundAndHaptics.getPlayedChimes()).toEqual([AlertKind.BREAK, AlertKind.FOCUS]);
  expect(countPhaseHaptics(app)).toBe(2);
});

test('soundOn false silences the chime only', async () => {
  const app = await startRun({ settings: { soundOn: false } });

  await app.advanceTo('09:25');

  expect(app.soundAndHaptics.getPlayedChimes()).toEqual([]);
  expect(countPhaseHaptics(app)).toBe(1);
});

test('vibrateOn false gives no haptic', async () => {
  const app = await startRun({ settings: { vibrateOn: false } });

  await app.advanceTo('09:25');

  expect(app.soundAndHaptics.getPlayedHaptics()).toEqual([]);
});

test('a phase that ended in the background gives no chime on foreground', async () => {
  const app = await startRun();
  app.appLifecycle.setActive(false);
  await app.advanceTo('09:25:01');

  app.appLifecycle.setActive(true);
  await app.advanceTo('09:25:02');

  expect(app.soundAndHaptics.getPlayedChimes()).toEqual([]);
});

test('a phase that a clock change skips over gives no chime', async () => {
  const app = await startRun();

  await app.advanceTo('09:27');

  expect(app.soundAndHaptics.getPlayedChimes()).toEqual([]);
});

test('ticks within a phase change no state and write nothing', async () => {
  const app = await startRun();
  const state = app.getState();
  app.storage.clearLog();

  await jest.advanceTimersByTimeAsync(120000);

  expect(app.getState()).toBe(state);
  expect(app.storage.getWrites()).toEqual([]);
});

test('no timer is pending in the background', async () => {
  const app = await startRun();

  app.appLifecycle.setActive(false);
  await flushAsyncWork();

  expect(jest.getTimerCount()).toBe(0);
});

test('todayKey follows midnight', async () => {
  const app = await startStore({ time: '23:59' });

  await app.advanceTo('00:00', '2027-01-12');

  expect(app.getState().todayKey).toBe('2027-01-12');
});

test('midnight loads the records of the new date', async () => {
  const app = await startStore({ time: '23:59' });

  await app.advanceTo('00:00', '2027-01-12');

  expect(app.getState().days).toHaveProperty('2027-01-12');
});

test('Skip gives one chime', async () => {
  const app = await startRun({ untilTime: '09:10' });

  app.actions.skipPhase();
  await app.advanceTo('09:10:02');

  expect(app.soundAndHaptics.getPlayedChimes()).toEqual([AlertKind.BREAK]);
});
