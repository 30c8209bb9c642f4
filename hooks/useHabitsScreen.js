import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useActions, useAppStore } from '../context/StoreContext';
import { listCategories } from '../domain/habits/categories';
import { listActiveHabits } from '../domain/habits/habitList';

/** Reads no completions, so that a completion renders only its own row. */
export function useHabitsScreen() {
  const router = useRouter();
  const { deviceSettings } = useServices();
  const actions = useActions();
  const habits = useAppStore((state) => state.habits);
  const [selectedCategory, selectCategory] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const [isChoosingStarters, setIsChoosingStarters] = useState(false);

  useFocusEffect(
    useCallback(
      () => () => {
        setIsReordering(false);
        setIsChoosingStarters(false);
      },
      [],
    ),
  );

  const activeHabits = useMemo(() => listActiveHabits(habits), [habits]);
  const categories = listCategories(activeHabits);
  if (selectedCategory !== null && !categories.includes(selectedCategory)) {
    selectCategory(null);
  }
  const visibleHabits = useMemo(
    () => activeHabits.filter((habit) => [null, habit.category].includes(selectedCategory)),
    [activeHabits, selectedCategory],
  );

  const moveHabit = useCallback(
    ({ from, to }) => {
      const orderedIds = visibleHabits.map((habit) => habit.id);
      orderedIds.splice(to, 0, ...orderedIds.splice(from, 1));
      actions.reorderHabits(orderedIds);
      deviceSettings.announce(`${visibleHabits[from].name}, ${to + 1} of ${orderedIds.length}`);
    },
    [actions, deviceSettings, visibleHabits],
  );

  return {
    // The starters stay after the first is added, so that nothing moves under the user's thumb.
    areStartersVisible: activeHabits.length === 0 || isChoosingStarters,
    keepStarters: () => setIsChoosingStarters(true),
    closeStarters: () => setIsChoosingStarters(false),
    visibleHabits,
    categories,
    selectedCategory,
    selectCategory,
    isReordering,
    setIsReordering,
    moveHabit,
    createHabit() {
      // A filter could hide the new habit.
      selectCategory(null);
      router.navigate('/habit/new');
    },
  };
}
