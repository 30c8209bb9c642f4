import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HABIT_COLORS } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../design';
import { Icon, Section, Touchable } from '../ui';

export function ColorField({ control }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'colour' });

  return (
    <Section title="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {HABIT_COLORS.map(({ value, label }) => {
          const isSelected = value === field.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(value)}
              style={styles.target}
            >
              <View
                style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}
              >
                <View style={[styles.swatch, { backgroundColor: value }]}>
                  {isSelected && <Icon name="check" size={18} color="white" strokeWidth={2.5} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  // The negative margin fits seven full-size touch targets on a 320-point screen.
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 1, marginHorizontal: -2 },
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: radii.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
