import { getCurrentPhase } from '../../domain/timer/openRun';
import { buildStorage, buildStoredData, disposeAll, launchStore } from '../../test/storageHarness';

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
