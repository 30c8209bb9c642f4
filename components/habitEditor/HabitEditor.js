import { MAX_NOTE_LENGTH } from '../../constants/habits';
import { useHabitEditor } from '../../hooks/useHabitEditor';
import { HabitLimitBanner } from '../shared/HabitLimitBanner';
import { Button, ButtonRow, Deferred, ListGroup, ListRow, Screen, ScreenHeader } from '../ui';
import { CategoryField } from './CategoryField';
import { ColorField } from './ColorField';
import { HabitTextField } from './HabitTextField';
import { IconField } from './IconField';
import { NameField } from './NameField';
import { ReminderField } from './ReminderField';
import { StarterChips } from './StarterChips';

function HabitActions({ habit, editor }) {
  return (
    <ListGroup>
      <ListRow icon="calendar-days" title="History" onPress={editor.openHistory} />
      {habit.archived ? (
        <ListRow
          icon="archive-restore"
          title="Restore"
          subtitle="Bring it back to your breaks"
          chevron={false}
          onPress={editor.restoreHabit}
        />
      ) : (
        <ListRow
          icon="archive"
          title="Archive"
          subtitle="Pause it and keep its history"
          chevron={false}
          onPress={editor.archiveHabit}
        />
      )}
    </ListGroup>
  );
}

/** habit is null for a new habit. */
export function HabitEditor({ habit }) {
  const editor = useHabitEditor(habit);
  const { control } = editor;

  return (
    <Screen
      header={
        <ScreenHeader
          title={habit ? 'Edit habit' : 'New habit'}
          action={
            <Button label="Cancel" variant="secondary" compact onPress={editor.cancelEditing} />
          }
        />
      }
      footer={
        <>
          {editor.isAtHabitLimit && <HabitLimitBanner />}
          <ButtonRow weights={[1, 12]}>
            {habit && <Button label="Delete" variant="danger" onPress={editor.deleteHabit} />}
            <Button label="Save" onPress={editor.saveHabit} />
          </ButtonRow>
        </>
      }
    >
      <NameField control={control} />
      {editor.starters.length > 0 && (
        <StarterChips starters={editor.starters} onSelect={editor.fillFromStarter} />
      )}
      <IconField control={control} />
      <ColorField control={control} />
      <CategoryField control={control} options={editor.categoryOptions} />
      <Deferred>
        <HabitTextField
          control={control}
          name="note"
          label="Note"
          lengthLimit={MAX_NOTE_LENGTH}
          placeholder="Optional. Shown during the break."
          multiline
        />
        <ReminderField
          control={control}
          isAtLimit={editor.isAtReminderLimit}
          isArchived={Boolean(habit?.archived)}
        />
        {habit && <HabitActions habit={habit} editor={editor} />}
      </Deferred>
    </Screen>
  );
}
