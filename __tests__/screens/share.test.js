import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { buildHabits, buildRun } from '../../test/builders';
import { CAPTURED_CARD_URI } from '../../test/fakes/sharing';
import { flushUpdates, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const DATE = '2027-01-10';
const HABITS = buildHabits(
  { id: 'water', name: 'Drink water', category: 'Private category', note: 'Private note' },
  { id: 'read', name: 'Read' },
);
const DAY = {
  ...buildRun({ date: DATE, untilTime: '18:00' }).days[DATE],
  manualCompletions: HABITS.map((habit) => ({ habitId: habit.id, date: DATE })),
};

function renderWithHistory(route) {
  return renderApp({ route, habits: HABITS, days: [DAY] });
}

function getCard() {
  return screen.getByLabelText('Share card');
}

describe('card', () => {
  test.each([
    ['the range', 'Last 7 days'],
    ['the focus time', '5h 25m'],
    ['the other totals', 'of focus · 13 sessions · 2 habits done'],
    ['the top habit', 'Drink water'],
  ])('shows %s', async (_, expectedText) => {
    await renderWithHistory('/share');

    expect(within(getCard()).getByText(expectedText)).toBeOnTheScreen();
  });

  test('follows the filters of Stats', async () => {
    await renderWithHistory('/stats');
    await press('30 days');
    await press('Habit: All habits');
    await press('Read');

    await press('Share');

    expect(getCard()).toHaveTextContent(/Last 30 days1 done.*Read/);
  });

  test('contains no category and no note', async () => {
    await renderWithHistory('/share?category=Private%20category');

    expect(getCard()).not.toHaveTextContent(/Private/);
  });

  test('uses the default filters for invalid route parameters', async () => {
    await renderWithHistory('/share?range=999&habitId=unknown');

    expect(getCard()).toHaveTextContent(/Last 7 days.*2 habits done/);
  });

  test('ignores the system text size', async () => {
    await renderWithHistory('/share');

    const texts = within(getCard()).UNSAFE_getAllByType(Text);

    expect(texts.filter((text) => text.props.allowFontScaling !== false)).toHaveLength(0);
  });
});

describe('sharing', () => {
  test('acceptance 10: Share on Stats, then Share, passes the card image to the share sheet', async () => {
    const { sharing } = await renderWithHistory('/stats');

    await press('Share');
    await press('Share');

    expect(sharing.getSharedUris()).toEqual([CAPTURED_CARD_URI]);
  });

  test('a second tap during the capture is ignored', async () => {
    const { sharing } = await renderWithHistory('/share');
    const shareButton = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await flushUpdates();

    expect(sharing.getSharedUris()).toHaveLength(1);
  });

  test('Close during the capture opens no share sheet', async () => {
    const { sharing } = await renderWithHistory('/share');
    let resolveCapture;
    sharing.captureCard = () => new Promise((resolve) => (resolveCapture = resolve));
    await press('Share');

    await press('Close');
    resolveCapture(CAPTURED_CARD_URI);
    await flushUpdates();

    expect(sharing.getSharedUris()).toEqual([]);
  });

  test.each([
    ['The image could not be made', (sharing) => sharing.setCaptureError(new Error('Failed.'))],
    ['The share sheet did not open', (sharing) => sharing.setShareError(new Error('Failed.'))],
    ['Sharing is not available', (sharing) => sharing.setAvailable(false)],
  ])('a failure shows "%s"', async (expectedTitle, injectFailure) => {
    const { sharing } = await renderWithHistory('/share');
    injectFailure(sharing);

    await press('Share');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('Retry after a failed capture shares the image', async () => {
    const { sharing } = await renderWithHistory('/share');
    sharing.setCaptureError(new Error('Failed.'));
    await press('Share');
    sharing.setCaptureError(null);

    await press('Retry');

    expect(sharing.getSharedUris()).toEqual([CAPTURED_CARD_URI]);
  });

  test('Close returns to Stats with its filters', async () => {
    await renderWithHistory('/stats');
    await press('30 days');
    await press('Share');

    await press('Close');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});
