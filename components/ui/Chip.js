import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../design';
import { getControlColors } from './controlColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHECKABLE_ROLES = ['radio', 'checkbox'];

/**
 * A pill, static without onPress. variant is secondary, success or danger. selected inverts it, and
 * is announced when role is "radio" or "checkbox". Its touch target adds 4 points above and below.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  iconTone,
  variant = 'secondary',
  selected = false,
  role = 'button',
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { backgroundColor, tone } = getControlColors(colors, selected ? 'primary' : variant);

  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} tone={iconTone ?? tone} />}
      <Text
        variant="labelStrong"
        tone={tone}
        numberOfLines={onPress ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} tone={iconTone ?? tone} />}
    </View>
  );

  if (!onPress) {
    return (
      <View style={[styles.target, style]} {...props}>
        {pill}
      </View>
    );
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={CHECKABLE_ROLES.includes(role) ? selected : undefined}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
