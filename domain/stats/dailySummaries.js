import { HabitResult, PhaseOutcome } from '../../constants/timer';
import { toMonthKey } from '../../utils/dateKeys';
import { getActiveMs, hasEnded, isFocus } from '../timer/phases';

// summaries[monthKey][dateKey] is { focusMs, sessionCount, completionCounts: { [habitId]: count } }.
// A date without focus time or completions has no entry. Unchanged months keep their identity.

const EMPTY_SUMMARY = { focusMs: 0, sessionCount: 0, completionCounts: {} };

function isEmptySummary({ focusMs, sessionCount, completionCounts }) {
  return focusMs === 0 && sessionCount === 0 && Object.keys(completionCounts).length === 0;
}

export function summarizeDay({ phases, manualCompletions }) {
  const endedFocusPhases = phases.filter((phase) => isFocus(phase) && hasEnded(phase));
  const doneBreaks = phases.filter((phase) => phase.habitResult === HabitResult.DONE);
  const completionCounts = {};
  for (const { habitId } of [...doneBreaks, ...manualCompletions]) {
    completionCounts[habitId] = (completionCounts[habitId] ?? 0) + 1;
  }
  return {
    focusMs: endedFocusPhases.reduce((totalMs, phase) => totalMs + getActiveMs(phase), 0),
    sessionCount: endedFocusPhases.filter((phase) => phase.outcome === PhaseOutcome.COMPLETED)
      .length,
    completionCounts,
  };
}

export function getDailySummary(summaries, dateKey) {
  return summaries[toMonthKey(dateKey)]?.[dateKey] ?? EMPTY_SUMMARY;
}

/** Returns summaries with the entry of day.date recalculated, or summaries itself if it is equal. */
export function updateDailySummary(summaries, day) {
  const summary = summarizeDay(day);
  if (JSON.stringify(summary) === JSON.stringify(getDailySummary(summaries, day.date))) {
    return summaries;
  }
  const monthKey = toMonthKey(day.date);
  const monthSummaries = { ...summaries[monthKey], [day.date]: summary };
  if (isEmptySummary(summary)) {
    delete monthSummaries[day.date];
  }
  return { ...summaries, [monthKey]: monthSummaries };
}
