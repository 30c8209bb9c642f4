import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { LARGE_FONT_SCALE, spacing } from '../../design';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Lays out tiles in two columns, or in one when the system text is large. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** Returns the style of a child of TileGrid. */
export function useTileStyle() {
  const { fontScale } = useTheme();

  return { flexGrow: 1, flexBasis: fontScale > LARGE_FONT_SCALE ? '100%' : '40%' };
}

/** A labelled figure, for a TileGrid. tone colors the icon; compact fits a long value. */
export function MetricTile({ icon, tone = 'secondary', label, value, detail, compact }) {
  const tileStyle = useTileStyle();

  return (
    <Card
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={[tileStyle, styles.tile]}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone="secondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant={compact ? 'metricCompact' : 'metric'}>{value}</Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { gap: spacing.xxs, paddingVertical: 14 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
