import { fireEvent, screen } from 'expo-router/testing-library';
import { CompletionCheckbox } from '../../components/habits/CompletionCheckbox';
import { DAY_MS } from '../../constants/time';
import { buildHabits, TEST_DATE } from '../../test/builders';
import {
  buildDayWithDoneBreak,
  buildManualDays,
  buildNumberedHabits,
} from '../../test/habitBuilders';
import { flushUpdates, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { readStoredData } from '../../test/storedData';

const CATEGORIZED_HABITS = buildHabits(
  { id: 'A', name: 'A', category: 'Body' },
  { id: 'B', name: 'B', category: 'Mind' },
  { id: 'C', name: 'C', category: 'Body' },
);

function renderHabits(options) {
  return renderApp({ route: '/habits', habits: buildHabits('A', 'B', 'C'), ...options });
}

function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /^Edit / })
    .map((button) => button.props.accessibilityLabel.replace('Edit ', ''));
}

function getCheckbox(habitName) {
  return screen.getByRole('checkbox', { name: `${habitName} done today` });
}

async function runAccessibilityAction(habitName, actionName) {
  const button = screen.getByRole('button', { name: `Edit ${habitName}` });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('list', () => {
  test('a row describes its last seven days and its streak', async () => {
    await renderHabits({ days: buildManualDays('A', ['2027-01-05', '2027-01-09', '2027-01-10']) });

    expect(
      screen.getByLabelText('A history, done on 3 of the last 7 days, 2 days in a row'),
    ).toBeOnTheScreen();
  });

  test('a category chip filters the rows', async () => {
    await renderHabits({ habits: CATEGORIZED_HABITS });

    await press('Body');

    expect(getListedNames()).toEqual(['A', 'C']);
  });

  test('archiving the last habit of the selected category clears the filter', async () => {
    await renderHabits({ habits: CATEGORIZED_HABITS });
    await press('Mind');

    await runAccessibilityAction('B', 'archive');

    expect(getListedNames()).toEqual(['A', 'C']);
  });

  test('100 habits mount only the first rows', async () => {
    await renderHabits({ habits: buildNumberedHabits(100) });

    expect(getListedNames().length).toBeLessThan(20);
  });
});

describe('reordering', () => {
  test('reordering under a filter keeps the index of hidden habits', async () => {
    await renderHabits({ habits: CATEGORIZED_HABITS });
    await press('Body');

    await press('Reorder');
    await press('Move C up');
    await press('Done');
    await press('All');

    expect(getListedNames()).toEqual(['C', 'B', 'A']);
  });

  test('the order after the moveDown accessibility action survives a restart', async () => {
    const { restartApp } = await renderHabits();

    await runAccessibilityAction('A', 'moveDown');
    await restartApp(0, { route: '/habits' });

    expect(getListedNames()).toEqual(['B', 'A', 'C']);
  });
});

describe('completion', () => {
  test('the checkbox stores a manual completion for today', async () => {
    const { storage } = await renderHabits();

    await press(getCheckbox('B'));

    expect((await readStoredData(storage)).days[TEST_DATE].manualCompletions).toEqual([
      { habitId: 'B', date: TEST_DATE },
    ]);
  });

  test('a checked checkbox removes the manual completion', async () => {
    await renderHabits({ days: buildManualDays('A', [TEST_DATE]) });

    await press(getCheckbox('A'));

    expect(getCheckbox('A')).not.toBeChecked();
  });

  test('the header counts completed habits', async () => {
    await renderHabits();

    await press(getCheckbox('B'));

    expect(screen.getByText('1 of 3 done today')).toBeOnTheScreen();
  });

  test('a checkbox that a break checked opens the records of today', async () => {
    const habits = buildHabits('A');
    const days = [buildDayWithDoneBreak(habits, TEST_DATE)];
    await renderHabits({ time: `${TEST_DATE}T18:00`, habits, days });

    await press(screen.getByRole('checkbox', { checked: true }));

    expect(screen).toHavePathname(`/day/${TEST_DATE}`);
  });

  test('a date change unchecks the checkbox', async () => {
    const { advanceTime } = await renderHabits({ days: buildManualDays('A', [TEST_DATE]) });

    await advanceTime(DAY_MS);

    expect(getCheckbox('A')).not.toBeChecked();
  });

  test('a completion renders only its own row', async () => {
    await renderHabits();
    // Each render of a row passes a new onPress function to its checkbox.
    const listPressHandlers = () =>
      screen.UNSAFE_getAllByType(CompletionCheckbox).map(({ props }) => props.onPress);
    const initialHandlers = listPressHandlers();

    await press(getCheckbox('B'));

    const wasRendered = listPressHandlers().map(
      (handler, index) => handler !== initialHandlers[index],
    );
    expect(wasRendered).toEqual([false, true, false]);
  });
});

describe('starter habits', () => {
  test('the starters stay after one is added', async () => {
    await renderHabits({ habits: [] });

    await press('Add Stretch');
    await press('Add Drink water');
    await press('Show my habits');

    expect(getListedNames()).toEqual(['Stretch', 'Drink water']);
  });

  test('a double press on a starter adds one habit', async () => {
    const { storage } = await renderHabits({ habits: [] });
    const starterButton = screen.getByRole('button', { name: 'Add Stretch' });

    fireEvent.press(starterButton);
    await press(starterButton);

    expect((await readStoredData(storage)).habits).toHaveLength(1);
  });

  test('"Create your first habit" opens the editor', async () => {
    await renderHabits({ habits: [] });

    await press('Create your first habit');

    expect(screen).toHavePathname('/habit/new');
  });
});

describe('archiving and deleting', () => {
  test('Undo after archiving restores the row at its index', async () => {
    await renderHabits();
    await runAccessibilityAction('B', 'archive');

    await press('Undo');

    expect(getListedNames()).toEqual(['A', 'B', 'C']);
  });

  test('Restore in the Archived list restores the row at its index', async () => {
    await renderHabits({ habits: buildHabits('A', { id: 'B', name: 'B', archived: true }, 'C') });

    await press('Archived, 1 habit');
    await press('Restore B');
    await press('Back');

    expect(getListedNames()).toEqual(['A', 'B', 'C']);
  });

  test('Restore with 100 active habits explains the limit', async () => {
    const habits = buildHabits(...buildNumberedHabits(100), { name: 'B', archived: true });
    await renderHabits({ route: '/archived', habits });

    await press('Restore B');

    expect(screen.getByText('You have 100 active habits')).toBeOnTheScreen();
  });

  test.each([
    [true, ['A', 'C']],
    [false, ['A', 'B', 'C']],
  ])('the delete answer %s leaves %j', async (answer, expectedNames) => {
    const { dialogs } = await renderHabits();
    dialogs.setAnswer(answer);

    await runAccessibilityAction('B', 'delete');

    expect(getListedNames()).toEqual(expectedNames);
  });
});
