import { useActions, useAppStore } from '../../../context/StoreContext';
import { getHabitOrDeleted } from '../../../domain/habits/habitList';
import { EmojiTile, ListRow, TextButton } from '../../ui';

export function ManualCompletionRow({ completion }) {
  const { removeManualCompletion } = useActions();
  const habit = useAppStore((state) => getHabitOrDeleted(state.habits, completion.habitId));

  return (
    <ListRow
      leading={<EmojiTile emoji={habit.icon} color={habit.colour} size={36} />}
      title={habit.name}
      titleVariant="bodyStrong"
      subtitle="Done outside a break"
      trailing={
        <TextButton
          label="Remove"
          tone="secondary"
          aria-label={`Remove completion of ${habit.name}`}
          onPress={() => removeManualCompletion(completion)}
        />
      }
    />
  );
}
