import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { useGoBack } from '../../hooks/useGoBack';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { useRestoreHabit } from '../../hooks/useRestoreHabit';
import { HabitLimitBanner } from '../shared/HabitLimitBanner';
import { HistoryProblemBanner } from '../shared/HistoryProblemBanner';
import { Banner, Button, EmojiTile, Screen, ScreenHeader, Text } from '../ui';
import { HistoryCalendar } from './HistoryCalendar';
import { HistoryTotals } from './HistoryTotals';

function HabitTitle({ habit }) {
  const detail = [habit.category, habit.note].filter(Boolean).join(' · ');

  return (
    <View style={styles.title}>
      <EmojiTile emoji={habit.icon} color={habit.colour} size={56} />
      <View style={styles.titleText}>
        <Text role="heading" aria-level={2} variant="heading" align="left">
          {habit.name}
        </Text>
        {Boolean(detail) && (
          <Text variant="label" tone="secondary" align="left">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

export function HabitHistory({ habit, canEdit }) {
  const router = useRouter();
  const goBack = useGoBack('/habits');
  const history = useHabitHistory(habit.id);
  const { isAtHabitLimit, restoreHabit } = useRestoreHabit();

  const editButton = canEdit && (
    <Button
      label="Edit"
      variant="secondary"
      compact
      onPress={() => router.navigate(`/habit/${habit.id}/edit`)}
    />
  );

  return (
    <Screen header={<ScreenHeader title="History" onBack={goBack} action={editButton} />}>
      <HabitTitle habit={habit} />
      {habit.archived && (
        <Banner
          icon="archive"
          title="Archived"
          message="Not offered in breaks"
          actionLabel="Restore"
          onAction={() => restoreHabit(habit.id)}
        />
      )}
      {isAtHabitLimit && <HabitLimitBanner />}
      <HistoryProblemBanner problems={history.problems} onRetry={history.retryLoading} />
      <HistoryTotals history={history} />
      <HistoryCalendar history={history} color={habit.colour} />
      <Text variant="label" tone="secondary" align="center">
        {history.totalCount === 0
          ? 'No completions yet. Tap a day to add one, or wait for your next break.'
          : 'Tap a day to tick or untick it. If you did the habit in a break, that day’s sessions open.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titleText: { flex: 1, gap: spacing.xxs },
});
