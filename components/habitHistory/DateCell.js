import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateStatus } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { palettes, radii } from '../../design';
import { formatCount, formatDate } from '../../utils/format';
import { Text, Touchable } from '../ui';

/** Seven columns leave no room for larger text. */
export const MAX_CELL_FONT_SCALE = 1.3;

export function DayOffMark({ style }) {
  const { colors } = useTheme();

  return <View style={[styles.dayOffMark, { backgroundColor: colors.outline }, style]} />;
}

function describeDate({ dateKey, status, completionCount, isToday }) {
  return [
    formatDate(dateKey),
    isToday && 'today',
    status === DateStatus.DAY_OFF && 'day off',
    completionCount > 1 && formatCount(completionCount, 'completion'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const DateCell = memo(function DateCell({ color, onPress, ...date }) {
  const { colors } = useTheme();
  const isDone = date.status === DateStatus.DONE;
  const isDayOff = date.status === DateStatus.DAY_OFF;

  return (
    <Touchable
      role="checkbox"
      aria-label={describeDate(date)}
      aria-checked={isDone}
      disabled={date.isFuture}
      pressedScale={0.9}
      onPress={() => onPress(date.dateKey)}
      style={styles.cell}
    >
      <View style={[styles.ring, { borderColor: date.isToday ? colors.text : 'transparent' }]}>
        <View style={[styles.circle, isDone && { backgroundColor: color }]}>
          <Text
            variant={isDone || date.isToday ? 'labelStrong' : 'label'}
            tone={isDayOff ? 'muted' : 'primary'}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={isDone && styles.doneText}
          >
            {Number(date.dateKey.slice(-2))}
          </Text>
          {isDayOff && <DayOffMark style={styles.belowNumber} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { height: 46, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: '100%',
    maxWidth: 42,
    // Yoga applies aspectRatio before maxWidth.
    maxHeight: 42,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  // Near-black reaches 4.5:1 on every habit color in both themes; white does not.
  doneText: { color: palettes.dark.textInverse },
  dayOffMark: { width: 8, height: 2, borderRadius: 1 },
  belowNumber: { position: 'absolute', bottom: 3 },
});
