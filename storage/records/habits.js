import { MAX_CATEGORY_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/habits';
import {
  createParser,
  createPatternParser,
  createRecordParser,
  createTextParser,
  makeOptional,
  parseBoolean,
  parseId,
  parseInstant,
  parseList,
  parseTimeOfDay,
} from './fields';

const parseHabit = createRecordParser({
  id: parseId,
  name: createTextParser({ isRequired: true, maxLength: MAX_NAME_LENGTH }),
  icon: createTextParser({ isRequired: true, maxLength: MAX_NAME_LENGTH }),
  colour: createPatternParser(/^#[\da-f]{6}$/i),
  category: makeOptional(createTextParser({ maxLength: MAX_CATEGORY_LENGTH }), null),
  note: makeOptional(createTextParser({ maxLength: MAX_NOTE_LENGTH }), ''),
  reminderTime: makeOptional(parseTimeOfDay, null),
  order: createParser(Number.isSafeInteger),
  archived: makeOptional(parseBoolean, false),
  createdAt: parseInstant,
  lastUsedAt: makeOptional(parseInstant, null),
});

/** Returns the result of parseList, with the records sorted by order. */
export function parseHabits(input) {
  const result = parseList(input, parseHabit);
  result.records.sort((first, second) => first.order - second.order);
  return result;
}
