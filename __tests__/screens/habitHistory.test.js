import { screen } from 'expo-router/testing-library';
import { buildHabits } from '../../test/builders';
import { createFakeDeviceSettings } from '../../test/fakes/deviceSettings';
import { buildDayWithDoneBreak, buildManualDays } from '../../test/habitBuilders';
import { press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const HABITS = buildHabits('A');

function renderHistory({ doneDates = [], ...options } = {}) {
  const days = buildManualDays('A', doneDates);
  return renderApp({ route: '/habit/A', habits: HABITS, days, ...options });
}

function getDateCell(name) {
  return screen.getByRole('checkbox', { name });
}

test('the dots of a row open History', async () => {
  await renderHistory({ route: '/habits' });

  await press(/^A history/);

  expect(screen).toHavePathname('/habit/A');
});

test.each(['Current streak: 1 day', 'Best streak: 2 days', 'Total: 3 completions'])(
  'the figures include "%s"',
  async (label) => {
    await renderHistory({ doneDates: ['2026-12-31', '2027-01-01', '2027-01-10'] });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('a habit without completions says how to add one', async () => {
  await renderHistory();

  expect(screen.getByText(/^No completions yet/)).toBeOnTheScreen();
});

test('Restore on an archived habit removes the notice', async () => {
  await renderHistory({ habits: buildHabits({ id: 'A', archived: true }) });

  await press('Restore');

  expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
});

describe('editing dates', () => {
  test('adding the missing date joins two streaks', async () => {
    await renderHistory({ doneDates: ['2027-01-09', '2027-01-11'] });

    await press('Sunday, 10 January');

    expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
  });

  test('a removed date of an earlier month stays removed after a restart', async () => {
    const { restartApp } = await renderHistory({ doneDates: ['2026-12-15'] });

    await press('Previous month');
    await press('Tuesday, 15 December');
    await restartApp(0, { route: '/habit/A' });

    expect(screen.getByLabelText('Total: 0 completions')).toBeOnTheScreen();
  });

  test('a date with a Done from a break opens its records', async () => {
    await renderHistory({ days: [buildDayWithDoneBreak(HABITS, '2027-01-05')] });

    await press('Tuesday, 5 January');

    expect(screen).toHavePathname('/day/2027-01-05');
  });

  test('a future date is disabled', async () => {
    await renderHistory();

    expect(getDateCell('Tuesday, 12 January')).toBeDisabled();
  });

  test('a date whose read is rejected shows a notice', async () => {
    const { storage } = await renderHistory();
    storage.rejectReads();

    await press('Tuesday, 5 January');

    expect(screen.getByText('Some history could not be read')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  test.each([
    [0, 'Su'],
    [1, 'Mo'],
  ])('with firstWeekday %i the first column is %s', async (firstWeekday, expectedLabel) => {
    const deviceSettings = createFakeDeviceSettings({ firstWeekday });
    await renderHistory({ services: { deviceSettings } });

    const [firstLabel] = screen.getAllByText(/^(Su|Mo)$/, { includeHiddenElements: true });
    expect(firstLabel).toHaveTextContent(expectedLabel);
  });

  test('a date outside workingDays is labeled as a day off', async () => {
    await renderHistory({ settings: { workingDays: [1, 2, 3, 4, 5] } });

    expect(getDateCell('Saturday, 9 January, day off')).toBeOnTheScreen();
  });

  test('Next month is disabled in the current month', async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('the year view opens a month of an earlier year', async () => {
    await renderHistory({ doneDates: ['2026-03-10'] });

    await press(/^January 2027/);
    await press('Previous year');
    await press('March 2026, 1 day done');

    expect(getDateCell('Tuesday, 10 March')).toBeChecked();
  });
});
