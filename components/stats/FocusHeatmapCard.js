import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HEATMAP_LEVEL } from '../../constants/stats';
import { useTheme } from '../../context/ThemeContext';
import { createTint, spacing } from '../../design';
import { buildFocusHeatmap } from '../../domain/stats/focusHeatmap';
import { formatCount, formatDate, formatDuration } from '../../utils/format';
import { Text } from '../ui';
import { ChartCard } from './ChartCard';
import { HeatmapGrid, WEEKS_PER_GRID } from './HeatmapGrid';
import { SelectionStepper } from './SelectionStepper';

function getLevelColors(colors) {
  return Array.from({ length: MAX_HEATMAP_LEVEL + 1 }, (_, level) =>
    level === 0
      ? colors.control
      : createTint(colors.focus, 0.1 + (0.9 * level) / MAX_HEATMAP_LEVEL),
  );
}

function Legend({ levelColors }) {
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="tab" tone="muted">
        Less
      </Text>
      {levelColors.map((color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
      <Text variant="tab" tone="muted">
        More
      </Text>
    </View>
  );
}

/** Draws the year as two half-year grids, because 53 columns are too narrow for a phone. */
export const FocusHeatmapCard = memo(function FocusHeatmapCard({ source, onOpenDay }) {
  const { colors } = useTheme();
  const days = useMemo(() => buildFocusHeatmap(source), [source]);
  const [selectedDateKey, setSelectedDateKey] = useState(null);
  const selectedDay = days.find((day) => day.dateKey === selectedDateKey) ?? days.at(-1);
  const levelColors = getLevelColors(colors);

  function describeDay(index) {
    const { dateKey, focusMs } = days[index];
    const focusText = focusMs > 0 ? formatDuration(focusMs) : 'No focus';
    return `${formatDate(dateKey, 'ddd D MMM')} · ${focusText}`;
  }

  return (
    <ChartCard
      title="Focus in the last year"
      detail={formatCount(days.filter((day) => day.level > 0).length, 'day')}
    >
      {[0, WEEKS_PER_GRID].map((firstWeekIndex) => (
        <HeatmapGrid
          key={firstWeekIndex}
          yearDays={days}
          firstWeekIndex={firstWeekIndex}
          levelColors={levelColors}
          selectedDay={selectedDay}
          onSelect={setSelectedDateKey}
        />
      ))}
      <Legend levelColors={levelColors} />
      <SelectionStepper
        label="Selected focus day"
        unit="day"
        index={days.indexOf(selectedDay)}
        itemCount={days.length}
        describeItem={describeDay}
        onSelect={(index) => setSelectedDateKey(days[index].dateKey)}
        onOpen={() => onOpenDay(selectedDay.dateKey)}
      />
    </ChartCard>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
