import { router } from 'expo-router';
import { useCallback } from 'react';
import { useActions, useStoreApi } from '../context/StoreContext';
import { isDoneInBreak } from '../domain/habits/habitCalendar';
import { hasManualCompletion } from '../domain/habits/manualCompletions';

/**
 * Returns toggleCompletion(date), which adds or removes the manual completion of habitId. A Done
 * from a break is changed in that date's records, so it opens them instead.
 */
export function useCompletionToggle(habitId) {
  const store = useStoreApi();
  const actions = useActions();

  return useCallback(
    async (date) => {
      if (!(await actions.loadDay(date))) {
        return;
      }
      const day = store.getState().days[date];
      if (isDoneInBreak(day, habitId)) {
        router.navigate(`/day/${date}`);
      } else if (hasManualCompletion(day, habitId)) {
        actions.removeManualCompletion({ habitId, date });
      } else {
        actions.addManualCompletion({ habitId, date });
      }
    },
    [actions, habitId, store],
  );
}
