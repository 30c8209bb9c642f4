import { HabitResult } from '../../../constants/timer';
import { createEmptyDay } from '../../../domain/days';
import { answerBreak, createBreakReference } from '../../../domain/habits/breakHabit';
import { updateDailySummary } from '../../../domain/stats/dailySummaries';
import { hasHistory } from '../../../domain/stats/monthIndex';
import { getCurrentPhase } from '../../../domain/timer/openRun';
import { buildHabits, buildRun, summarizeTestDate, TEST_DATE } from '../../../test/builders';

test('a running focus adds no focus time', () => {
  expect(summarizeTestDate(buildRun({ untilTime: '09:20' })).focusMs).toBe(0);
});

test.each([
  [HabitResult.DONE, { A: 1 }],
  [HabitResult.SKIPPED, {}],
])('the answer %s gives the completion counts %j', (habitResult, expectedCounts) => {
  const state = buildRun({ habits: buildHabits('A'), untilTime: '09:26' });
  const breakReference = createBreakReference(TEST_DATE, getCurrentPhase(state));

  const answeredState = answerBreak(state, breakReference, habitResult);

  expect(summarizeTestDate(answeredState).completionCounts).toEqual(expectedCounts);
});

test('no history remains after the records of the only date are removed', () => {
  const summaries = updateDailySummary({}, buildRun({ untilTime: '17:00' }).days[TEST_DATE]);

  expect(hasHistory(updateDailySummary(summaries, createEmptyDay(TEST_DATE)))).toBe(false);
});
