export const MAX_ACTIVE_HABITS = 100;
export const MAX_HABIT_REMINDERS = 20;

/** Text limits, in graphemes. */
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_CATEGORY_LENGTH = 20;

export const HABIT_COLORS = [
  { value: '#D9604C', label: 'Red' },
  { value: '#B9801F', label: 'Amber' },
  { value: '#2F9E73', label: 'Green' },
  { value: '#2A98A3', label: 'Teal' },
  { value: '#3F8FD2', label: 'Blue' },
  { value: '#9272DB', label: 'Purple' },
  { value: '#CF5F9B', label: 'Pink' },
];

export const HABIT_ICONS = [
  ...['🌱', '💧', '🧘', '📖', '👀', '🚶', '🌬️', '💪', '🍎', '✍️', '🧹', '☀️', '💬', '🎸'],
  ...['🏃', '🤸', '🚴', '🧍', '🥕', '🍵', '💊', '🦷', '😌', '🙏', '🧠', '🧩', '🎨', '🎹'],
  ...['🎧', '🗣️', '📝', '📞', '❤️', '🐕', '🪴', '🌳', '🧺', '🍽️', '💰', '📵', '🎯', '⭐'],
];

export const SUGGESTED_CATEGORIES = ['Body', 'Health', 'Mind'];

export const DEFAULT_REMINDER_TIME = '12:00';

/** Displayed for every record whose habitId no longer exists. */
export const DELETED_HABIT = {
  id: 'deleted',
  name: 'Deleted habit',
  icon: '🗑️',
  colour: '#828287',
  category: null,
  note: '',
};

/** How one date of a habit is drawn. A completion on a day off is DONE. */
export const DateStatus = { DONE: 'done', NOT_DONE: 'notDone', DAY_OFF: 'dayOff' };

export const RECENT_DAY_COUNT = 7;
