// A partition is one stored value, named "habits" or "phases:2027-01-11". Its key is its name
// prefixed with a generation: "g1:habits". See docs/data-formats.md.

export const FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';
export const CORRUPT_KEY_PREFIX = 'corrupt:';

export const PartitionType = {
  SETTINGS: 'settings',
  HABITS: 'habits',
  TIMER: 'timerState',
  JOURNAL: 'journal',
  RUNS: 'dayRuns',
  PHASES: 'phases',
  MANUAL_COMPLETIONS: 'manualCompletions',
  SUMMARIES: 'dailySummaries',
};

const KEY_PATTERN = /^g(\d+):(.+)$/;

/** period is a date key for phases and a month key for the other history types. */
export function toPartitionName(type, period) {
  return `${type}:${period}`;
}

export function parsePartitionName(name) {
  const [type, period] = name.split(':');
  return { type, period };
}

export function toStorageKey(generation, name) {
  return `g${generation}:${name}`;
}

/** Returns { generation, name }, or null if key belongs to no generation. */
export function parseStorageKey(key) {
  const match = KEY_PATTERN.exec(key);
  return match && { generation: Number(match[1]), name: match[2] };
}
