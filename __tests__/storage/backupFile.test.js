import * as fc from 'fast-check';
import { RecordType, RejectionCause } from '../../constants/backup';
import { PhaseOutcome, RunState } from '../../constants/timer';
import { summarizeDay } from '../../domain/stats/dailySummaries';
import { BackupRejectedError } from '../../storage/backup/backupFormat';
import { createBackupPreview, parseBackup } from '../../storage/backup/parseBackup';
import { serializeBackup } from '../../storage/backup/serializeBackup';
import { TEST_DATE, toTimeMs } from '../../test/builders';
import {
  OLD_DATE,
  buildStorage,
  buildStoredData,
  disposeAll,
  readEverything,
} from '../../test/storageHarness';
import { toIsoString } from '../../utils/dateKeys';

afterEach(disposeAll);

const CREATED_AT = toIsoString(toTimeMs('10:07'));

let backupText;

beforeAll(async () => {
  backupText = await serializeBackup({ ...buildStoredData(), createdAt: CREATED_AT });
});

function editBackup(edit) {
  const json = JSON.parse(backupText);
  edit(json);
  return JSON.stringify(json);
}

/** Serializes the backup again with every object's entries passed through mapEntries. */
function mapObjects(mapEntries) {
  return JSON.stringify(JSON.parse(backupText), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(mapEntries(Object.entries(value))) : value,
  );
}

function getRejection(text) {
  return parseBackup(text).catch((error) => error.rejection);
}

test.each([
  ['a byte order mark', () => `\uFEFF${backupText}`],
  [
    'CRLF and tab indentation',
    () => JSON.stringify(JSON.parse(backupText), null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['reordered fields', () => mapObjects((entries) => entries.reverse())],
  ['unknown fields', () => mapObjects((entries) => [...entries, ['unknown', 1]])],
  [
    'omitted null fields',
    () => mapObjects((entries) => entries.filter(([, value]) => value !== null)),
  ],
  ['instants with an offset', () => backupText.replace(/\.000Z/g, '+00:00')],
  ['days in reverse order', () => editBackup((json) => json.days.reverse())],
])('a backup with %s parses identically', async (_name, createText) => {
  expect(await parseBackup(createText())).toStrictEqual(await parseBackup(backupText));
});

test('the preview gives the time, the habit count and the days', async () => {
  expect(createBackupPreview(await parseBackup(backupText))).toEqual({
    createdAt: CREATED_AT,
    habitCount: 2,
    dayCount: 2,
    firstDate: OLD_DATE,
    lastDate: TEST_DATE,
  });
});

test('a backup is restored as onboarded', async () => {
  const text = editBackup((json) => delete json.settings.onboarded);

  expect((await parseBackup(text)).settings.onboarded).toBe(true);
});

describe('a run that was active', () => {
  test('ends at the time of the backup', async () => {
    const { runs } = (await parseBackup(backupText)).days.at(-1);

    expect(runs).toMatchObject([{ state: RunState.DONE, endedAt: CREATED_AT }]);
  });

  test('has its current phase cut at the time of the backup', async () => {
    const { phases } = (await parseBackup(backupText)).days.at(-1);

    expect(phases.at(-1)).toMatchObject({ outcome: PhaseOutcome.CUT, endsAt: CREATED_AT });
  });

  test('records the use of the habit in the break that it cuts', async () => {
    const cutAt = toIsoString(toTimeMs('10:27'));

    const { habits } = await parseBackup(editBackup((json) => (json.createdAt = cutAt)));

    expect(habits[0].lastUsedAt).toBe(cutAt);
  });

  test('first completes the phases that had elapsed', async () => {
    const text = editBackup((json) => (json.createdAt = toIsoString(toTimeMs('20:00'))));

    expect(summarizeDay((await parseBackup(text)).days.at(-1)).sessionCount).toBe(13);
  });
});

describe('rejection', () => {
  test.each([
    ['no content', '', RejectionCause.EMPTY],
    ['only white space', '\uFEFF \r\n', RejectionCause.EMPTY],
    ['CSV text', 'Date,Type\r\n', RejectionCause.FOREIGN],
    ['JSON null', 'null', RejectionCause.FOREIGN],
    ["another app's JSON", '{"app":"Other","formatVersion":2}', RejectionCause.FOREIGN],
    ['a newer format', '{"app":"Interlude","formatVersion":2}', RejectionCause.NEWER_FORMAT],
  ])('a file with %s names its cause', async (_name, text, cause) => {
    expect(await getRejection(text)).toEqual({ cause });
  });

  test.each([1, 10, 1000, -2])('a backup sliced to index %i is truncated', async (endIndex) => {
    expect(await getRejection(backupText.slice(0, endIndex))).toEqual({
      cause: RejectionCause.TRUNCATED,
    });
  });

  test.each([
    [{ type: RecordType.CREATED_AT }, (json) => (json.createdAt = '11/01/2027')],
    [{ type: RecordType.SETTINGS }, (json) => delete json.settings],
    [{ type: RecordType.HABIT }, (json) => delete json.habits],
    [{ type: RecordType.HABIT, index: 0 }, (json) => (json.habits[0].name = 'x'.repeat(41))],
    [{ type: RecordType.HABIT, index: 1 }, (json) => (json.habits[1].id = json.habits[0].id)],
    [{ type: RecordType.DAY, index: 2 }, (json) => json.days.push(json.days[0])],
    [
      { type: RecordType.RUN, date: OLD_DATE, index: 0 },
      (json) => (json.days[0].runs[0].date = TEST_DATE),
    ],
    [
      { type: RecordType.PHASE, date: OLD_DATE, index: 3 },
      (json) => (json.days[0].phases[3].kind = ''),
    ],
    [
      { type: RecordType.MANUAL_COMPLETION, date: OLD_DATE, index: 0 },
      (json) => (json.days[0].manualCompletions[0].habitId = '__proto__'),
    ],
  ])('an invalid record is named as %j', async (record, edit) => {
    expect(await getRejection(editBackup(edit))).toEqual({
      cause: RejectionCause.INVALID_RECORD,
      record,
    });
  });
});

describe('a seeded mutation is rejected or restores to a valid state', () => {
  const RUN_OPTIONS = { seed: 20270111, numRuns: 400 };
  const PLAUSIBLE_VALUES = [
    ...[undefined, null, 0, 1, Number.MAX_SAFE_INTEGER, true, 'constructor', TEST_DATE],
    ...['1970-01-01T00:00:00.000Z', '9998-01-01T00:00:00.000Z', ...Object.values(RunState)],
  ];

  /** Returns [parent, key] for every value in json. */
  function listFields(json) {
    return json !== null && typeof json === 'object'
      ? Object.keys(json).flatMap((key) => [[json, key], ...listFields(json[key])])
      : [];
  }

  async function expectRejectedOrValid(text) {
    const backup = await parseBackup(text).catch((error) => {
      expect(error).toBeInstanceOf(BackupRejectedError);
    });
    if (backup) {
      const { settings, habits, days } = backup;
      const restored = await readEverything(buildStorage(backup).getEntries());
      expect(restored).toMatchObject({ settings, habits, days, timer: null, problems: [] });
    }
  }

  test('of values', () => {
    const value = fc.oneof(fc.constantFrom(...PLAUSIBLE_VALUES), fc.jsonValue({ maxDepth: 1 }));
    const mutations = fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 2 });
    return fc.assert(
      fc.asyncProperty(mutations, (replacements) =>
        expectRejectedOrValid(
          editBackup((json) => {
            // Few old phases make most mutations hit the open run.
            json.days[0].phases.splice(2);
            const fields = listFields(json);
            for (const [index, replacement] of replacements) {
              const [parent, key] = fields[index % fields.length];
              parent[key] = replacement;
            }
          }),
        ),
      ),
      RUN_OPTIONS,
    );
  });

  test('of characters', () => {
    const startIndex = fc.nat(backupText.length);
    return fc.assert(
      fc.asyncProperty(startIndex, fc.nat(3), fc.string({ maxLength: 3 }), (index, length, text) =>
        expectRejectedOrValid(backupText.slice(0, index) + text + backupText.slice(index + length)),
      ),
      RUN_OPTIONS,
    );
  });
});
