import { useCallback, useState } from 'react';
import { useActions, useAppStore } from '../context/StoreContext';
import { countDoneDates, getDateStatus, listWeeksOfMonth } from '../domain/habits/habitCalendar';
import { getCompletionCount, getTotalCompletions } from '../domain/stats/habitHistory';
import { getBestStreak, getCurrentStreak } from '../domain/stats/streaks';
import { toMonthKey } from '../utils/dateKeys';
import { useCompletionToggle } from './useCompletionToggle';

export function useHabitHistory(habitId) {
  const actions = useActions();
  const toggleCompletion = useCompletionToggle(habitId);
  const summaries = useAppStore((state) => state.summaries);
  const summaryProblems = useAppStore((state) => state.summaryProblems);
  const todayKey = useAppStore((state) => state.todayKey);
  const workingDays = useAppStore((state) => state.settings.workingDays);
  const firstWeekday = useAppStore((state) => state.devicePreferences.firstWeekday);
  const [monthKey, setMonthKey] = useState(toMonthKey(todayKey));
  const [pressedDate, setPressedDate] = useState(null);
  const dateProblems = useAppStore((state) => state.dayProblems[pressedDate]);
  const currentMonthKey = toMonthKey(todayKey);

  function describeDate(dateKey) {
    return {
      dateKey,
      status: getDateStatus(summaries, habitId, dateKey, workingDays),
      completionCount: getCompletionCount(summaries, habitId, dateKey),
      isInMonth: toMonthKey(dateKey) === monthKey,
      isToday: dateKey === todayKey,
      isFuture: dateKey > todayKey,
    };
  }

  const toggleDate = useCallback(
    (dateKey) => {
      setPressedDate(dateKey);
      toggleCompletion(dateKey);
    },
    [toggleCompletion],
  );

  return {
    currentStreak: getCurrentStreak(summaries, habitId, { todayKey, workingDays }),
    bestStreak: getBestStreak(summaries, habitId, { todayKey, workingDays }),
    totalCount: getTotalCompletions(summaries, habitId),
    monthKey,
    currentMonthKey,
    weeks: listWeeksOfMonth(monthKey, firstWeekday).map((week) => week.map(describeDate)),
    getDoneDateCount: (key) => countDoneDates(summaries, habitId, key),
    showMonth: (key) => setMonthKey(key < currentMonthKey ? key : currentMonthKey),
    toggleDate,
    problems: [...summaryProblems, ...(dateProblems ?? [])],
    retryLoading() {
      actions.loadSummaries();
      if (pressedDate !== null) {
        actions.loadDay(pressedDate);
      }
    },
  };
}
