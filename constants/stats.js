export const StatsRange = { WEEK: '7', MONTH: '30', ALL: 'all' };

/** The values are moment duration units. */
export const ChartUnit = { DAY: 'day', WEEK: 'week', MONTH: 'month', YEAR: 'year' };

export const DEFAULT_STATS_FILTERS = { range: StatsRange.WEEK, habitId: null, category: null };

/** The highest intensity of a heatmap day; 0 is a day without focus time. */
export const MAX_HEATMAP_LEVEL = 4;
