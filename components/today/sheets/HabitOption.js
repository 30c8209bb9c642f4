import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HabitResult } from '../../../constants/timer';
import { useAppStore } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { createTint, radii, spacing } from '../../../design';
import { getLastCompletionDate } from '../../../domain/stats/habitHistory';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { addDays } from '../../../utils/dateKeys';
import { formatDate } from '../../../utils/format';
import { EmojiTile, Icon, Text, Touchable } from '../../ui';

function useLastCompletionLabel(date, habitId) {
  const formatTime = useTimeFormat();
  const todayKey = useAppStore((state) => state.todayKey);
  const lastDate = useAppStore((state) => getLastCompletionDate(state.summaries, habitId));
  const doneBreak = useAppStore((state) =>
    state.days[date]?.phases.findLast(
      (phase) => phase.habitId === habitId && phase.habitResult === HabitResult.DONE,
    ),
  );

  if (doneBreak) {
    return `Done at ${formatTime(doneBreak.startedAt)}`;
  }
  if (lastDate === null) {
    return 'Not done yet';
  }
  if (lastDate >= todayKey) {
    return 'Done today';
  }
  return lastDate === addDays(todayKey, -1)
    ? 'Done yesterday'
    : `Done on ${formatDate(lastDate, 'D MMM')}`;
}

export const HabitOption = memo(function HabitOption({
  date,
  habit,
  isSelected,
  isNextInRotation,
  onSelect,
  onMeasureOffset,
}) {
  const { colors } = useTheme();
  const lastCompletion = useLastCompletionLabel(date, habit.id);
  const subtitle = isNextInRotation ? 'Next in rotation' : lastCompletion;
  const selectedStyle = {
    borderColor: colors.success,
    backgroundColor: createTint(colors.success, 0.1),
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${habit.name}, ${subtitle}`}
      pressedScale={0.99}
      onPress={() => onSelect(habit.id)}
      onLayout={onMeasureOffset && ((event) => onMeasureOffset(event.nativeEvent.layout.y))}
      style={[styles.option, isSelected && selectedStyle]}
    >
      <EmojiTile emoji={habit.icon} color={habit.colour} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{habit.name}</Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
      {isSelected && <Icon name="circle-check" size={24} tone="success" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
