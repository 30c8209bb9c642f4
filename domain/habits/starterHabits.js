import { isSameLabel } from './habitText';

/** Habits that fit a five-minute break, as editor values. */
export const STARTER_HABITS = [
  {
    name: 'Drink water',
    icon: '💧',
    colour: '#3F8FD2',
    category: 'Health',
    note: 'One full glass',
  },
  {
    name: 'Stretch',
    icon: '🧘',
    colour: '#2F9E73',
    category: 'Body',
    note: 'Neck, shoulders, then wrists',
  },
  {
    name: 'Rest your eyes',
    icon: '👀',
    colour: '#9272DB',
    category: 'Health',
    note: 'Look at something far away',
  },
  {
    name: 'Take a short walk',
    icon: '🚶',
    colour: '#D9604C',
    category: 'Body',
    note: 'Leave your phone on the desk',
  },
  {
    name: 'Breathe slowly',
    icon: '🌬️',
    colour: '#2A98A3',
    category: 'Mind',
    note: 'In for four, out for six',
  },
  {
    name: 'Read one page',
    icon: '📖',
    colour: '#B9801F',
    category: 'Mind',
    note: 'On paper, if you can',
  },
].map((starter) => ({ ...starter, reminderTime: null }));

export function hasStarterHabit(habits, starter) {
  return habits.some((habit) => isSameLabel(habit.name, starter.name));
}

export function listUnusedStarterHabits(habits) {
  return STARTER_HABITS.filter((starter) => !hasStarterHabit(habits, starter));
}

/** Fills formValues from starter, keeping the reminder and a note that the user wrote. */
export function applyStarterHabit(formValues, starter) {
  const { note, reminderTime } = formValues;
  const isCustomNote = note !== '' && !STARTER_HABITS.some((other) => other.note === note);
  return { ...starter, note: isCustomNote ? note : starter.note, reminderTime };
}
