import { useRouter } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';
import { DateStatus } from '../constants/habits';
import { useAppStore } from '../context/StoreContext';
import { isDoneInBreak, listRecentStatuses } from '../domain/habits/habitCalendar';
import { getCurrentStreak } from '../domain/stats/streaks';
import { useCompletionToggle } from './useCompletionToggle';

/** Selects only the figures of habit, so that another habit's completion does not render the card. */
export function useHabitOverview(habit) {
  const router = useRouter();
  const toggleCompletion = useCompletionToggle(habit.id);
  const todayKey = useAppStore((state) => state.todayKey);
  const workingDays = useAppStore((state) => state.settings.workingDays);
  const calendar = { todayKey, workingDays };
  const recentStatuses = useAppStore(
    useShallow((state) => listRecentStatuses(state.summaries, habit.id, calendar)),
  );
  const streak = useAppStore((state) => getCurrentStreak(state.summaries, habit.id, calendar));
  const isDoneInBreakToday = useAppStore(
    ({ days }) => todayKey in days && isDoneInBreak(days[todayKey], habit.id),
  );

  return {
    recentStatuses,
    streak,
    isDoneToday: recentStatuses.at(-1) === DateStatus.DONE,
    isDoneInBreakToday,
    toggleToday: () => toggleCompletion(todayKey),
    openEditor: () => router.navigate(`/habit/${habit.id}/edit`),
    openHistory: () => router.navigate(`/habit/${habit.id}`),
  };
}
