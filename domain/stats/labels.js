import { ChartUnit, StatsRange } from '../../constants/stats';
import { MINUTE_MS } from '../../constants/time';
import { toMonthKey } from '../../utils/dateKeys';
import { formatCount, formatDate, formatDuration, formatNumber } from '../../utils/format';
import { hasHabitFilter } from './filters';

const RANGE_TITLES = {
  [StatsRange.WEEK]: 'Last 7 days',
  [StatsRange.MONTH]: 'Last 30 days',
  [StatsRange.ALL]: 'All time',
};

const AXIS_PATTERNS = {
  [ChartUnit.DAY]: 'D MMM',
  [ChartUnit.WEEK]: 'D MMM',
  [ChartUnit.MONTH]: 'MMM ’YY',
  [ChartUnit.YEAR]: 'YYYY',
};

export function formatRange(range) {
  return RANGE_TITLES[range];
}

/** Formats as "5 – 11 January" or "13 Dec – 11 Jan", with years unless period is in the last year. */
export function formatPeriod({ startKey, endKey }, todayKey) {
  const lastYearKey = `${Number(todayKey.slice(0, 4)) - 1}${todayKey.slice(4)}`;
  const yearPattern = startKey > lastYearKey && endKey <= todayKey ? '' : ' YYYY';
  if (startKey === endKey) {
    return formatDate(endKey, `D MMMM${yearPattern}`);
  }
  if (toMonthKey(startKey) === toMonthKey(endKey)) {
    return `${formatDate(startKey, 'D')} – ${formatDate(endKey, `D MMMM${yearPattern}`)}`;
  }
  const pattern = `D MMM${yearPattern}`;
  return `${formatDate(startKey, pattern)} – ${formatDate(endKey, pattern)}`;
}

/** Returns the dates of a range; those of StatsRange.ALL as "Since 14 Jan 2017". */
export function formatRangeDates({ filters, period }, todayKey) {
  return filters.range === StatsRange.ALL
    ? `Since ${formatDate(period.startKey, 'D MMM YYYY')}`
    : formatPeriod(period, todayKey);
}

export function formatChartTitle(unit) {
  return `Completions per ${unit}`;
}

export function formatBarPeriod(bar, unit, todayKey) {
  if (unit === ChartUnit.WEEK) {
    return formatPeriod(bar, todayKey);
  }
  const patterns = {
    [ChartUnit.DAY]: 'ddd D MMM',
    [ChartUnit.MONTH]: 'MMMM YYYY',
    [ChartUnit.YEAR]: 'YYYY',
  };
  return formatDate(bar.startKey, patterns[unit]);
}

export function isWeekdayChart({ unit, bars }) {
  return unit === ChartUnit.DAY && bars.length <= 7;
}

export function formatAxisLabel(bar, chart) {
  return isWeekdayChart(chart)
    ? formatDate(bar.startKey, 'dd')[0]
    : formatDate(bar.startKey, AXIS_PATTERNS[chart.unit]);
}

/** Formats with one decimal below 100, and as a whole number otherwise. */
export function formatAverage(average) {
  if (average > 0 && average < 0.1) {
    return 'Under 0.1';
  }
  return formatNumber(average < 100 ? Math.round(average * 10) / 10 : Math.round(average));
}

export function formatChange(change) {
  if (change === 0) {
    return 'No change';
  }
  return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))} vs previous`;
}

/** Leads with focus time, or with completions if there is none or a habit filter is set. */
export function describeTotals({ totals, filters }) {
  const { focusMinutes, sessionCount, completionCount } = totals;
  const duration = formatDuration(focusMinutes * MINUTE_MS);
  const sessions = formatCount(sessionCount, 'session');
  if (focusMinutes > 0 && !hasHabitFilter(filters)) {
    const completions = `${formatCount(completionCount, 'habit')} done`;
    return { headline: duration, details: `of focus · ${sessions} · ${completions}` };
  }
  return {
    headline: `${formatNumber(completionCount)} done`,
    details:
      focusMinutes > 0 ? `${duration} of focus in all · ${sessions}` : 'One small habit at a time',
  };
}

/** Returns the text alternative of a chart. */
export function describeChart({ unit, bars }, todayKey) {
  const barDescriptions = bars
    .filter((bar) => bar.count > 0)
    .map(
      (bar) => `${formatBarPeriod(bar, unit, todayKey)}: ${formatCount(bar.count, 'completion')}`,
    );
  return `${formatChartTitle(unit)}. ${barDescriptions.join('. ') || 'None'}.`;
}
