import { memo } from 'react';
import { useActions } from '../../context/StoreContext';
import { useHabitDialogs } from '../../hooks/useHabitDialogs';
import { HabitOverview } from './HabitOverview';
import { SwipeableRow } from './SwipeableRow';

/** actions is [{ name, label, run }]. */
function toAccessibilityProps(actions) {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

/** Owns the gestures and their screen reader actions. A completion renders only its HabitOverview. */
export const HabitRow = memo(function HabitRow({ habit, index, isLast, onMove, onSwipeStart }) {
  const actions = useActions();
  const { confirmDelete } = useHabitDialogs();
  const moveHabit = (to) => onMove({ from: index, to });
  const archiveHabit = () => actions.archiveHabit(habit.id);

  async function deleteHabit() {
    if (await confirmDelete(habit)) {
      actions.deleteHabit(habit.id);
    }
  }

  const actionProps = toAccessibilityProps(
    [
      index > 0 && { name: 'moveUp', label: 'Move up', run: () => moveHabit(index - 1) },
      !isLast && { name: 'moveDown', label: 'Move down', run: () => moveHabit(index + 1) },
      { name: 'archive', label: 'Archive', run: archiveHabit },
      { name: 'delete', label: 'Delete', run: deleteHabit },
    ].filter(Boolean),
  );

  return (
    <SwipeableRow
      habitName={habit.name}
      onSwipeStart={onSwipeStart}
      onArchive={archiveHabit}
      onDelete={deleteHabit}
    >
      {(isSwiped) => <HabitOverview habit={habit} actionProps={actionProps} isSwiped={isSwiped} />}
    </SwipeableRow>
  );
});
