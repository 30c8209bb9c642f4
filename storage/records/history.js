import { SESSION_LENGTH_LIMITS } from '../../constants/settings';
import {
  BreakPrompt,
  HabitResult,
  PhaseKind,
  PhaseOutcome,
  RunState,
  SESSIONS_PER_CYCLE,
} from '../../constants/timer';
import {
  createEnumParser,
  createIntegerParser,
  createRecordParser,
  makeOptional,
  parseBoolean,
  parseCount,
  parseDateKey,
  parseId,
  parseInstant,
  parseList,
} from './fields';

const parseRun = createRecordParser({
  id: parseId,
  date: parseDateKey,
  startedAt: parseInstant,
  endedAt: makeOptional(parseInstant, null),
  state: createEnumParser(RunState),
  windowEndsAt: parseInstant,
});

const parsePhase = createRecordParser({
  id: parseId,
  dayRunId: parseId,
  kind: createEnumParser(PhaseKind),
  plannedMinutes: createIntegerParser({ min: 1, max: SESSION_LENGTH_LIMITS.focusMinutes.max }),
  startedAt: parseInstant,
  endsAt: parseInstant,
  pausedMs: makeOptional(parseCount, 0),
  outcome: makeOptional(createEnumParser(PhaseOutcome), null),
  habitId: makeOptional(parseId, null),
  habitResult: makeOptional(createEnumParser(HabitResult), HabitResult.NONE),
  dismissedPrompt: makeOptional(createEnumParser(BreakPrompt), undefined),
});

const parseManualCompletion = createRecordParser({ habitId: parseId, date: parseDateKey });

export const parseTimer = createRecordParser({
  date: parseDateKey,
  dayRunId: parseId,
  phaseId: parseId,
  focusCount: createIntegerParser({ min: 0, max: SESSIONS_PER_CYCLE - 1 }),
  paused: parseBoolean,
  pausedAt: makeOptional(parseInstant, null),
  waitingSince: makeOptional(parseInstant, null),
});

/** period is the month key or date key to which every run must belong. */
export function parseRuns(input, period) {
  return parseList(input, (item) => {
    const run = parseRun(item);
    const isValid =
      run?.date.startsWith(period) && (run.state === RunState.DONE) === (run.endedAt !== null);
    return isValid ? run : null;
  });
}

export function parsePhases(input) {
  return parseList(input, (item) => {
    const phase = parsePhase(item);
    return phase?.habitResult === HabitResult.DONE && phase.habitId === null ? null : phase;
  });
}

export function parseManualCompletions(input, date) {
  return parseList(
    input,
    (item) => {
      const completion = parseManualCompletion(item);
      return completion?.date === date ? completion : null;
    },
    'habitId',
  );
}
