import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createTint, radii, spacing, wrappingTextStyle } from '../../design';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MIN_TEXT_WIDTH = 140;

/** tone is warning, danger or success. */
export function Banner({
  tone = 'warning',
  icon = 'triangle-alert',
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const { colors, fontScale } = useTheme();

  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: createTint(colors[tone]) }, style]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
          {Boolean(message) && (
            <Text variant="label" tone="secondary">
              {message}
            </Text>
          )}
        </View>
        {onAction && <TextButton label={actionLabel} tone={tone} onPress={onAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { ...wrappingTextStyle, paddingVertical: spacing.xs },
});
