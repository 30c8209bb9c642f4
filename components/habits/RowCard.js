import { Pressable, StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Haptic } from '../../constants/notifications';
import { useActions } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { EmojiTile } from '../ui';

export const DRAG_DELAY_MS = 350;

/** Returns the props that make a long press on a pressable start dragging its row. */
export function useDragProps() {
  const startDrag = useReorderableDrag();
  const { playHaptic } = useActions();

  return {
    delayLongPress: DRAG_DELAY_MS,
    onLongPress() {
      playHaptic(Haptic.SELECTION);
      startDrag();
    },
  };
}

/** A draggable card. It is not an accessibility element, because that would hide its controls. */
export function RowCard({ habit, onPress, children }) {
  const { colors } = useTheme();
  const isDragged = useIsActive();
  const dragProps = useDragProps();

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`habit row ${habit.id}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed || isDragged ? colors.control : colors.card },
        isDragged && styles.dragged,
      ]}
      {...dragProps}
    >
      <EmojiTile emoji={habit.icon} color={habit.colour} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 76,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    userSelect: 'none',
  },
  dragged: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' },
});
