import { LaunchStatus } from '../constants/launch';
import { refreshBreakHabit } from '../domain/habits/breakHabit';
import { updateDailySummary } from '../domain/stats/dailySummaries';
import { updateSettings } from '../domain/timer/commands';
import { toDateKey } from '../utils/dateKeys';
import { EMPTY_DATA_STATE } from './initialState';

function getLaunchStatus({ isNewerFormat, problems }) {
  if (isNewerFormat) {
    return LaunchStatus.NEWER_FORMAT;
  }
  return problems.length > 0 ? LaunchStatus.UNREADABLE : LaunchStatus.READY;
}

export function createLaunchActions({ store, repository, services, commit, history }) {
  return {
    /** Replaces the data in memory with what storage holds: at launch, on retry, after a restore. */
    async loadStoredData() {
      const todayKey = toDateKey(services.clock.getNowMs());
      const launchData = await repository.loadLaunchData(todayKey);
      const { settings, habits, timer, days, problems } = launchData;
      store.setState(({ dataVersion }) => ({
        ...EMPTY_DATA_STATE,
        settings,
        habits,
        timer,
        days,
        summaries: Object.values(days).reduce(updateDailySummary, {}),
        todayKey,
        launchStatus: getLaunchStatus(launchData),
        launchProblems: problems,
        dataVersion: dataVersion + 1,
      }));
      commit(refreshBreakHabit);
    },

    /** Saves the schedule and leaves Onboarding. It confirms starting without unreadable data. */
    async completeOnboarding(schedule) {
      if (store.getState().launchStatus === LaunchStatus.UNREADABLE) {
        await repository.acceptUnreadableData();
        store.setState({ launchStatus: LaunchStatus.READY, launchProblems: [] });
        commit(refreshBreakHabit);
      }
      commit((state, nowMs) => updateSettings(state, { ...schedule, onboarded: true }, nowMs));
      await history.loadDay(store.getState().todayKey);
    },

    retrySave: () => repository.flush(),
  };
}
