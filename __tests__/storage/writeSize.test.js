import { HabitResult } from '../../constants/timer';
import { createFixtureData } from '../../dev/fixtures';
import { toTimeMs } from '../../test/builders';
import { buildStorage, disposeAll, launchStore, waitForWrites } from '../../test/storageHarness';

afterEach(disposeAll);

describe('a completion with 10 habits on the last day of a full month', () => {
  const LAST_DATE = '2026-12-31';
  const MAX_BYTES_PER_COMPLETION = 25000;

  async function launchOnFullMonth() {
    const data = createFixtureData('one-year', toTimeMs('09:00', '2027-01-01'));
    const days = data.days.map(({ date, ...day }) => ({
      ...day,
      date,
      manualCompletions: data.habits.slice(1).map(({ id }) => ({ habitId: id, date })),
    }));
    return launchStore(buildStorage({ ...data, days }), { date: LAST_DATE, time: '18:00' });
  }

  async function countWrittenBytes(storage, action) {
    await waitForWrites();
    storage.clearLog();
    expect(await action()).toBe(true);
    await waitForWrites();
    return storage.getWrites().reduce((total, { byteCount }) => total + byteCount, 0);
  }

  test('writes under 25,000 bytes for a break', async () => {
    const { storage, actions, getState } = await launchOnFullMonth();
    const { id, habitId } = getState().days[LAST_DATE].phases[1];
    const breakReference = { date: LAST_DATE, phaseId: id, habitId };
    await actions.answerBreak(breakReference, HabitResult.SKIPPED);

    const byteCount = await countWrittenBytes(storage, () =>
      actions.answerBreak(breakReference, HabitResult.DONE),
    );

    expect(byteCount).toBeLessThan(MAX_BYTES_PER_COMPLETION);
  });

  test('writes under 25,000 bytes outside a break', async () => {
    const { storage, actions, getState } = await launchOnFullMonth();

    const byteCount = await countWrittenBytes(storage, () =>
      actions.addManualCompletion({ habitId: getState().habits[0].id, date: LAST_DATE }),
    );

    expect(byteCount).toBeLessThan(MAX_BYTES_PER_COMPLETION);
  });
});
