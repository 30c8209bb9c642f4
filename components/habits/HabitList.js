import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../design';
import { contentColumnStyle, Text } from '../ui';
import { ArchivedLink } from './ArchivedLink';
import { HabitRow } from './HabitRow';
import { ReorderRow } from './ReorderRow';
import { DRAG_DELAY_MS } from './RowCard';
import { useDropHandlers } from './useDropHandlers';

/** The list's pan waits until a row has been lifted, which leaves swipes and scrolling free. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 80;

/** The default fades the dragged row, which would show the rows underneath through it. */
const CELL_ANIMATIONS = { opacity: 1 };

function ListFooter({ isReordering }) {
  return (
    <View style={styles.footer}>
      {!isReordering && <ArchivedLink />}
      <Text variant="caption" tone="muted" align="center">
        {isReordering
          ? 'Breaks list your habits in this order.'
          : 'Hold a habit to move it. Swipe left for more.'}
      </Text>
    </View>
  );
}

/** onMove receives { from, to }, both indexes of habits. */
export function HabitList({ habits, isReordering, onMove }) {
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const openSwipeableRef = useRef(null);
  const { cellVersion, onDragEnd, onReorder } = useDropHandlers(onMove);
  const Row = isReordering ? ReorderRow : HabitRow;

  const closeOtherSwipeable = useCallback((swipeableRef) => {
    const previousRef = openSwipeableRef.current;
    if (previousRef !== swipeableRef) {
      previousRef?.current?.close();
    }
    openSwipeableRef.current = swipeableRef;
  }, []);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(closeOtherSwipeable, null);
  }, [closeOtherSwipeable]);

  return (
    <ReorderableList
      data={habits}
      keyExtractor={(habit) => `${habit.id}:${cellVersion}`}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <Row
            habit={item}
            index={index}
            isLast={index === habits.length - 1}
            onMove={onMove}
            onSwipeStart={closeOtherSwipeable}
          />
        </View>
      )}
      onReorder={onReorder}
      onDragEnd={onDragEnd}
      onDragStart={handleDragStart}
      onScrollBeginDrag={() => closeOtherSwipeable(null)}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      initialNumToRender={8}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      ListFooterComponent={<ListFooter isReordering={isReordering} />}
      contentContainerStyle={contentColumnStyle}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  footer: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
