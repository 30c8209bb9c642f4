import * as fc from 'fast-check';
import { ALL_WEEKDAYS } from '../../../constants/time';
import { getBestStreak, getCurrentStreak } from '../../../domain/stats/streaks';
import {
  buildCompletionSummaries,
  buildSummaries,
  listDateKeys,
} from '../../../test/summaryBuilders';
import { getWeekday } from '../../../utils/dateKeys';

const HABIT_ID = 'water';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

function calculateStreaks(doneDateKeys, todayKey, workingDays = ALL_WEEKDAYS) {
  const summaries = buildCompletionSummaries(HABIT_ID, doneDateKeys);
  return {
    current: getCurrentStreak(summaries, HABIT_ID, { todayKey, workingDays }),
    best: getBestStreak(summaries, HABIT_ID, { todayKey, workingDays }),
  };
}

describe('getCurrentStreak with all days working', () => {
  test.each([
    ['no completion', [], MONDAY, 0],
    ['yesterday and the day before', [SATURDAY, SUNDAY], MONDAY, 2],
    ['two days ago only', [SATURDAY], MONDAY, 0],
    ['the start of daylight saving', ['2026-03-28', '2026-03-29', '2026-03-30'], '2026-03-30', 3],
    ['the end of daylight saving', ['2026-10-24', '2026-10-25', '2026-10-26'], '2026-10-26', 3],
    ['Monday and Wednesday', [MONDAY, WEDNESDAY], WEDNESDAY, 1],
    ['Monday and Wednesday, then Tuesday', [MONDAY, WEDNESDAY, TUESDAY], WEDNESDAY, 3],
    ['Thursday, Friday and Monday', [THURSDAY, FRIDAY, MONDAY], MONDAY, 1],
    ['a year boundary', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
    ['both sides of an empty month', ['2026-11-30', '2027-01-01'], '2027-01-01', 1],
    ['today and a later date', [MONDAY, TUESDAY], MONDAY, 1],
    ['a later month only', ['2027-03-01'], MONDAY, 0],
    ['every day of ten years', listDateKeys(MONDAY, 3653), MONDAY, 3653],
  ])('counts completions on %s', (_, doneDateKeys, todayKey, expectedStreak) => {
    expect(calculateStreaks(doneDateKeys, todayKey).current).toBe(expectedStreak);
  });

  test('three completions today are a streak of 1', () => {
    const summaries = buildSummaries({ [MONDAY]: { completionCounts: { [HABIT_ID]: 3 } } });
    const calendar = { todayKey: MONDAY, workingDays: ALL_WEEKDAYS };

    expect(getCurrentStreak(summaries, HABIT_ID, calendar)).toBe(1);
  });

  test('a completion of another habit does not count', () => {
    const summaries = buildCompletionSummaries('stretch', [MONDAY]);
    const calendar = { todayKey: MONDAY, workingDays: ALL_WEEKDAYS };

    expect(getCurrentStreak(summaries, HABIT_ID, calendar)).toBe(0);
  });
});

describe('getCurrentStreak with working days Monday to Friday', () => {
  test.each([
    ['Thursday, Friday and Monday', [THURSDAY, FRIDAY, MONDAY], MONDAY, 3],
    ['Thursday and Friday, on Monday', [THURSDAY, FRIDAY], MONDAY, 2],
    ['Thursday and Friday, on Tuesday', [THURSDAY, FRIDAY], TUESDAY, 0],
    ['Thursday only, on Sunday', [THURSDAY], SUNDAY, 0],
    ['Friday, Saturday and Monday', [FRIDAY, SATURDAY, MONDAY], MONDAY, 3],
    ['both sides of a weekend between months', ['2026-10-30', '2026-11-02'], '2026-11-02', 2],
  ])('counts completions on %s', (_, doneDateKeys, todayKey, expectedStreak) => {
    expect(calculateStreaks(doneDateKeys, todayKey, MONDAY_TO_FRIDAY).current).toBe(expectedStreak);
  });
});

describe('cached streaks', () => {
  const summaries = buildCompletionSummaries(HABIT_ID, [THURSDAY, FRIDAY, MONDAY]);

  test('follow a change of workingDays', () => {
    const streaks = [ALL_WEEKDAYS, MONDAY_TO_FRIDAY].map((workingDays) =>
      getCurrentStreak(summaries, HABIT_ID, { todayKey: MONDAY, workingDays }),
    );

    expect(streaks).toEqual([1, 3]);
  });

  test('follow a change of todayKey', () => {
    const streaks = [FRIDAY, MONDAY, WEDNESDAY].map((todayKey) =>
      getCurrentStreak(summaries, HABIT_ID, { todayKey, workingDays: MONDAY_TO_FRIDAY }),
    );

    expect(streaks).toEqual([2, 3, 0]);
  });
});

test('getBestStreak returns an earlier streak that is longer than the current one', () => {
  expect(calculateStreaks([...listDateKeys('2026-12-02', 5), MONDAY], MONDAY).best).toBe(5);
});

test('both streaks equal a day-by-day count for any completions and working days', () => {
  const dateKeys = listDateKeys(MONDAY, 80).reverse();

  function countDayByDay(doneDateKeys, todayKey, workingDays) {
    let current = 0;
    let best = 0;
    for (const dateKey of dateKeys.filter((key) => key <= todayKey)) {
      if (doneDateKeys.includes(dateKey)) {
        current += 1;
      } else if (dateKey !== todayKey && workingDays.includes(getWeekday(dateKey))) {
        current = 0;
      }
      best = Math.max(best, current);
    }
    return { current, best };
  }

  fc.assert(
    fc.property(
      fc.subarray(dateKeys),
      fc.constantFrom(...dateKeys),
      fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
      (...parameters) => {
        expect(calculateStreaks(...parameters)).toEqual(countDayByDay(...parameters));
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
