import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { Icon, Text, Touchable } from '../ui';

const ACTIONS_WIDTH = 156;
/** Keeps part of the row visible on a 320-point screen with large text. */
const MAX_ACTIONS_WIDTH = 232;
const SPRING_OPTIONS = { mass: 0.7 };

function SwipeAction({ label, habitName, icon, tone, backgroundColor, onPress }) {
  return (
    <Touchable
      aria-label={`${label} ${habitName}`}
      onPress={onPress}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="captionStrong" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Reveals Archive and Delete on a swipe to the left. The buttons are mounted only then, which keeps
 * closed rows cheap and the hidden buttons away from screen readers. children is a function of
 * isSwiped, which is true from the start of a swipe until the row has closed.
 */
export function SwipeableRow({ habitName, onSwipeStart, onArchive, onDelete, children }) {
  const { colors, fontScale } = useTheme();
  const width = Math.min(ACTIONS_WIDTH * fontScale, MAX_ACTIONS_WIDTH);
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleSwipeStart() {
    setIsSwiped(true);
    // The ref, not its value: the library replaces the value on every render.
    onSwipeStart(swipeableRef);
  }

  function handleDelete() {
    swipeableRef.current.close();
    onDelete();
  }

  const actions = isSwiped && (
    <>
      <SwipeAction
        label="Archive"
        habitName={habitName}
        icon="archive"
        tone="primary"
        backgroundColor={colors.control}
        onPress={onArchive}
      />
      <SwipeAction
        label="Delete"
        habitName={habitName}
        icon="trash"
        tone="inverse"
        backgroundColor={colors.danger}
        onPress={handleDelete}
      />
    </>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      animationOptions={SPRING_OPTIONS}
      overshootFriction={8}
      rightThreshold={ACTIONS_WIDTH / 4}
      containerStyle={styles.container}
      renderRightActions={() => <View style={[styles.actions, { width }]}>{actions}</View>}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
