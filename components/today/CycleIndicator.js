import { StyleSheet, View } from 'react-native';
import { SESSIONS_PER_CYCLE } from '../../constants/timer';
import { useTheme } from '../../context/ThemeContext';
import { createTint, radii, spacing } from '../../design';

const SESSION_INDEXES = Array.from({ length: SESSIONS_PER_CYCLE }, (_, index) => index);
const CURRENT_SESSION_OPACITY = 0.45;

/** One bar per session of the cycle. The ring's caption says the same in words. */
export function CycleIndicator({ completedCount }) {
  const { colors } = useTheme();

  function getBarColor(index) {
    if (index === completedCount) {
      return createTint(colors.focus, CURRENT_SESSION_OPACITY);
    }
    return index < completedCount ? colors.focus : colors.divider;
  }

  return (
    <View aria-hidden style={styles.row}>
      {SESSION_INDEXES.map((index) => (
        <View key={index} style={[styles.bar, { backgroundColor: getBarColor(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, marginTop: spacing.sm },
  bar: { width: 18, height: 5, borderRadius: radii.pill },
});
