import { LaunchStatus } from '../constants/launch';
import { getLastUseInDay, listHabitsLastUsedInDay } from '../domain/habits/rotation';
import { updateDailySummary } from '../domain/stats/dailySummaries';

export function selectNeedsSummaries({ launchStatus, areSummariesLoaded }) {
  return launchStatus === LaunchStatus.READY && !areSummariesLoaded;
}

/** Reads the history that launch leaves in storage. */
export function createHistoryLoader({ store, repository }) {
  /** Applies getChanges(result, state) unless the stored data was replaced during the read. */
  async function applyRead(read, getChanges) {
    const { dataVersion } = store.getState();
    const result = await read;
    if (store.getState().dataVersion === dataVersion) {
      store.setState((state) => getChanges(result, state));
    }
  }

  /** Resolves to whether state.days has date afterwards. */
  async function loadDay(date) {
    if (!(date in store.getState().days)) {
      await applyRead(repository.loadDay(date), ({ day, problems }, state) => {
        if (date in state.days) {
          return state;
        }
        const dayProblems = { ...state.dayProblems, [date]: problems };
        if (day === null) {
          return { dayProblems };
        }
        const days = { ...state.days, [date]: day };
        return { dayProblems, days, summaries: updateDailySummary(state.summaries, day) };
      });
    }
    return date in store.getState().days;
  }

  function loadSummaries() {
    return applyRead(repository.loadSummaries(), ({ summaries, problems }, state) => ({
      // A loaded day may have changed during the read.
      summaries: Object.values(state.days).reduce(updateDailySummary, summaries),
      summaryProblems: problems,
      areSummariesLoaded: true,
    }));
  }

  /** Maps each habit id to its last use, or to the one before date if that use is on date. */
  async function findEarlierUses(date) {
    if (!store.getState().areSummariesLoaded) {
      await loadSummaries();
    }
    const { habits, days, summaries } = store.getState();
    let unresolvedHabits = listHabitsLastUsedInDay(habits, days[date]);
    const earlierUses = new Map(habits.map(({ id, lastUsedAt }) => [id, lastUsedAt]));
    unresolvedHabits.forEach(({ id }) => earlierUses.set(id, null));
    const earlierDates = Object.values(summaries)
      .flatMap(Object.keys)
      .filter((summaryDate) => summaryDate < date)
      .sort();

    while (unresolvedHabits.length > 0 && earlierDates.length > 0) {
      const { day } = await repository.loadDay(earlierDates.pop());
      if (day?.phases.length > 0) {
        unresolvedHabits.forEach(({ id }) => earlierUses.set(id, getLastUseInDay(day, id)));
        unresolvedHabits = unresolvedHabits.filter(
          ({ id, createdAt }) =>
            earlierUses.get(id) === null && createdAt < day.phases[0].startedAt,
        );
      }
    }
    return earlierUses;
  }

  return { loadDay, loadSummaries, findEarlierUses };
}
