import { DELETED_HABIT } from '../../constants/habits';
import { StatsRange } from '../../constants/stats';
import { calculateStatistics } from '../../domain/stats/statistics';
import { recountStatistics } from '../../test/recountStatistics';
import { disposeAll, readEverything } from '../../test/storageHarness';
import { assertStoreProperty } from '../../test/storeProperty';

const FILTERS = Object.values(StatsRange).flatMap((range) =>
  [null, 'water', DELETED_HABIT.id].flatMap((habitId) =>
    [null, 'Health'].map((category) => ({ range, habitId, category })),
  ),
);

afterEach(disposeAll);

function calculateForFilters(app, filters) {
  const { summaries, habits, todayKey, settings } = app.getState();
  const { workingDays } = settings;
  return calculateStatistics(
    { summaries, habits, todayKey, workingDays, firstWeekday: 1 },
    filters,
  );
}

/** Asserts checkResult(statistics, storedRecords) for all FILTERS after random actions. */
function assertForAllFilters(checkResult) {
  return assertStoreProperty({
    maxActionCount: 50,
    allowsClockSetBack: true,
    // Fills the caches, so that a stale entry would change the final result.
    afterEachAction: (app) => calculateForFilters(app, { range: StatsRange.ALL }),
    async afterLastAction(app) {
      await app.stop();
      const { todayKey } = app.getState();
      const { days, habits, settings } = await readEverything(app.storage.getEntries());
      const storedRecords = { days, habits, todayKey, workingDays: settings.workingDays };
      FILTERS.forEach((filters) => checkResult(calculateForFilters(app, filters), storedRecords));
    },
  });
}

test('after any actions the statistics equal a recount of the stored records', () =>
  assertForAllFilters(({ filters, totals, breakdown }, storedRecords) => {
    const rowsByHabitId = Object.fromEntries(breakdown.map(({ habit, ...row }) => [habit.id, row]));

    expect({ totals, rowsByHabitId }).toEqual(recountStatistics(storedRecords, filters));
  }));

test('after any actions the bars add up to the completion total', () =>
  assertForAllFilters(({ chart, totals }) => {
    expect(chart.bars.reduce((sum, bar) => sum + bar.count, 0)).toBe(totals.completionCount);
  }));
