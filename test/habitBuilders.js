import { HabitResult } from '../constants/timer';
import { createEmptyDay } from '../domain/days';
import { buildHabits, buildRun } from './builders';

/** Returns habitCount habits named "Habit 0", "Habit 1" and so on, each with overrides. */
export function buildNumberedHabits(habitCount, overrides) {
  return buildHabits(
    ...Array.from({ length: habitCount }, (_, index) => ({
      id: `habit-${index}`,
      name: `Habit ${index}`,
      ...overrides,
    })),
  );
}

/** Returns one day per date, each with a manual completion of habitId. */
export function buildManualDays(habitId, dates) {
  return dates.map((date) => ({ ...createEmptyDay(date), manualCompletions: [{ habitId, date }] }));
}

/** Returns a finished day, 16:00 to 16:55, whose first break is Done with the first of habits. */
export function buildDayWithDoneBreak(habits, date) {
  const day = buildRun({ habits, date, startTime: '16:00', untilTime: '18:00' }).days[date];
  const phases = day.phases
    .slice(0, 3)
    .map((phase) => (phase.habitId ? { ...phase, habitResult: HabitResult.DONE } : phase));
  return { ...day, runs: [{ ...day.runs[0], endedAt: phases.at(-1).endsAt }], phases };
}
