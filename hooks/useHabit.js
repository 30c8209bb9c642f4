import { useState } from 'react';
import { useAppStore } from '../context/StoreContext';

/**
 * Returns the habit with habitId, or null if it never existed. After a deletion it returns the last
 * known record, so that the closing screen keeps its content.
 */
export function useHabit(habitId) {
  const habit = useAppStore((state) => state.habits.find(({ id }) => id === habitId));
  const [lastKnownHabit, setLastKnownHabit] = useState(habit);
  if (habit && habit !== lastKnownHabit) {
    setLastKnownHabit(habit);
  }
  return habit ?? (lastKnownHabit?.id === habitId ? lastKnownHabit : null);
}
