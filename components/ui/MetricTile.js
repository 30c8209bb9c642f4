import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { LARGE_FONT_SCALE, spacing } from '../../design';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** The window width that one character of a value needs in a two-column grid. */
const WINDOW_WIDTH_PER_CHARACTER = 48;

/** Lays out tiles in two columns, or in one when the system text is large. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** Returns the style of a child of TileGrid. */
export function useTileStyle() {
  const { fontScale } = useTheme();

  return { flexGrow: 1, flexBasis: fontScale > LARGE_FONT_SCALE ? '100%' : '40%' };
}

function useValueVariant(valueLength) {
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const isTooWide = valueLength * WINDOW_WIDTH_PER_CHARACTER * fontScale > width;

  return isTooWide && fontScale <= LARGE_FONT_SCALE ? 'metricCompact' : 'metric';
}

/**
 * A labeled figure, for a TileGrid. tone colors the icon. Tiles with the same longestValueLength
 * shrink their values together when that many characters do not fit.
 */
export function MetricTile({
  icon,
  tone = 'secondary',
  label,
  value,
  detail,
  longestValueLength = 0,
}) {
  const tileStyle = useTileStyle();
  const valueVariant = useValueVariant(longestValueLength);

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
      <Text variant={valueVariant}>{value}</Text>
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
