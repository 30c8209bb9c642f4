import { screen } from 'expo-router/testing-library';
import { SECOND_MS } from '../../constants/time';
import { buildHabits, buildRun, TEST_DATE } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/storage';
import { openTab, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { buildCompletionDay, renderStats } from '../../test/renderStats';

function getTile(label) {
  return screen.getByRole('group', { name: new RegExp(`^${label}: `) });
}

async function selectFilter(title, optionName) {
  await press(new RegExp(`^${title}: `));
  await press(screen.getByRole('radio', { name: optionName }));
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
