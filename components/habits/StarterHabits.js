import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../design';
import { useStarterHabits } from '../../hooks/useStarterHabits';
import { formatCount } from '../../utils/format';
import { Button, EmojiTile, EmptyState, Icon, ListGroup, ListRow, Section } from '../ui';
import { ArchivedLink } from './ArchivedLink';

function StarterRow({ starter, isAdded, onPress }) {
  const { colors } = useTheme();

  return (
    <ListRow
      aria-label={isAdded ? `${starter.name} added` : `Add ${starter.name}`}
      leading={<EmojiTile emoji={starter.icon} color={starter.colour} />}
      title={starter.name}
      titleVariant="bodyStrong"
      accessory={
        <View
          style={[styles.badge, { backgroundColor: isAdded ? colors.success : colors.control }]}
        >
          <Icon name={isAdded ? 'check' : 'plus'} tone={isAdded ? 'inverse' : 'primary'} />
        </View>
      }
      chevron={false}
      onPress={onPress}
      style={styles.row}
    />
  );
}

/** The empty state. Adding a starter changes no size, so the rows stay where they are. */
export function StarterHabits({ onCreate, onAdd, onFinish }) {
  const { addedCount, hasArchivedHabits, starters, isStarterAdded, addStarter } =
    useStarterHabits();
  const emptyTitle = hasArchivedHabits ? 'No active habits' : 'No habits yet';
  const createLabel = hasArchivedHabits ? 'Create a habit' : 'Create your first habit';

  function handleStarterPress(starter) {
    onAdd();
    addStarter(starter);
  }

  return (
    <>
      <EmptyState
        icon="sprout"
        title={addedCount > 0 ? `${formatCount(addedCount, 'habit')} added` : emptyTitle}
        message="Pick something that fits in five minutes. It will be waiting at your next break."
      >
        {addedCount > 0 ? (
          <Button label="Show my habits" onPress={onFinish} />
        ) : (
          <Button label={createLabel} icon="plus" onPress={onCreate} />
        )}
      </EmptyState>
      <ArchivedLink />
      {starters.length > 0 && (
        <Section title="Or start with one of these">
          <ListGroup>
            {starters.map((starter) => (
              <StarterRow
                key={starter.name}
                starter={starter}
                isAdded={isStarterAdded(starter)}
                onPress={() => handleStarterPress(starter)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
