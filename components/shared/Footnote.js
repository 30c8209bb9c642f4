import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon, Text } from '../ui';

const CAPTION_LINE_HEIGHT = 17;

/** Small muted text below a group or a button. */
export function Footnote({ icon, centered = false, children }) {
  const lineHeight = CAPTION_LINE_HEIGHT * useTheme().fontScale;

  return (
    <View style={[styles.row, centered && styles.centered]}>
      {icon && (
        <View style={[styles.icon, { height: lineHeight }]}>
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
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
