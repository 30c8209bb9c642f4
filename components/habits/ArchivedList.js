import { useRouter } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { spacing, wrappingTextStyle } from '../../design';
import { listArchivedHabits } from '../../domain/habits/habitList';
import { getTotalCompletions } from '../../domain/stats/habitHistory';
import { formatCount } from '../../utils/format';
import { Card, Chip, contentColumnStyle, EmojiTile, EmptyState, Text, Touchable } from '../ui';

const MIN_HABIT_WIDTH = 150;

function ArchivedRow({ habit, onRestore }) {
  const router = useRouter();
  const { fontScale } = useTheme();
  const totalCount = useAppStore((state) => getTotalCompletions(state.summaries, habit.id));

  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={`Edit ${habit.name}`}
        pressedScale={1}
        onPress={() => router.navigate(`/habit/${habit.id}/edit`)}
        style={[styles.habit, { flexBasis: MIN_HABIT_WIDTH * fontScale }]}
      >
        <EmojiTile emoji={habit.icon} color={habit.colour} />
        <View style={styles.text}>
          <Text variant="bodyStrong" align="left">
            {habit.name}
          </Text>
          <Text variant="caption" tone="muted">
            {totalCount === 0 ? 'Never done' : `Done ${formatCount(totalCount, 'time')}`}
          </Text>
        </View>
      </Touchable>
      <Chip
        label="Restore"
        aria-label={`Restore ${habit.name}`}
        onPress={() => onRestore(habit.id)}
      />
    </Card>
  );
}

export function ArchivedList({ onRestore }) {
  const archivedHabits = listArchivedHabits(useAppStore((state) => state.habits));

  return (
    <FlatList
      data={archivedHabits}
      renderItem={({ item }) => <ArchivedRow habit={item} onRestore={onRestore} />}
      ListHeaderComponent={
        archivedHabits.length > 0 && (
          <Text variant="label" tone="secondary" style={styles.introduction}>
            These habits stay out of your breaks and send no reminders. Their history is kept.
          </Text>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="archive"
          tone="secondary"
          title="Nothing archived"
          message="Archive a habit to pause it without losing its history."
        />
      }
      contentContainerStyle={[contentColumnStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.xxl },
  introduction: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  habit: {
    ...wrappingTextStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
