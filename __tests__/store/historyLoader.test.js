import { getCompletionCount } from '../../domain/stats/habitHistory';
import { TEST_DATE, toTimeMs } from '../../test/builders';
import { OLD_DATE, buildStorage, disposeAll, launchStore } from '../../test/storageHarness';

afterEach(disposeAll);

const countCompletions = ({ getState }, habitId, date) =>
  getCompletionCount(getState().summaries, habitId, date);

test('a change during the read of the summaries is kept', async () => {
  const app = await launchStore(buildStorage());
  const { multiGet } = app.storage;
  jest.spyOn(app.storage, 'multiGet').mockImplementationOnce(async (keys) => {
    await app.actions.addManualCompletion({ habitId: 'A', date: TEST_DATE });
    return multiGet(keys);
  });

  await app.actions.loadSummaries();

  expect(countCompletions(app, 'A', TEST_DATE)).toBe(1);
});

test('a second read of a date does not revert a change made after the first', async () => {
  const app = await launchStore(buildStorage());

  await Promise.all([
    app.actions.addManualCompletion({ habitId: 'B', date: OLD_DATE }),
    app.actions.loadDay(OLD_DATE),
  ]);

  expect(countCompletions(app, 'B', OLD_DATE)).toBe(1);
});

test('a read that began before the data was loaded again is discarded', async () => {
  const { actions, getState } = await launchStore(buildStorage());

  await Promise.all([actions.loadStoredData(), actions.loadDay(OLD_DATE)]);

  expect(getState().days).not.toHaveProperty(OLD_DATE);
});

describe('a date whose read is rejected', () => {
  test('accepts no completion', async () => {
    const { actions, storage } = await launchStore(buildStorage());
    storage.rejectReads(`phases:${OLD_DATE}`);

    expect(await actions.addManualCompletion({ habitId: 'B', date: OLD_DATE })).toBe(false);
  });

  test('accepts no Start day', async () => {
    const { actions, clock, getState, storage } = await launchStore(buildStorage());
    storage.rejectReads('phases:2027-01-12');
    clock.setTime(toTimeMs('09:00', '2027-01-12'));

    await actions.startDay();

    expect(getState().timer).toBeNull();
  });
});
