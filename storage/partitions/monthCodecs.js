import { isDateKey } from '../../utils/dateKeys';
import { isCount, isId, isObject } from '../records/fields';

// Every completion rewrites these two values, so each names a habit id once per month. Ids and
// dates are sorted, so that equal content always gives equal text.

const DAY_OF_MONTH_PATTERN = /^-(0[1-9]|[12]\d|3[01])$/;

/** Stored as { [habitId]: [dateKey] }. */
export const manualCompletionsCodec = {
  fallback: [],

  encode(completions) {
    const habitIds = [...new Set(completions.map(({ habitId }) => habitId))].sort();
    const datesByHabitId = Object.fromEntries(habitIds.map((habitId) => [habitId, []]));
    completions.forEach(({ habitId, date }) => datesByHabitId[habitId].push(date));
    Object.values(datesByHabitId).forEach((dates) => dates.sort());
    return datesByHabitId;
  },

  decode(json, month) {
    if (!isObject(json)) {
      return { value: [], isValid: false };
    }
    let isValid = true;
    const value = Object.entries(json).flatMap(([habitId, dates]) => {
      if (!isId(habitId) || !Array.isArray(dates)) {
        isValid = false;
        return [];
      }
      const validDates = new Set(dates.filter((date) => isDateKey(date) && date.startsWith(month)));
      isValid &&= validDates.size === dates.length;
      return [...validDates].map((date) => ({ habitId, date }));
    });
    return { value, isValid };
  },
};

function isSummaryRow(row, habitCount) {
  return Array.isArray(row) && row.length === 2 + habitCount && row.every(isCount);
}

function decodeSummaryRow(row, habitIds) {
  const completionCounts = {};
  habitIds.forEach((habitId, index) => {
    if (row[2 + index] > 0) {
      completionCounts[habitId] = row[2 + index];
    }
  });
  return { focusMs: row[0], sessionCount: row[1], completionCounts };
}

/**
 * Stored as { habitIds, days: { [dateKey]: [focusMs, sessionCount, ...count per habit id] } }.
 * The value null means that the month must be rebuilt from its records.
 */
export const summariesCodec = {
  fallback: null,

  encode(summariesByDate) {
    if (summariesByDate === null) {
      return null;
    }
    const dates = Object.keys(summariesByDate).sort();
    const habitIds = [
      ...new Set(dates.flatMap((date) => Object.keys(summariesByDate[date].completionCounts))),
    ].sort();
    const rows = dates.map((date) => {
      const { focusMs, sessionCount, completionCounts } = summariesByDate[date];
      return [date, [focusMs, sessionCount, ...habitIds.map((id) => completionCounts[id] ?? 0)]];
    });
    return { habitIds, days: Object.fromEntries(rows) };
  },

  decode(json, month) {
    if (!Array.isArray(json?.habitIds) || !json.habitIds.every(isId) || !isObject(json.days)) {
      return { value: null, isValid: json === null };
    }
    const value = {};
    for (const [date, row] of Object.entries(json.days)) {
      const isInMonth =
        date.startsWith(month) && DAY_OF_MONTH_PATTERN.test(date.slice(month.length));
      if (!isInMonth || !isSummaryRow(row, json.habitIds.length)) {
        return { value: null, isValid: false };
      }
      value[date] = decodeSummaryRow(row, json.habitIds);
    }
    return { value, isValid: true };
  },
};
