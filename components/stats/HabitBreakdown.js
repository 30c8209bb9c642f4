import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DELETED_HABIT } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { spacing, wrappingTextStyle } from '../../design';
import { formatCount, formatNumber } from '../../utils/format';
import { EmojiTile, Icon, ListGroup, ProgressBar, Text, TextButton, Touchable } from '../ui';

const CHEVRON_SIZE = 18;
/** In a narrower row the count moves below the name. */
const MIN_NAME_WIDTH = 80;
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 15;
/** Fewer remaining rows are shown at once instead of behind a button. */
const MIN_HIDDEN_ROW_COUNT = 3;

function describeRow({ habit, completionCount, streak }) {
  return [
    habit.name,
    habit.archived && 'archived',
    formatCount(completionCount, 'completion'),
    streak > 0 && `${formatNumber(streak)}-day streak`,
  ]
    .filter(Boolean)
    .join(', ');
}

function RowContent({ row: { habit, completionCount, streak }, maxCount }) {
  const { fontScale } = useTheme();

  return (
    <>
      <EmojiTile emoji={habit.icon} color={habit.colour} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text
            variant="bodyStrong"
            style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          >
            {habit.name}
            {habit.archived && (
              <Text variant="caption" tone="muted">
                {'  Archived'}
              </Text>
            )}
          </Text>
          <Text variant="labelStrong" style={styles.count}>
            {formatNumber(completionCount)}
          </Text>
        </View>
        <ProgressBar fraction={completionCount / maxCount} color={habit.colour} />
        {streak > 0 && (
          <View style={styles.streak}>
            <Icon name="flame" size={12} tone="warning" />
            <Text variant="caption" tone="muted">
              {formatCount(streak, 'day')}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

function BreakdownRow({ row, maxCount, onOpenHabit }) {
  const content = <RowContent row={row} maxCount={maxCount} />;

  if (row.habit === DELETED_HABIT) {
    return (
      <View accessible role="group" aria-label={describeRow(row)} style={styles.row}>
        {content}
        <View style={styles.chevronSpace} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={describeRow(row)}
      pressedScale={1}
      onPress={() => onOpenHabit(row.habit.id)}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" size={CHEVRON_SIZE} tone="muted" />
    </Touchable>
  );
}

/** rows are sorted by completionCount, highest first. */
export const HabitBreakdown = memo(function HabitBreakdown({ rows, onOpenHabit }) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const rowCount = rows.length - rowLimit < MIN_HIDDEN_ROW_COUNT ? rows.length : rowLimit;
  const nextPageCount = Math.min(rows.length - rowCount, ROWS_PER_PAGE);

  return (
    <ListGroup>
      {rows.slice(0, rowCount).map((row) => (
        <BreakdownRow
          key={row.habit.id}
          row={row}
          maxCount={rows[0].completionCount}
          onOpenHabit={onOpenHabit}
        />
      ))}
      {nextPageCount > 0 && (
        <TextButton
          label={`Show ${nextPageCount} more`}
          tone="secondary"
          onPress={() => setRowLimit(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: wrappingTextStyle,
  count: { marginLeft: 'auto' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chevronSpace: { width: CHEVRON_SIZE },
});
