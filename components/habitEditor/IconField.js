import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HABIT_ICONS } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../design';
import { Icon, Section, Text, Touchable } from '../ui';

const CELL_PADDING = 3;
const MIN_CELL_WIDTH = 47;
const DEFAULT_COLUMN_COUNT = 7;
const COLLAPSED_ROW_COUNT = 2;

function IconCell({ columnCount, isSelected = false, children, ...touchableProps }) {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.text : colors.card;
  // Rounding down keeps the sum of a row below 100%, so the last cell never wraps.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;

  return (
    <Touchable style={[styles.cell, { width }]} {...touchableProps}>
      <View style={[styles.tile, { backgroundColor: colors.card, borderColor }]}>{children}</View>
    </Touchable>
  );
}

export function IconField({ control }) {
  const { field } = useController({ control, name: 'icon' });
  const [columnCount, setColumnCount] = useState(DEFAULT_COLUMN_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialIcon] = useState(field.value);

  // The last cell is the button that expands the grid.
  const collapsedCount = columnCount * COLLAPSED_ROW_COUNT - 1;
  const icons = HABIT_ICONS.slice(0, collapsedCount).includes(initialIcon)
    ? HABIT_ICONS
    : [...new Set([initialIcon, ...HABIT_ICONS])];

  function updateColumnCount({ nativeEvent: { layout } }) {
    if (layout.width >= MIN_CELL_WIDTH) {
      setColumnCount(Math.floor(layout.width / MIN_CELL_WIDTH));
    }
  }

  return (
    <Section title="Icon">
      <View role="radiogroup" aria-label="Icon" onLayout={updateColumnCount} style={styles.grid}>
        {(isExpanded ? icons : icons.slice(0, collapsedCount)).map((icon) => (
          <IconCell
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === field.value}
            isSelected={icon === field.value}
            columnCount={columnCount}
            onPress={() => field.onChange(icon)}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {icon}
            </Text>
          </IconCell>
        ))}
        {!isExpanded && (
          <IconCell
            aria-label="More icons"
            columnCount={columnCount}
            onPress={() => setIsExpanded(true)}
          >
            <Icon name="chevron-down" tone="secondary" />
          </IconCell>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  emoji: { fontSize: 22, lineHeight: 30 },
});
