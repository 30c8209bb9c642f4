import { router } from 'expo-router';
import { useState } from 'react';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { listActiveHabits } from '../../../domain/habits/habitList';
import { getNextHabit } from '../../../domain/habits/rotation';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { Button, EmptyState, Sheet, SheetList } from '../../ui';
import { HabitOption } from './HabitOption';

/** Lets the user replace the habit of phase, the current short break. */
export function ChooseHabitSheet({ date, phase, onClose }) {
  const { chooseBreakHabit } = useActions();
  const formatTime = useTimeFormat();
  const habits = listActiveHabits(useAppStore((state) => state.habits));
  const nextHabit = getNextHabit(habits);
  const [initialHabitId] = useState(phase.habitId);
  const [initialOffset, setInitialOffset] = useState(0);
  const sheetProps = {
    title: 'Choose a habit',
    detail: `until ${formatTime(phase.endsAt)}`,
    onClose,
  };

  if (habits.length === 0) {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button label="Add habit" icon="plus" onPress={() => router.navigate('/habit/new')} />
        }
      >
        <EmptyState
          icon="sprout"
          title="No habits yet"
          message="Add something small for this break. The timer keeps running."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      initialScrollOffset={initialOffset}
      footer={<Button label="Go with this habit" onPress={onClose} />}
    >
      <SheetList
        role="radiogroup"
        aria-label="Habit for this break"
        items={habits}
        renderItem={(habit) => (
          <HabitOption
            key={habit.id}
            date={date}
            habit={habit}
            isSelected={habit.id === phase.habitId}
            isNextInRotation={habit === nextHabit}
            onSelect={chooseBreakHabit}
            onMeasureOffset={habit.id === initialHabitId ? setInitialOffset : undefined}
          />
        )}
      />
    </Sheet>
  );
}
