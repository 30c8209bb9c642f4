import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { spacing } from '../../design';
import { getCompletionCount } from '../../domain/stats/habitHistory';
import { ChipScroller } from '../shared/ChipScroller';
import { Button, Chip, IconButton, ScreenHeader } from '../ui';

function HeaderActions({ habitsScreen }) {
  const { visibleHabits, isReordering, setIsReordering, createHabit } = habitsScreen;

  if (isReordering) {
    return <Button label="Done" icon="check" compact onPress={() => setIsReordering(false)} />;
  }
  return (
    <View style={styles.actions}>
      {visibleHabits.length > 1 && (
        <IconButton icon="arrow-up-down" label="Reorder" onPress={() => setIsReordering(true)} />
      )}
      <Button label="Add" icon="plus" compact onPress={createHabit} />
    </View>
  );
}

/** The only part of the header that renders again after a completion. */
function HeaderTitle({ habits, action }) {
  const doneCount = useAppStore(
    ({ summaries, todayKey }) =>
      habits.filter((habit) => getCompletionCount(summaries, habit.id, todayKey) > 0).length,
  );

  return (
    <ScreenHeader
      title="Habits"
      subtitle={`${doneCount} of ${habits.length} done today`}
      action={action}
    />
  );
}

export function HabitsHeader({ habitsScreen }) {
  const { visibleHabits, categories, selectedCategory, selectCategory } = habitsScreen;

  return (
    <>
      <HeaderTitle habits={visibleHabits} action={<HeaderActions habitsScreen={habitsScreen} />} />
      {categories.length > 0 && (
        <View role="radiogroup" aria-label="Category" style={styles.categories}>
          <ChipScroller>
            {[null, ...categories].map((category) => (
              <Chip
                key={category ?? ''}
                role="radio"
                label={category ?? 'All'}
                selected={category === selectedCategory}
                onPress={() => selectCategory(category)}
              />
            ))}
          </ChipScroller>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  categories: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
