import { getCurrentPhase } from '../../domain/timer/openRun';
import {
  buildStorage,
  buildStoredData,
  disposeAll,
  launchStore,
  waitForWrites,
} from '../../test/storageHarness';
import { readStoredSettings } from '../../test/storedData';

afterEach(disposeAll);

describe('a running break whose habit was lost', () => {
  const data = buildStoredData({ untilTime: '09:26' });

  test('gets the next habit when the user continues without the corrupt record', async () => {
    const storage = buildStorage(data, { 'g1:habits': JSON.stringify([42, data.habits[1]]) });
    const { actions, getState } = await launchStore(storage, { time: '09:26' });

    await actions.completeOnboarding({});

    expect(getCurrentPhase(getState()).habitId).toBe('B');
  });

  test('gets the next habit at launch', async () => {
    const storage = buildStorage({ ...data, habits: [data.habits[1]] });

    const { getState } = await launchStore(storage, { time: '09:26' });

    expect(getCurrentPhase(getState()).habitId).toBe('B');
  });
});

describe('while unreadable data is not accepted', () => {
  const launchWithCorruptHabits = () => launchStore(buildStorage(undefined, { 'g1:habits': '[' }));

  test('an action changes nothing', async () => {
    const { actions } = await launchWithCorruptHabits();

    expect(actions.pauseTimer()).toBe(false);
  });

  test('completing Onboarding saves the schedule', async () => {
    const { actions, storage } = await launchWithCorruptHabits();

    await actions.completeOnboarding({ endTime: '18:00' });
    await waitForWrites();

    expect((await readStoredSettings(storage)).endTime).toBe('18:00');
  });
});

test('a failed save is retried when the app moves to the background', async () => {
  const { actions, appLifecycle, getState, storage } = await launchStore(buildStorage());
  storage.rejectWrites();
  actions.pauseTimer();
  await waitForWrites();
  storage.clearFaults();

  appLifecycle.setActive(false);
  await waitForWrites();

  expect(getState().hasSaveFailed).toBe(false);
});
