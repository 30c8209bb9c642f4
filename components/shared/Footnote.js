import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { Icon, Text } from '../ui';

/** Small muted text below a group or a button. */
export function Footnote({ icon, centered = false, children }) {
  return (
    <View style={[styles.row, centered && styles.centered]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={14} tone="muted" />
        </View>
      )}
      <Text variant="caption" tone="muted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: spacing.xxs },
  text: { flexShrink: 1 },
});
