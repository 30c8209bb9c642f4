import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createTint, getToneColor, radii, spacing } from '../../design';
import { Icon } from './Icon';
import { Text } from './Text';

/** children are the actions below the message. */
export function EmptyState({ icon, tone = 'success', title, message, children, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, { backgroundColor: createTint(getToneColor(colors, tone)) }]}>
        <Icon name={icon} size={38} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  circle: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.xl },
});
