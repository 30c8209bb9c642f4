import { buildHabits, TEST_DATE } from '../../test/builders';
import { startStore, stopRunningStores } from '../../test/startStore';

afterEach(stopRunningStores);

describe('manual completions', () => {
  const listCompletions = (app, date) => app.getState().days[date].manualCompletions;

  test('a second one for the same habit and date is ignored', async () => {
    const app = await startStore({ habits: buildHabits('A') });

    await app.actions.addManualCompletion({ habitId: 'A', date: TEST_DATE });
    await app.actions.addManualCompletion({ habitId: 'A', date: TEST_DATE });

    expect(listCompletions(app, TEST_DATE)).toEqual([{ habitId: 'A', date: TEST_DATE }]);
  });

  test('one for a future date is ignored', async () => {
    const app = await startStore({ habits: buildHabits('A') });

    await app.actions.addManualCompletion({ habitId: 'A', date: '2027-01-12' });

    expect(listCompletions(app, '2027-01-12')).toEqual([]);
  });
});
