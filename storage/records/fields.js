import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TIME_OF_DAY_PATTERN } from '../../constants/time';
import { isDateKey, toIsoString } from '../../utils/dateKeys';

// A field parser returns the normalized value, or INVALID. These run for every record of ten years
// of history, where yup and moment are too slow on Hermes.

export const INVALID = Symbol('INVALID');

const NORMALIZED_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isCount(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

/** Ids are used as object keys, so an inherited name such as "constructor" is not an id. */
export function isId(value) {
  return typeof value === 'string' && value !== '' && !(value in Object.prototype);
}

export function createParser(isValid) {
  return (value) => (isValid(value) ? value : INVALID);
}

export function createEnumParser(enumeration) {
  const values = Object.values(enumeration);
  return createParser((value) => values.includes(value));
}

export function createPatternParser(pattern) {
  return createParser((value) => typeof value === 'string' && pattern.test(value));
}

export function createIntegerParser({ min, max }) {
  return createParser((value) => Number.isInteger(value) && value >= min && value <= max);
}

/** Lengths count graphemes, as in the habit editor. */
export function createTextParser({ isRequired = false, maxLength }) {
  return createParser(
    (value) =>
      typeof value === 'string' &&
      (!isRequired || value.trim() !== '') &&
      (value.length <= maxLength || countGraphemes(value) <= maxLength),
  );
}

/** Returns a parser that replaces a missing or null value with defaultValue. */
export function makeOptional(parseField, defaultValue) {
  return (value) => (value === undefined || value === null ? defaultValue : parseField(value));
}

export const parseBoolean = createParser((value) => typeof value === 'boolean');
export const parseCount = createParser(isCount);
export const parseDateKey = createParser(isDateKey);
export const parseId = createParser(isId);
export const parseTimeOfDay = createPatternParser(TIME_OF_DAY_PATTERN);

/** Accepts an ISO 8601 instant with a zone and returns it in toISOString() form. */
export function parseInstant(value) {
  const timeMs = typeof value === 'string' ? Date.parse(value) : NaN;
  if (!(timeMs >= 0 && timeMs < MAX_INSTANT_MS)) {
    return INVALID;
  }
  if (NORMALIZED_INSTANT_PATTERN.test(value)) {
    return value;
  }
  return INSTANT_PATTERN.test(value) ? toIsoString(timeMs) : INVALID;
}

/** Returns a function from untrusted input to a record with only the schema's fields, or null. */
export function createRecordParser(schema) {
  const fieldNames = Object.keys(schema);
  return (input) => {
    if (!isObject(input)) {
      return null;
    }
    const record = {};
    for (const fieldName of fieldNames) {
      const value = schema[fieldName](input[fieldName]);
      if (value === INVALID) {
        return null;
      }
      if (value !== undefined) {
        record[fieldName] = value;
      }
    }
    return record;
  };
}

/**
 * Returns { records, isValid, invalidIndex }. Valid records survive an invalid neighbor, and a
 * repeated id is invalid. invalidIndex is the first invalid index, or null.
 */
export function parseList(input, parseRecord, idField = 'id') {
  if (!Array.isArray(input)) {
    return { records: [], isValid: false, invalidIndex: null };
  }
  const recordsById = new Map();
  let invalidIndex = null;
  input.forEach((item, index) => {
    const record = parseRecord(item);
    if (record === null || recordsById.has(record[idField])) {
      invalidIndex ??= index;
    } else {
      recordsById.set(record[idField], record);
    }
  });
  return { records: [...recordsById.values()], isValid: invalidIndex === null, invalidIndex };
}
