import { TEST_DATE, buildHabits, buildRun } from './builders';

// The keys that a launch on TEST_DATE reads, for tests that inject a fault into each.

export const SOURCE_KEYS = [
  'g1:settings',
  'g1:habits',
  'g1:dayRuns:2027-01',
  `g1:phases:${TEST_DATE}`,
  'g1:manualCompletions:2027-01',
];
export const DERIVED_KEYS = [
  'manifest',
  'g1:journal',
  'g1:timerState',
  'g1:dailySummaries:2027-01',
];
export const ALL_KEYS = [...SOURCE_KEYS, ...DERIVED_KEYS];

/** Returns changes that alter every key except the manifest. */
export function buildChangesToEveryKey() {
  const { days, ...state } = buildRun({
    settings: { soundOn: false },
    habits: buildHabits('C'),
    startTime: '11:00',
    untilTime: '11:26',
  });
  return { ...state, days: Object.values(days) };
}

export async function acceptAndOverwriteEveryKey(repository) {
  repository.acceptUnreadableData();
  repository.saveChanges(buildChangesToEveryKey());
  return repository.flush();
}
