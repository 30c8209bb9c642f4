import { formatNumber } from '../../utils/format';
import { formatAxisLabel, isWeekdayChart } from './labels';

const MAX_BARS_WITH_VALUES = 7;
const MAX_AXIS_LABEL_COUNT = 4;
const BAR_WIDTH_RATIO = 0.76;
const MIN_BAR_HEIGHT = 0.025;
/** A label centered nearer to the left edge would overflow the card's padding. */
const MIN_LABEL_CENTER = 0.035;

/** Rounds maxCount up to a round number whose half is a whole number. */
function getScaleMaximum(maxCount) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxCount / 2, 1)));
  const step = magnitude === 1 ? 2 : magnitude;
  return Math.max(Math.ceil(maxCount / step), 1) * step;
}

/**
 * Returns the bars, axis labels and grid lines of chart, with positions and sizes as fractions of
 * the plot. A chart with few bars has a value above each bar instead of grid lines.
 */
export function calculateChartLayout(chart) {
  const barCount = chart.bars.length;
  const hasValues = barCount <= MAX_BARS_WITH_VALUES;
  const maxCount = Math.max(1, ...chart.bars.map((bar) => bar.count));
  const scaleMaximum = hasValues ? maxCount : getScaleMaximum(maxCount);
  const labelInterval = isWeekdayChart(chart) ? 1 : Math.ceil(barCount / MAX_AXIS_LABEL_COUNT);

  const bars = chart.bars.map((bar, index) => {
    const center = (index + 0.5) / barCount;
    const hasAxisLabel = (barCount - 1 - index) % labelInterval === 0 && center > MIN_LABEL_CENTER;
    return {
      key: bar.startKey,
      center,
      width: BAR_WIDTH_RATIO / barCount,
      height: Math.max(bar.count / scaleMaximum, MIN_BAR_HEIGHT),
      isEmpty: bar.count === 0,
      valueLabel: hasValues && bar.count > 0 ? formatNumber(bar.count) : null,
      axisLabel: hasAxisLabel ? formatAxisLabel(bar, chart) : null,
    };
  });
  const gridLines = (hasValues ? [] : [0.5, 1]).map((height) => ({
    height,
    label: formatNumber(scaleMaximum * height),
  }));
  return { bars, gridLines };
}
