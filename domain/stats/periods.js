import { ChartUnit, StatsRange } from '../../constants/stats';
import { DAYS_PER_WEEK } from '../../constants/time';
import { addDays, getWeekday, padTwoDigits, toDayNumber } from '../../utils/dateKeys';
import { getMonthIndexes } from './monthIndex';

// A period is { startKey, endKey }: two date keys, both included.

const RANGE_DAY_COUNTS = { [StatsRange.WEEK]: 7, [StatsRange.MONTH]: 30 };
const MAX_DAILY_BAR_COUNT = 31;
const MAX_BAR_COUNT = 36;

const MEAN_DAYS_PER_UNIT = {
  [ChartUnit.DAY]: 1,
  [ChartUnit.WEEK]: DAYS_PER_WEEK,
  [ChartUnit.MONTH]: 365.25 / 12,
  [ChartUnit.YEAR]: 365.25,
};

function countDays({ startKey, endKey }) {
  return toDayNumber(endKey) - toDayNumber(startKey) + 1;
}

export function getTrailingPeriod(endKey, dayCount) {
  return { startKey: addDays(endKey, 1 - dayCount), endKey };
}

/** Covers the last 7 days and every summary, even one after todayKey (clock or zone change). */
function getAllTimePeriod(summaries, todayKey) {
  const { startKey } = getTrailingPeriod(todayKey, RANGE_DAY_COUNTS[StatsRange.WEEK]);
  const months = getMonthIndexes(summaries);
  const firstDateKey = months.at(0)?.firstDateKey ?? todayKey;
  const lastDateKey = months.at(-1)?.lastDateKey ?? todayKey;
  return {
    startKey: firstDateKey < startKey ? firstDateKey : startKey,
    endKey: lastDateKey > todayKey ? lastDateKey : todayKey,
  };
}

export function getRangePeriod(summaries, range, todayKey) {
  return range === StatsRange.ALL
    ? getAllTimePeriod(summaries, todayKey)
    : getTrailingPeriod(todayKey, RANGE_DAY_COUNTS[range]);
}

export function getPreviousPeriod(period) {
  return getTrailingPeriod(addDays(period.startKey, -1), countDays(period));
}

/** Returns the position of dateKey, 0 to 6, in a week that starts on firstWeekday. */
export function getWeekPosition(dateKey, firstWeekday) {
  return (getWeekday(dateKey) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the last date of the calendar unit that contains dateKey. */
function getUnitEndKey(dateKey, unit, firstWeekday) {
  const [year, month] = dateKey.split('-').map(Number);
  if (unit === ChartUnit.DAY) {
    return dateKey;
  }
  if (unit === ChartUnit.WEEK) {
    return addDays(dateKey, DAYS_PER_WEEK - 1 - getWeekPosition(dateKey, firstWeekday));
  }
  if (unit === ChartUnit.YEAR || month === 12) {
    return `${year}-12-31`;
  }
  return addDays(`${year}-${padTwoDigits(month + 1)}-01`, -1);
}

/** Returns the length of period in units, as a fraction. */
export function countUnits(period, unit) {
  return countDays(period) / MEAN_DAYS_PER_UNIT[unit];
}

/** Returns the smallest unit that keeps the chart of period readable. */
export function selectChartUnit(period) {
  if (countDays(period) <= MAX_DAILY_BAR_COUNT) {
    return ChartUnit.DAY;
  }
  // A period that starts in the middle of a unit needs one more bar than its length.
  const isReadable = (unit) => countUnits(period, unit) + 1 <= MAX_BAR_COUNT;
  return [ChartUnit.WEEK, ChartUnit.MONTH].find(isReadable) ?? ChartUnit.YEAR;
}

/** Splits period at calendar boundaries; the first and last part may be shorter than unit. */
export function splitPeriod(period, unit, firstWeekday) {
  const parts = [];
  let { startKey } = period;
  while (startKey <= period.endKey) {
    const unitEndKey = getUnitEndKey(startKey, unit, firstWeekday);
    parts.push({ startKey, endKey: unitEndKey < period.endKey ? unitEndKey : period.endKey });
    startKey = addDays(unitEndKey, 1);
  }
  return parts;
}
