import { useState } from 'react';
import { useActions } from '../context/StoreContext';

/** isAtHabitLimit tells whether the limit of active habits refused the latest restoreHabit. */
export function useRestoreHabit() {
  const actions = useActions();
  const [isAtHabitLimit, setIsAtHabitLimit] = useState(false);

  return {
    isAtHabitLimit,
    restoreHabit: (habitId) => setIsAtHabitLimit(!actions.restoreHabit(habitId)),
  };
}
