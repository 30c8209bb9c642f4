import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, getToneColor, radii, sizes, spacing } from '../../design';
import { getControlColors } from './controlColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTransitionStyle } from './useTransitionStyle';

/** variant is primary, secondary, danger or plain. compact gives the pill used in headers. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  ...pressableProps
}) {
  const { colors, isMotionReduced } = useTheme();
  const transitionStyle = useTransitionStyle(['transform', 'opacity'], durationsMs.fast);
  const { backgroundColor, tone } = getControlColors(colors, variant);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...pressableProps}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.surface,
            compact && styles.compact,
            transitionStyle,
            { backgroundColor, transform: [{ scale: pressed && !isMotionReduced ? 0.97 : 1 }] },
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          {busy && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
          {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
          <Text
            variant={compact ? 'bodyStrong' : 'button'}
            tone={tone}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </Animated.View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    opacity: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});
