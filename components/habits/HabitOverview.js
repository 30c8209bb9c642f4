import { StyleSheet, View } from 'react-native';
import { DateStatus, RECENT_DAY_COUNT } from '../../constants/habits';
import { sizes, spacing } from '../../design';
import { useHabitOverview } from '../../hooks/useHabitOverview';
import { formatCount, formatNumber } from '../../utils/format';
import { Icon, Text, Touchable } from '../ui';
import { CompletionCheckbox } from './CompletionCheckbox';
import { DotStrip } from './DotStrip';
import { RowCard, useDragProps } from './RowCard';

function describeProgress({ recentStatuses, streak }) {
  const doneCount = recentStatuses.filter((status) => status === DateStatus.DONE).length;
  const streakText = streak > 0 ? `, ${formatCount(streak, 'day')} in a row` : '';
  return `done on ${doneCount} of the last ${RECENT_DAY_COUNT} days${streakText}`;
}

/** actionProps are the accessibility actions of the name button. */
export function HabitOverview({ habit, actionProps, isSwiped }) {
  const card = useHabitOverview(habit);
  const dragProps = useDragProps();
  // Releasing a swipe, or tapping an open row to close it, is not a press on its content.
  const ignoreWhileSwiped = (onPress) => (isSwiped ? undefined : onPress);

  return (
    <RowCard habit={habit} onPress={ignoreWhileSwiped(card.openEditor)}>
      <View style={styles.body}>
        <Touchable
          aria-label={`Edit ${habit.name}`}
          pressedScale={1}
          onPress={ignoreWhileSwiped(card.openEditor)}
          style={styles.name}
          {...dragProps}
          {...actionProps}
        >
          <Text variant="bodyStrong" align="left">
            {habit.name}
          </Text>
        </Touchable>
        <Touchable
          aria-label={`${habit.name} history, ${describeProgress(card)}`}
          pressedScale={1}
          onPress={ignoreWhileSwiped(card.openHistory)}
          style={styles.progress}
          {...dragProps}
        >
          <DotStrip statuses={card.recentStatuses} color={habit.colour} />
          {card.streak > 0 && (
            <View style={styles.streak}>
              <Icon name="flame" size={13} tone="secondary" />
              <Text variant="caption" tone="secondary">
                {formatNumber(card.streak)}
              </Text>
            </View>
          )}
        </Touchable>
      </View>
      <CompletionCheckbox
        label={`${habit.name} done today`}
        isChecked={card.isDoneToday}
        accessibilityHint={card.isDoneInBreakToday ? 'Opens today’s sessions' : undefined}
        onPress={ignoreWhileSwiped(card.toggleToday)}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // The two touch targets overlap, which keeps the name and the dots visually together.
  name: { paddingTop: 15, paddingBottom: spacing.sm, marginBottom: -spacing.md },
  progress: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingTop: 9,
    paddingBottom: 17,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
