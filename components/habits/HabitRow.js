import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateStatus, RECENT_DAY_COUNT } from '../../constants/habits';
import { sizes, spacing } from '../../design';
import { useHabitRow } from '../../hooks/useHabitRow';
import { formatCount, formatNumber } from '../../utils/format';
import { Icon, Text, Touchable } from '../ui';
import { CompletionCheckbox } from './CompletionCheckbox';
import { DotStrip } from './DotStrip';
import { RowCard, useDragProps } from './RowCard';
import { SwipeableRow } from './SwipeableRow';

function describeProgress({ recentStatuses, streak }) {
  const doneCount = recentStatuses.filter((status) => status === DateStatus.DONE).length;
  const streakText = streak > 0 ? `, ${formatCount(streak, 'day')} in a row` : '';
  return `done on ${doneCount} of the last ${RECENT_DAY_COUNT} days${streakText}`;
}

/** Offers the row's gestures as screen reader actions. */
function createActionProps({ row, index, isLast, onMove }) {
  const moveTo = (to) => onMove({ from: index, to });
  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up', run: () => moveTo(index - 1) },
    !isLast && { name: 'moveDown', label: 'Move down', run: () => moveTo(index + 1) },
    { name: 'archive', label: 'Archive', run: row.archiveHabit },
    { name: 'delete', label: 'Delete', run: row.deleteHabit },
  ].filter(Boolean);

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

function HabitCard({ habit, row, actionProps, isSwiped }) {
  const dragProps = useDragProps();
  // Releasing a swipe, or tapping an open row to close it, is not a press on its content.
  const ignoreWhileSwiped = (onPress) => (isSwiped ? undefined : onPress);

  return (
    <RowCard habit={habit} onPress={ignoreWhileSwiped(row.openEditor)}>
      <View style={styles.body}>
        <Touchable
          aria-label={`Edit ${habit.name}`}
          pressedScale={1}
          onPress={ignoreWhileSwiped(row.openEditor)}
          style={styles.name}
          {...dragProps}
          {...actionProps}
        >
          <Text variant="bodyStrong" align="left">
            {habit.name}
          </Text>
        </Touchable>
        <Touchable
          aria-label={`${habit.name} history, ${describeProgress(row)}`}
          pressedScale={1}
          onPress={ignoreWhileSwiped(row.openHistory)}
          style={styles.progress}
          {...dragProps}
        >
          <DotStrip statuses={row.recentStatuses} color={habit.colour} />
          {row.streak > 0 && (
            <View style={styles.streak}>
              <Icon name="flame" size={13} tone="secondary" />
              <Text variant="caption" tone="secondary">
                {formatNumber(row.streak)}
              </Text>
            </View>
          )}
        </Touchable>
      </View>
      <CompletionCheckbox
        label={`${habit.name} done today`}
        isChecked={row.isDoneToday}
        accessibilityHint={row.isDoneInBreakToday ? 'Opens today’s sessions' : undefined}
        onPress={ignoreWhileSwiped(row.toggleToday)}
      />
    </RowCard>
  );
}

export const HabitRow = memo(function HabitRow({ habit, index, isLast, onMove, onSwipeStart }) {
  const row = useHabitRow(habit);
  const actionProps = createActionProps({ row, index, isLast, onMove });

  return (
    <SwipeableRow
      habitName={habit.name}
      onSwipeStart={onSwipeStart}
      onArchive={row.archiveHabit}
      onDelete={row.deleteHabit}
    >
      {(isSwiped) => (
        <HabitCard habit={habit} row={row} actionProps={actionProps} isSwiped={isSwiped} />
      )}
    </SwipeableRow>
  );
});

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
