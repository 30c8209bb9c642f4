import { fireEvent, screen, within } from 'expo-router/testing-library';
import { buildHabits, TEST_DATE } from '../../test/builders';
import { press } from '../../test/interactions';
import { buildCompletionDay, renderStats } from '../../test/renderStats';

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
