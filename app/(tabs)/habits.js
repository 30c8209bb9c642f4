import { HabitList } from '../../components/habits/HabitList';
import { HabitsHeader } from '../../components/habits/HabitsHeader';
import { StarterHabits } from '../../components/habits/StarterHabits';
import { Screen, ScreenHeader } from '../../components/ui';
import { useHabitsScreen } from '../../hooks/useHabitsScreen';

export default function HabitsRoute() {
  const habitsScreen = useHabitsScreen();

  if (habitsScreen.areStartersVisible) {
    return (
      <Screen header={<ScreenHeader title="Habits" />}>
        <StarterHabits
          onCreate={habitsScreen.createHabit}
          onAdd={habitsScreen.keepStarters}
          onFinish={habitsScreen.closeStarters}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false} header={<HabitsHeader habitsScreen={habitsScreen} />}>
      <HabitList
        key={habitsScreen.selectedCategory}
        habits={habitsScreen.visibleHabits}
        isReordering={habitsScreen.isReordering}
        onMove={habitsScreen.moveHabit}
      />
    </Screen>
  );
}
