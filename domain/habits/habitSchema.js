import { countGraphemes } from 'unicode-segmenter/grapheme';
import { object, string } from 'yup';
import {
  HABIT_COLORS,
  HABIT_ICONS,
  MAX_CATEGORY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../constants/habits';
import { TIME_OF_DAY_PATTERN } from '../../constants/time';
import { resolveCategory } from './categories';
import { normalizeLine, normalizeText } from './habitText';

function createTextSchema(normalize, maxLength) {
  return string()
    .defined()
    .transform(normalize)
    .test(
      'maxGraphemes',
      `Use ${maxLength} characters or fewer.`,
      (text) => countGraphemes(text) <= maxLength,
    );
}

/** Validates and normalizes the editor's values. A blank category is "". */
export const habitSchema = object({
  name: createTextSchema(normalizeLine, MAX_NAME_LENGTH).required('Give your habit a name.'),
  icon: string().required(),
  colour: string().required(),
  category: createTextSchema(normalizeLine, MAX_CATEGORY_LENGTH),
  note: createTextSchema(normalizeText, MAX_NOTE_LENGTH),
  reminderTime: string().matches(TIME_OF_DAY_PATTERN).nullable().defined(),
});

/** Returns the length that habitSchema checks for text in the field fieldName. */
export function getFieldLength(fieldName, text) {
  return countGraphemes(habitSchema.fields[fieldName].cast(text));
}

export function toFormValues({ name, icon, colour, category, note, reminderTime }) {
  return { name, icon, colour, category: category ?? '', note, reminderTime };
}

/** The colour rotates with the number of habits, so that consecutive new habits differ. */
export function createBlankFormValues(habits) {
  const colour = HABIT_COLORS[habits.length % HABIT_COLORS.length].value;
  return { name: '', icon: HABIT_ICONS[0], colour, category: '', note: '', reminderTime: null };
}

/** Converts validated formValues to the stored fields of a habit that joins otherHabits. */
export function toHabitFields(formValues, otherHabits) {
  return { ...formValues, category: resolveCategory(formValues.category, otherHabits) };
}
