function isDefined([, value]) {
  return value !== undefined;
}

/** Returns the days of both arrays in date order. On equal dates, newerDays wins. */
export function mergeDays(olderDays, newerDays) {
  const daysByDate = new Map([...olderDays, ...newerDays].map((day) => [day.date, day]));
  return [...daysByDate.keys()].sort().map((date) => daysByDate.get(date));
}

function mergeChanges(older, newer) {
  return {
    ...Object.fromEntries([...Object.entries(older), ...Object.entries(newer)].filter(isDefined)),
    days: mergeDays(older.days ?? [], newer.days ?? []),
  };
}

/** Accumulates the { settings?, habits?, timer?, days? } objects that are not staged yet. */
export function createPendingChanges() {
  let changes = { days: [] };

  return {
    append(newerChanges) {
      changes = mergeChanges(changes, newerChanges);
    },
    prepend(olderChanges) {
      changes = mergeChanges(olderChanges, changes);
    },
    takeAll() {
      const takenChanges = changes;
      changes = { days: [] };
      return takenChanges;
    },
    getDays: () => changes.days,
  };
}
