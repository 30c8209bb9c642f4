import { SUGGESTED_CATEGORIES } from '../../constants/habits';
import { isSameLabel, normalizeLine } from './habitText';

/** Returns each category of habits once, in alphabetical order. */
export function listCategories(habits) {
  const categories = habits.map((habit) => habit.category).filter((category) => category !== null);
  return [...new Set(categories)].sort((first, second) => first.localeCompare(second));
}

/** Returns the categories in use, then the suggested ones that are not. */
export function listCategoryOptions(habits) {
  const categories = listCategories(habits);
  const unusedSuggestions = SUGGESTED_CATEGORIES.filter(
    (suggestion) => !categories.some((category) => isSameLabel(category, suggestion)),
  );
  return [...categories, ...unusedSuggestions];
}

/** Returns the category that text names, spelled as in habits if it exists, or null if blank. */
export function resolveCategory(text, habits) {
  const existingCategory = listCategoryOptions(habits).find((option) => isSameLabel(option, text));
  return existingCategory ?? (normalizeLine(text) || null);
}
