import { fireEvent, screen, within } from 'expo-router/testing-library';
import { SECOND_MS } from '../../constants/time';
import { createEmptyDay } from '../../domain/days';
import { buildHabits, buildRun, TEST_DATE } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import { openTab, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const HABITS = buildHabits(
  { id: 'water', name: 'Drink water', category: 'Health' },
  { id: 'stretch', name: 'Stretch', category: 'Health', archived: true },
  { id: 'read', name: 'Read', category: 'Mind' },
);

function buildCompletionDay(date, ...habitIds) {
  return {
    ...createEmptyDay(date),
    manualCompletions: habitIds.map((habitId) => ({ habitId, date })),
  };
}

/** Returns a day of 13 sessions and 325 focus minutes. */
function buildFullDay(date) {
  return buildRun({ date, untilTime: '18:00' }).days[date];
}

const DAYS = [
  buildCompletionDay('2026-10-01', 'water'),
  buildCompletionDay('2026-12-20', 'read'),
  buildFullDay('2027-01-08'),
  buildCompletionDay('2027-01-09', 'water', 'stretch', 'removed'),
  buildCompletionDay('2027-01-10', 'water'),
];

function renderStats(options) {
  return renderApp({ route: '/stats', habits: HABITS, days: DAYS, ...options });
}

function getTile(label) {
  return screen.getByRole('group', { name: new RegExp(`^${label}: `) });
}

async function selectFilter(title, optionName) {
  await press(new RegExp(`^${title}: `));
  await press(screen.getByRole('radio', { name: optionName }));
}

/** Taps a drawing at x and y, which are fractions of its size. */
function tapDrawing(name, { x, y }) {
  const drawing = screen.getByRole('img', { name });
  fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 100, height: 100 } } });
  fireEvent(drawing, 'responderRelease', {
    nativeEvent: { locationX: x * 100, locationY: y * 100 },
  });
}

function getStepper(label) {
  return within(screen.getByLabelText(label));
}

describe('acceptance checks', () => {
  /** Starts the day with the habits Drink water and Read, and answers Done to breakCount breaks. */
  async function completeBreaks(breakCount) {
    const habits = buildHabits({ id: 'water', name: 'Drink water' }, { id: 'read', name: 'Read' });
    const { advanceTo, advanceTime } = await renderApp({ time: `${TEST_DATE}T09:00`, habits });
    await press('Start day');
    for (const endTime of ['09:30', '10:00', '10:30', '11:55', '12:25'].slice(0, breakCount)) {
      await advanceTo(endTime);
      await press('Done');
      await advanceTime(SECOND_MS);
    }
    await openTab('Stats');
  }

  async function deleteFromBreakdown(habitName) {
    await press(new RegExp(`^${habitName}, \\d+ completion`));
    await press('Edit');
    await press('Delete');
    await openTab('Stats');
  }

  test('9: a habit filter after 3 Done records shows 3 completions in the totals', async () => {
    await completeBreaks(5);

    await selectFilter('Habit', 'Drink water');

    expect(getTile('Habits done')).toHaveAccessibleName(/^Habits done: 3,/);
  });

  test('9: a habit filter after 3 Done records shows 3 completions in the chart', async () => {
    await completeBreaks(5);

    await selectFilter('Habit', 'Drink water');

    expect(screen.getByRole('img', { name: /^Completions/ })).toHaveAccessibleName(
      'Completions per day. Mon 11 Jan: 3 completions.',
    );
  });

  test('11: the completions of a deleted habit count under "Deleted habit"', async () => {
    await completeBreaks(3);

    await deleteFromBreakdown('Drink water');

    expect(screen.getByLabelText('Deleted habit, 2 completions')).toBeOnTheScreen();
  });

  test('deleting the filtered habit resets the habit filter', async () => {
    await completeBreaks(1);
    await selectFilter('Habit', 'Drink water');

    await deleteFromBreakdown('Drink water');

    expect(screen.getByRole('button', { name: 'Habit: All habits' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('no records show the empty state', async () => {
    await renderStats({ days: [] });

    expect(screen.getByText('Finish a session to see stats')).toBeOnTheScreen();
  });

  test('a manual completion alone counts as data', async () => {
    await renderStats({ days: [buildCompletionDay(TEST_DATE, 'water')] });

    expect(getTile('Habits done')).toHaveAccessibleName(/^Habits done: 1,/);
  });

  test('pending summaries show the loading state', async () => {
    const storage = createMemoryStorage();
    const { restartApp } = await renderStats({ services: { storage } });
    const { multiGet } = storage;
    storage.multiGet = (keys) =>
      keys.some((key) => key.includes('2026-10')) ? new Promise(() => {}) : multiGet(keys);

    await restartApp(0, { route: '/stats' });

    expect(screen.getByRole('progressbar', { name: 'Loading your stats' })).toBeOnTheScreen();
  });

  test('a session that ends while the tab is hidden appears on return', async () => {
    const { timer, days } = buildRun({ startTime: '10:00' });
    const { advanceTo } = await renderStats({ habits: [], timer, days: [days[TEST_DATE]] });
    await openTab('Settings');

    await advanceTo('10:31');
    await openTab('Stats');

    expect(getTile('Sessions')).toHaveAccessibleName(/^Sessions: 1,/);
  });
});

describe('totals', () => {
  test.each([
    ['Focus minutes', 'Focus minutes: 325, +325 vs previous'],
    ['Sessions', 'Sessions: 13, +13 vs previous'],
    ['Habits done', 'Habits done: 4, +4 vs previous'],
    ['Top streak', 'Top streak: 2 days, Drink water'],
  ])('the %s tile shows the last 7 days', async (label, expectedName) => {
    await renderStats();

    expect(getTile(label)).toHaveAccessibleName(expectedName);
  });

  test('the 30-day range includes older completions', async () => {
    await renderStats();

    await press('30 days');

    expect(getTile('Habits done')).toHaveAccessibleName(/^Habits done: 5,/);
  });

  test('days off keep the streak', async () => {
    await renderStats({
      settings: { workingDays: [1, 2, 3, 4, 5] },
      days: ['2027-01-07', '2027-01-08', TEST_DATE].map((date) => buildCompletionDay(date, 'read')),
    });

    expect(getTile('Top streak')).toHaveAccessibleName('Top streak: 3 days, Read');
  });
});

describe('filters', () => {
  test.each([
    ['Habit', 'Stretch, archived', 1],
    ['Habit', 'Deleted habit', 1],
    ['Category', 'Health', 3],
  ])('%s "%s" narrows the completions', async (title, optionName, expectedCount) => {
    await renderStats();

    await selectFilter(title, optionName);

    expect(getTile('Habits done')).toHaveAccessibleName(
      new RegExp(`^Habits done: ${expectedCount},`),
    );
  });

  test('a habit filter explains that focus figures follow the range only', async () => {
    await renderStats();

    await selectFilter('Habit', 'Drink water');

    expect(screen.getByText('Focus and sessions follow the range only.')).toBeOnTheScreen();
  });

  test('a habit outside the selected category shows the no-match state', async () => {
    await renderStats();

    await selectFilter('Habit', 'Drink water');
    await selectFilter('Category', 'Mind');

    expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();
  });

  test.each(['Clear', 'Clear filters'])('%s resets the habit and the category', async (label) => {
    await renderStats();
    await selectFilter('Habit', 'Drink water');
    await selectFilter('Category', 'Mind');

    await press(label);

    expect(getTile('Habits done')).toHaveAccessibleName(/^Habits done: 4,/);
  });
});

describe('chart', () => {
  test('the title of the all-time chart names its unit', async () => {
    await renderStats();

    await press('All');

    expect(screen.getByRole('heading', { name: 'Completions per week' })).toBeOnTheScreen();
  });

  test('a tap on a bar shows its date and value', async () => {
    await renderStats();

    tapDrawing(/^Completions per day/, { x: 4.5 / 7, y: 0.5 });

    expect(getStepper('Selected bar').getByText('Sat 9 Jan · 3 done')).toBeOnTheScreen();
  });

  test('Previous day announces the newly selected bar', async () => {
    const { deviceSettings } = await renderStats();

    await press(getStepper('Selected bar').getByRole('button', { name: 'Previous day' }));

    expect(deviceSettings.getAnnouncements().at(-1)).toBe('Sun 10 Jan · 1 done');
  });

  test('Open day opens the date of the selected bar', async () => {
    await renderStats();
    tapDrawing(/^Completions per day/, { x: 4.5 / 7, y: 0.5 });

    await press(getStepper('Selected bar').getByRole('button', { name: /^Open day/ }));

    expect(screen).toHavePathname('/day/2027-01-09');
  });

  test('a weekly bar has no Open day', async () => {
    await renderStats();

    await press('All');

    expect(getStepper('Selected bar').queryByText('Open day')).toBeNull();
  });
});

describe('breakdown', () => {
  test('a row opens Habit History', async () => {
    await renderStats();

    await press('Drink water, 2 completions, 2-day streak');

    expect(screen).toHavePathname('/habit/water');
  });

  test('the row of deleted habits is not a button', async () => {
    await renderStats();

    expect(screen.getByRole('group', { name: 'Deleted habit, 1 completion' })).toBeOnTheScreen();
  });

  test('100 habits mount one page at a time', async () => {
    const habitIds = Array.from({ length: 100 }, (_, index) => `Habit ${index}`);
    await renderStats({
      habits: buildHabits(...habitIds),
      days: [buildCompletionDay(TEST_DATE, ...habitIds)],
    });

    await press('Show 15 more');

    expect(screen.getAllByLabelText(/^Habit \d+, 1 completion/)).toHaveLength(20);
  });
});

describe('heatmap', () => {
  const FRIDAY_OF_LAST_WEEK = { x: 24.5 / 27, y: 4.5 / 7 };

  test('a tap on a day shows its focus time', async () => {
    await renderStats();

    tapDrawing(/to 11 January 2027/, FRIDAY_OF_LAST_WEEK);

    expect(getStepper('Selected focus day').getByText('Fri 8 Jan · 5h 25m')).toBeOnTheScreen();
  });

  test('Open day opens the selected date', async () => {
    await renderStats();
    tapDrawing(/to 11 January 2027/, FRIDAY_OF_LAST_WEEK);

    await press(getStepper('Selected focus day').getByRole('button', { name: /^Open day/ }));

    expect(screen).toHavePathname('/day/2027-01-08');
  });
});
