import { Haptic } from '../constants/notifications';
import { useActions, useAppStore, useStoreApi } from '../context/StoreContext';
import { listActiveHabits, listArchivedHabits } from '../domain/habits/habitList';
import { toHabitFields } from '../domain/habits/habitSchema';
import { hasStarterHabit, listUnusedStarterHabits } from '../domain/habits/starterHabits';

export function useStarterHabits() {
  const store = useStoreApi();
  const actions = useActions();
  const habits = useAppStore((state) => state.habits);
  const archivedHabits = listArchivedHabits(habits);

  return {
    addedCount: listActiveHabits(habits).length,
    hasArchivedHabits: archivedHabits.length > 0,
    starters: listUnusedStarterHabits(archivedHabits),
    isStarterAdded: (starter) => hasStarterHabit(habits, starter),
    addStarter(starter) {
      // The second press of a double tap can arrive before the next render.
      const currentHabits = store.getState().habits;
      if (!hasStarterHabit(currentHabits, starter)) {
        actions.addHabit(toHabitFields(starter, currentHabits));
        actions.playHaptic(Haptic.SELECTION);
      }
    },
  };
}
