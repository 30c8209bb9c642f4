import { createEmptyDay } from '../domain/days';
import { buildHabits, buildRun } from './builders';
import { renderApp } from './renderApp';

const HABITS = buildHabits(
  { id: 'water', name: 'Drink water', category: 'Health' },
  { id: 'stretch', name: 'Stretch', category: 'Health', archived: true },
  { id: 'read', name: 'Read', category: 'Mind' },
);

export function buildCompletionDay(date, ...habitIds) {
  return {
    ...createEmptyDay(date),
    manualCompletions: habitIds.map((habitId) => ({ habitId, date })),
  };
}

/** Returns a day of 13 sessions and 325 focus minutes. */
function buildFullDay(date) {
  return buildRun({ date, untilTime: '18:00' }).days[date];
}

const DAYS = [
  buildCompletionDay('2026-10-01', 'water'),
  buildCompletionDay('2026-12-20', 'read'),
  buildFullDay('2027-01-08'),
  buildCompletionDay('2027-01-09', 'water', 'stretch', 'removed'),
  buildCompletionDay('2027-01-10', 'water'),
];

export function renderStats(options) {
  return renderApp({ route: '/stats', habits: HABITS, days: DAYS, ...options });
}
