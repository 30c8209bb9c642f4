// A day holds every record of one date: { date, runs, phases, manualCompletions }.
// Runs and phases are in chronological order. state.days maps a date key to its loaded day.

export function createEmptyDay(date) {
  return { date, runs: [], phases: [], manualCompletions: [] };
}

/** Merges changes into the day at date, which must be loaded. */
export function updateDay(state, date, changes) {
  return { ...state, days: { ...state.days, [date]: { ...state.days[date], ...changes } } };
}

export function updateRecord(records, recordId, changes) {
  return records.map((record) => (record.id === recordId ? { ...record, ...changes } : record));
}

export function updatePhase(state, date, phaseId, changes) {
  return updateDay(state, date, {
    phases: updateRecord(state.days[date].phases, phaseId, changes),
  });
}

export function hasRecords({ runs, manualCompletions }) {
  return runs.length > 0 || manualCompletions.length > 0;
}
