import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import {
  describeTotals,
  formatChartTitle,
  formatRangeDates,
  formatRange,
} from '../../domain/stats/labels';
import { formatCount } from '../../utils/format';
import { BarChart } from '../shared/BarChart';
import { BrandMark, EmojiTile, Icon } from '../ui';
import { CardText } from './CardText';

/** Sizes are given for a card of this width and multiplied by scale. */
const DESIGN_WIDTH = 360;
const ASPECT_RATIO = 4 / 5;
/** A longer habit name is set in smaller type. */
const MAX_SHORT_NAME_LENGTH = 16;

function Glow({ color }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow" cx="100%" cy="0%" r="80%" fx="100%" fy="0%">
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
}

function FeaturedHabit({ row: { habit, streak }, label, scale }) {
  const { colors } = useTheme();
  const nameType = habit.name.length > MAX_SHORT_NAME_LENGTH ? 'smallTitle' : 'title';
  const streakStyle = {
    gap: spacing.xs * scale,
    paddingHorizontal: spacing.md * scale,
    paddingVertical: spacing.sm * scale,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  };

  return (
    <View style={[styles.row, { gap: spacing.md * scale }]}>
      <EmojiTile emoji={habit.icon} color={habit.colour} size={44 * scale} />
      <View style={styles.fill}>
        <CardText type="caption" tone="muted" scale={scale}>
          {label}
        </CardText>
        <CardText type={nameType} scale={scale}>
          {habit.name}
        </CardText>
      </View>
      {streak > 0 && (
        <View style={[styles.row, streakStyle]}>
          <Icon name="flame" size={14 * scale} maxScale={1} tone="focus" />
          <CardText type="smallTitle" scale={scale}>
            {formatCount(streak, 'day')}
          </CardText>
        </View>
      )}
    </View>
  );
}

/** The shared image. Habit names are its only personal data: no category and no note. */
export function ShareCard({ ref, statistics, todayKey, maxWidth }) {
  const { colors } = useTheme();
  const { filters, chart, selectedRow, topHabit } = statistics;
  const { headline, details } = describeTotals(statistics);
  // A fractional height would leave a blank row of pixels in the capture.
  const width = maxWidth - (maxWidth % 4);
  const scale = width / DESIGN_WIDTH;
  const featuredRow = selectedRow ?? topHabit;
  const habitColor = selectedRow?.habit.colour;
  const cardStyle = {
    width,
    height: width / ASPECT_RATIO,
    gap: spacing.lg * scale,
    padding: spacing.xxl * scale,
    backgroundColor: colors.background,
  };

  return (
    // Android removes a layout-only view, and with it the target of the capture.
    <View ref={ref} collapsable={false} role="group" aria-label="Share card" style={cardStyle}>
      <Glow color={habitColor ?? colors.focus} />
      <View style={[styles.row, { gap: spacing.sm * scale }]}>
        <BrandMark size={24 * scale} />
        <CardText type="title" scale={scale} style={styles.fill}>
          Interlude
        </CardText>
        <CardText type="body" tone="secondary" scale={scale}>
          {formatRange(filters.range)}
        </CardText>
      </View>
      <View style={{ marginVertical: spacing.xs * scale }}>
        <CardText type="headline" scale={scale}>
          {headline}
        </CardText>
        <CardText type="body" tone="secondary" scale={scale}>
          {details}
        </CardText>
      </View>
      <View style={[styles.fill, { gap: spacing.xs * scale }]}>
        <View style={styles.row}>
          <CardText type="caption" tone="muted" scale={scale} style={styles.fill}>
            {formatChartTitle(chart.unit)}
          </CardText>
          <CardText type="caption" tone="muted" scale={scale}>
            {formatRangeDates(statistics, todayKey)}
          </CardText>
        </View>
        <BarChart
          chart={chart}
          todayKey={todayKey}
          color={habitColor ?? colors.success}
          scale={scale}
        />
      </View>
      {featuredRow && (
        <FeaturedHabit
          row={featuredRow}
          label={selectedRow ? 'Habit' : 'Top habit'}
          scale={scale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
