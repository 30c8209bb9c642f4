import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HABIT_COLOURS } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../design';
import { Icon, Section, Touchable } from '../ui';

export function ColourField({ control }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'colour' });

  return (
    <Section title="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {HABIT_COLOURS.map(({ value, label }) => {
          const isSelected = value === field.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(value)}
              style={[styles.target, { borderColor: isSelected ? colors.text : 'transparent' }]}
            >
              <View style={[styles.swatch, { backgroundColor: value }]}>
                {isSelected && <Icon name="check" size={18} color="white" strokeWidth={2.5} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen the row extends into the margins, which keeps full-size touch targets.
  row: {
    width: '100%',
    minWidth: HABIT_COLOURS.length * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
