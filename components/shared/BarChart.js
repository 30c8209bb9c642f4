import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs } from '../../design';
import { calculateChartLayout } from '../../domain/stats/chartLayout';
import { describeChart } from '../../domain/stats/labels';
import { Text } from '../ui';
import { TapSurface } from './TapSurface';

const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 72;
const DIGIT_WIDTH = 7;
const MAX_BAR_RADIUS = 9;
/** Divided among the bars, so that narrow bars have small corners. */
const TOTAL_BAR_RADIUS = 64;
const UNSELECTED_OPACITY = 0.35;

const GROW_ANIMATION = {
  transformOrigin: 'bottom',
  animationName: { from: { transform: [{ scaleY: 0 }] }, to: { transform: [{ scaleY: 1 }] } },
  animationDuration: durationsMs.slow,
  animationTimingFunction: 'ease-out',
};

function toPercentage(fraction) {
  return `${fraction * 100}%`;
}

function ChartLabel({ scale, isEmphasized = false, style, ...textProps }) {
  return (
    <Text
      allowFontScaling={false}
      variant={isEmphasized ? 'captionStrong' : 'caption'}
      tone={isEmphasized ? 'primary' : 'muted'}
      align="center"
      style={[
        styles.label,
        { fontSize: LABEL_FONT_SIZE * scale, lineHeight: LABEL_HEIGHT * scale },
        style,
      ]}
      {...textProps}
    />
  );
}

function GridLine({ height, label, gutterWidth, scale }) {
  const { colors } = useTheme();
  const labelPosition = { top: (-LABEL_HEIGHT * scale) / 2, right: -gutterWidth };

  return (
    <View
      style={[styles.gridLine, { bottom: toPercentage(height), backgroundColor: colors.divider }]}
    >
      <ChartLabel scale={scale} align="right" style={labelPosition}>
        {label}
      </ChartLabel>
    </View>
  );
}

function BarLabels({ bar, isEmphasized, scale }) {
  const offset = -LABEL_HEIGHT * scale;
  const position = { left: toPercentage(bar.center), height: toPercentage(bar.height) };

  return (
    <View style={[styles.labelColumn, position]}>
      <ChartLabel scale={scale} tone="secondary" style={{ top: offset }}>
        {bar.valueLabel}
      </ChartLabel>
      <ChartLabel scale={scale} isEmphasized={isEmphasized} style={{ bottom: offset }}>
        {bar.axisLabel}
      </ChartLabel>
    </View>
  );
}

function Bars({ bars, color, selectedIndex, scale }) {
  const { colors } = useTheme();
  const radius = Math.min(MAX_BAR_RADIUS, TOTAL_BAR_RADIUS / bars.length) * scale;

  return (
    <Svg width="100%" height="100%">
      {bars.map((bar, index) => (
        <Rect
          key={bar.key}
          x={toPercentage(bar.center - bar.width / 2)}
          y={toPercentage(1 - bar.height)}
          width={toPercentage(bar.width)}
          height={toPercentage(bar.height)}
          rx={bar.isEmpty ? 1.5 : radius}
          fill={bar.isEmpty && index !== selectedIndex ? colors.divider : color}
          opacity={bar.isEmpty || (selectedIndex ?? index) === index ? 1 : UNSELECTED_OPACITY}
        />
      ))}
    </Svg>
  );
}

/** Fills its parent. scale multiplies the label size in place of the system text size. */
export function BarChart({ chart, todayKey, color, scale, animated, selectedIndex, onSelect }) {
  const { bars, gridLines } = calculateChartLayout(chart);
  const emphasizedBar = bars.at(selectedIndex ?? -1);
  const scaleLabel = gridLines.at(-1)?.label;
  const gutterWidth = scaleLabel ? (scaleLabel.length + 1) * DIGIT_WIDTH * scale : 0;

  return (
    <TapSurface
      label={describeChart(chart, todayKey)}
      onTap={onSelect && (({ x }) => onSelect(Math.floor(x * bars.length)))}
      style={[styles.fill, { marginRight: gutterWidth }]}
    >
      <View style={[styles.fill, { marginVertical: LABEL_HEIGHT * scale }]}>
        {gridLines.map((gridLine) => (
          <GridLine key={gridLine.height} {...gridLine} gutterWidth={gutterWidth} scale={scale} />
        ))}
        <Animated.View style={[StyleSheet.absoluteFill, animated && GROW_ANIMATION]}>
          <Bars bars={bars} color={color} selectedIndex={selectedIndex} scale={scale} />
        </Animated.View>
        {bars
          .filter((bar) => bar.valueLabel || bar.axisLabel)
          .map((bar) => (
            <BarLabels key={bar.key} bar={bar} isEmphasized={bar === emphasizedBar} scale={scale} />
          ))}
      </View>
    </TapSurface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gridLine: { position: 'absolute', width: '100%', height: 1 },
  labelColumn: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
