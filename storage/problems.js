import { PartitionType, parsePartitionName, parseStorageKey } from './keys';

// A problem is { kind, cause, key, date?, month? }. kind is "manifest", "settings", "habits",
// "journal" (the last change before a kill) or "history".

export const ProblemCause = { CORRUPT: 'corrupt', READ_FAILED: 'readFailed' };

export function createProblem(key, cause) {
  const { type, period } = parsePartitionName(parseStorageKey(key)?.name ?? key);
  if (period === undefined) {
    return { kind: type, cause, key };
  }
  return {
    kind: 'history',
    cause,
    key,
    [type === PartitionType.PHASES ? 'date' : 'month']: period,
  };
}

/** Describes a rejected getAllKeys call, which hides an unknown part of the history. */
export function createListingProblem() {
  return { kind: 'history', cause: ProblemCause.READ_FAILED, key: null };
}

export function collectProblems(entries) {
  return entries
    .filter((entry) => entry.cause !== null)
    .map((entry) => createProblem(entry.key, entry.cause));
}

export function hasReadFailure(problems) {
  return problems.some((problem) => problem.cause === ProblemCause.READ_FAILED);
}
