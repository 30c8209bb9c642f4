import Papa from 'papaparse';
import { createEmptyDay } from '../../domain/days';
import { serializeHistoryCsv } from '../../storage/backup/historyCsv';
import { TEST_DATE, buildHabits } from '../../test/builders';
import { OLD_DATE, buildStoredData } from '../../test/storageHarness';
import { addDays } from '../../utils/dateKeys';

async function exportRows(data) {
  return Papa.parse(await serializeHistoryCsv(data), { header: true, skipEmptyLines: true }).data;
}

function buildCompletedDay(date) {
  return { ...createEmptyDay(date), manualCompletions: [{ habitId: 'A', date }] };
}

async function exportHabitName(name) {
  const habits = buildHabits({ id: 'A', name });
  return (await exportRows({ habits, days: [buildCompletedDay(TEST_DATE)] }))[0].Habit;
}

test('an empty history gives a byte order mark and the header', async () => {
  expect(await serializeHistoryCsv({ habits: [], days: [] })).toMatch(/^\uFEFFDate,[^\n]+\r\n$/);
});

test('every phase and manual completion has one row', async () => {
  expect(await exportRows(buildStoredData())).toHaveLength(26 + 1 + 5 + 1);
});

test('a history of several batches keeps every date in order', async () => {
  const dates = Array.from({ length: 120 }, (_, index) => addDays(OLD_DATE, index));

  const rows = await exportRows({ habits: [], days: dates.map(buildCompletedDay) });

  expect(rows.map((row) => row.Date)).toEqual(dates);
});

test('a break has local times and its habit', async () => {
  expect((await exportRows(buildStoredData()))[1]).toEqual({
    Date: OLD_DATE,
    Type: 'Short break',
    Start: `${OLD_DATE} 09:25:00`,
    End: `${OLD_DATE} 09:30:00`,
    'Planned minutes': '5',
    'Active minutes': '5',
    'Paused minutes': '0',
    Outcome: 'Completed',
    Habit: 'A',
    Category: '',
    'Habit result': 'Not answered',
  });
});

test('the running phase has no end', async () => {
  expect((await exportRows(buildStoredData())).at(-2)).toMatchObject({
    End: '',
    'Active minutes': '',
    Outcome: 'In progress',
  });
});

test('a habit that no longer exists is named "Deleted habit"', async () => {
  const rows = await exportRows({ habits: [], days: [buildCompletedDay(TEST_DATE)] });

  expect(rows[0].Habit).toBe('Deleted habit');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nx'])('the name %j stays text', async (name) => {
  expect(await exportHabitName(name)).toBe(`'${name}`);
});

test('a name with a comma, quotes and non-Latin text is preserved', async () => {
  expect(await exportHabitName('水, "ماء" 💧')).toBe('水, "ماء" 💧');
});
