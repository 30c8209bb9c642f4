import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, radii, sizes, spacing } from '../../design';
import { Overlay, useHasModalOverlay } from './Overlay';
import { contentColumnStyle } from './Screen';
import { Text } from './Text';
import { TextButton } from './TextButton';

function SnackbarContent({ message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const position = useHasModalOverlay()
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + sizes.tabBar + spacing.md };

  return (
    <View style={[styles.anchor, position]}>
      <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={contentColumnStyle}>
        <View style={[styles.bar, { backgroundColor: colors.text }]}>
          <Text role="alert" tone="inverse" style={styles.message}>
            {message}
          </Text>
          {onAction && <TextButton label={actionLabel} tone="inverse" onPress={onAction} />}
        </View>
      </Animated.View>
    </View>
  );
}

/** Visible while mounted: above the tab bar, or at the top of the screen while a Sheet is open. */
export function Snackbar(props) {
  return (
    <Overlay>
      <SnackbarContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
