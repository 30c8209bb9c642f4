import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HabitResult } from '../../../constants/timer';
import { useAppStore } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { createTint, radii, spacing } from '../../../design';
import { getLastCompletionDate } from '../../../domain/stats/habitHistory';
import { addDays } from '../../../utils/dateKeys';
import { formatDate, formatTime } from '../../../utils/format';
import { EmojiTile, Icon, Text, Touchable } from '../../ui';

function describeLastCompletion(state, date, habitId) {
  const doneBreak = state.days[date]?.phases.findLast(
    (phase) => phase.habitId === habitId && phase.habitResult === HabitResult.DONE,
  );
  if (doneBreak) {
    return `Done at ${formatTime(doneBreak.startedAt, state.devicePreferences.uses24HourClock)}`;
  }
  const lastDate = getLastCompletionDate(state.summaries, habitId);
  if (lastDate === null) {
    return 'Not done yet';
  }
  if (lastDate >= state.todayKey) {
    return 'Done today';
  }
  return lastDate === addDays(state.todayKey, -1)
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
  const lastCompletion = useAppStore((state) => describeLastCompletion(state, date, habit.id));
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
