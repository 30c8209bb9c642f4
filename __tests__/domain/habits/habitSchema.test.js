import * as fc from 'fast-check';
import { listCategoryOptions, resolveCategory } from '../../../domain/habits/categories';
import { createBlankFormValues, habitSchema } from '../../../domain/habits/habitSchema';
import { normalizeLine } from '../../../domain/habits/habitText';
import { applyStarterHabit, STARTER_HABITS } from '../../../domain/habits/starterHabits';
import { buildHabits } from '../../../test/builders';

const FAMILY_EMOJI = '👨‍👩‍👧';

function validateValues(overrides) {
  return habitSchema.validateSync({ ...createBlankFormValues([]), name: 'Walk', ...overrides });
}

describe('name', () => {
  test.each([
    ['surrounding whitespace', ' \u00A0Walk\u3000\t', 'Walk'],
    ['zero-width characters', '\uFEFFWa\u200Blk\u200D', 'Walk'],
    ['surrounding direction marks', '\u202AWalk\u202C', 'Walk'],
    ['line breaks', 'Short\r\n\r\nwalk\u2028outside', 'Short walk outside'],
    ['a decomposed accent', 'Cafe\u0301', 'Caf\u00E9'],
  ])('a name with %s is normalized', (_description, name, expectedName) => {
    expect(validateValues({ name }).name).toBe(expectedName);
  });

  test.each([FAMILY_EMOJI, '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '水を一杯飲む', 'לקרוא עמוד', 'می\u200Cخوانم'])(
    'the name %s is unchanged',
    (name) => {
      expect(validateValues({ name }).name).toBe(name);
    },
  );

  test.each(['', '   ', '\u200B\u200E\n', '\u3164', '\uFE0F'])('the name %j is blank', (name) => {
    expect(() => validateValues({ name })).toThrow('Give your habit a name.');
  });

  test('surrounding whitespace does not count towards the limit', () => {
    expect(validateValues({ name: ` ${'a'.repeat(40)} ` }).name).toHaveLength(40);
  });

  test('normalizing twice equals normalizing once', () => {
    const unit = fc.constantFrom(...'ae \n\t\u0301\u200B\u200D\u200F\uFE0F\u00A0\u3164💧');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe.each([
  ['name', 40],
  ['category', 20],
  ['note', 200],
])('length of %s', (fieldName, maxLength) => {
  test(`${maxLength} graphemes are valid`, () => {
    expect(() => validateValues({ [fieldName]: FAMILY_EMOJI.repeat(maxLength) })).not.toThrow();
  });

  test(`${maxLength + 1} graphemes are invalid`, () => {
    expect(() => validateValues({ [fieldName]: 'a'.repeat(maxLength + 1) })).toThrow(
      `Use ${maxLength} characters or fewer.`,
    );
  });
});

test('a note keeps its inner line breaks', () => {
  expect(validateValues({ note: '\nNeck\r\nWrists\n' }).note).toBe('Neck\nWrists');
});

describe('categories', () => {
  const habits = buildHabits({ category: 'Caf\u00E9' }, { category: 'MIND' });

  test.each([
    [' cafe\u0301 ', 'Caf\u00E9'],
    ['mind', 'MIND'],
    ['health ', 'Health'],
    [' Home  office', 'Home office'],
    [' ', null],
  ])('the text %j resolves to %j', (text, expectedCategory) => {
    expect(resolveCategory(text, habits)).toBe(expectedCategory);
  });

  test('the options list used categories before unused suggestions', () => {
    expect(listCategoryOptions(habits)).toEqual(['Caf\u00E9', 'MIND', 'Body', 'Health']);
  });
});

describe('starter habits', () => {
  const [firstStarter, secondStarter] = STARTER_HABITS;

  test.each(STARTER_HABITS)('$name is valid', (starter) => {
    expect(habitSchema.validateSync(starter)).toEqual(starter);
  });

  test('a starter keeps a custom note', () => {
    expect(applyStarterHabit({ ...firstStarter, note: 'Mine' }, secondStarter).note).toBe('Mine');
  });

  test('a starter replaces the note of another starter', () => {
    expect(applyStarterHabit(firstStarter, secondStarter).note).toBe(secondStarter.note);
  });
});
