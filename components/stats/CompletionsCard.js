import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartUnit } from '../../constants/stats';
import { useTheme } from '../../context/ThemeContext';
import { formatAverage, formatBarPeriod, formatChartTitle } from '../../domain/stats/labels';
import { formatNumber } from '../../utils/format';
import { BarChart } from '../shared/BarChart';
import { ChartCard } from './ChartCard';
import { SelectionStepper } from './SelectionStepper';

const MAX_LABEL_SCALE = 1.2;

export function CompletionsCard({ chart, todayKey, color, onOpenDay }) {
  const { colors, fontScale, isMotionReduced } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { unit, bars, average } = chart;
  const index = selectedIndex ?? bars.length - 1;

  function describeBar(barIndex) {
    const bar = bars[barIndex];
    return `${formatBarPeriod(bar, unit, todayKey)} · ${formatNumber(bar.count)} done`;
  }

  return (
    <ChartCard title={formatChartTitle(unit)} detail={`${formatAverage(average)} on average`}>
      <View style={styles.chart}>
        <BarChart
          chart={chart}
          todayKey={todayKey}
          color={color ?? colors.success}
          scale={Math.min(fontScale, MAX_LABEL_SCALE)}
          animated={!isMotionReduced}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <SelectionStepper
        label="Selected bar"
        unit={unit}
        index={index}
        itemCount={bars.length}
        describeItem={describeBar}
        onSelect={setSelectedIndex}
        onOpen={unit === ChartUnit.DAY ? () => onOpenDay(bars[index].startKey) : undefined}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: 148 },
});
