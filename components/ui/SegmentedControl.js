import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { LARGE_FONT_SCALE, radii, sizes, spacing } from '../../design';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** options is [{ value, label }]. label names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, fontScale } = useTheme();
  // Equal widths would push a segment with large text onto a second line.
  const minWidth =
    fontScale > LARGE_FONT_SCALE ? sizes.touchTarget : `${Math.floor(100 / options.length)}%`;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.text }]}>
              <Text
                variant="labelStrong"
                tone={isSelected ? 'inverse' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.input },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - spacing.xs,
  },
});
