import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { buildHabits } from '../../test/builders';
import { buildNumberedHabits } from '../../test/habitBuilders';
import { enterText, flushUpdates, pickTime, press } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { readStoredData } from '../../test/storedData';

/** Opens the editor from the Habits tab: that of habitName, or else the one for a new habit. */
async function openEditor({ habitName, habits = buildHabits('Walk'), ...options } = {}) {
  const app = await renderApp({ route: '/habits', habits, ...options });
  await press(habitName ? `Edit ${habitName}` : 'Add');
  return { ...app, readHabits: async () => (await readStoredData(app.storage)).habits };
}

describe('saving', () => {
  test('Save stores every field of a new habit', async () => {
    const { readHabits } = await openEditor();

    await enterText('Name', ' Cafe\u0301\nbreak ');
    await press('More icons');
    await press('🍵');
    await press('Teal');
    await press('Mind');
    await enterText('Note', 'No screens');
    await press('Daily reminder');
    await pickTime('Reminder time', '15:30');
    await press('Save');

    expect((await readHabits())[1]).toMatchObject({
      name: 'Caf\u00E9 break',
      icon: '🍵',
      colour: '#2A98A3',
      category: 'Mind',
      note: 'No screens',
      reminderTime: '15:30',
    });
  });

  test('the list shows a renamed habit after Save', async () => {
    await openEditor({ habitName: 'Walk' });

    await enterText('Name', '水を一杯飲む 👨‍👩‍👧');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Edit 水を一杯飲む 👨‍👩‍👧' })).toBeOnTheScreen();
  });

  test('a double press on Save adds one habit', async () => {
    const { readHabits } = await openEditor();
    await enterText('Name', 'Read');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await press(saveButton);

    expect(await readHabits()).toHaveLength(2);
  });

  test('a starter fills in the form', async () => {
    const { readHabits } = await openEditor();

    await press('Stretch');
    await press('Save');

    expect((await readHabits())[1]).toMatchObject({ name: 'Stretch', icon: '🧘' });
  });

  test('a typed category takes the spelling of an existing one', async () => {
    const { readHabits } = await openEditor({ habits: buildHabits({ category: 'Home' }) });

    await enterText('Name', 'Tidy');
    await press('Add a category');
    await enterText('New category', 'home ');
    await press('Save');

    expect((await readHabits())[1].category).toBe('Home');
  });

  test('pressing the selected category clears it', async () => {
    const habits = buildHabits({ name: 'Tidy', category: 'Home' });
    const { readHabits } = await openEditor({ habitName: 'Tidy', habits });

    await press('Home');
    await press('Save');

    expect((await readHabits())[0].category).toBeNull();
  });
});

describe('validation', () => {
  test('Save with a blank name shows the error in the open editor', async () => {
    await openEditor();

    await press('Save');

    expect(screen.getByText('Give your habit a name.')).toBeOnTheScreen();
  });

  test('a note of 201 characters shows the error while typing', async () => {
    await openEditor();

    await enterText('Note', 'a'.repeat(201));

    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('the counter counts graphemes', async () => {
    await openEditor();

    await enterText('Name', '👨‍👩‍👧e\u0301');

    expect(screen.getByText('2/40')).toBeOnTheScreen();
  });

  test('with 100 active habits the editor explains the limit', async () => {
    await openEditor({ habits: buildNumberedHabits(100) });

    expect(screen.getByText('You have 100 active habits')).toBeOnTheScreen();
  });

  test('with 100 active habits Save keeps the form open', async () => {
    await openEditor({ habits: buildNumberedHabits(100) });

    await enterText('Name', 'Read');
    await press('Save');

    expect(screen).toHavePathname('/habit/new');
  });
});

describe('leaving', () => {
  const exitPaths = [
    ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
    Platform.select({
      android: ['the back button', () => act(() => DeviceEventEmitter.emit('hardwareBackPress'))],
      ios: ['a pop of the stack', () => act(() => router.dismiss())],
    }),
  ];

  describe.each(exitPaths)('through %s', (_pathName, leaveEditor) => {
    test.each([
      [false, '/habit/new'],
      [true, '/habits'],
    ])('with changes, the discard answer %s leads to %s', async (answer, expectedPathname) => {
      const { dialogs } = await openEditor();
      dialogs.setAnswer(answer);
      await enterText('Name', 'Read');

      leaveEditor();
      await flushUpdates();

      expect(screen).toHavePathname(expectedPathname);
    });
  });

  test('Cancel without changes opens no dialog', async () => {
    const { dialogs } = await openEditor({ habitName: 'Walk' });

    await press('Cancel');

    expect(dialogs.getRequests()).toEqual([]);
  });

  test('Save opens no dialog', async () => {
    const { dialogs } = await openEditor();

    await enterText('Name', 'Read');
    await press('Save');

    expect(dialogs.getRequests()).toEqual([]);
  });

  test('a visit to History keeps unsaved changes', async () => {
    await openEditor({ habitName: 'Walk' });
    await enterText('Name', 'Long walk');

    await press('History');
    await press('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long walk');
  });
});

describe('archiving and deleting', () => {
  test('Archive also saves the changes', async () => {
    const { readHabits } = await openEditor({ habitName: 'Walk' });

    await enterText('Name', 'Long walk');
    await press(/^Archive/);

    expect(await readHabits()).toMatchObject([{ name: 'Long walk', archived: true }]);
  });

  test('Restore reactivates an archived habit', async () => {
    const habits = buildHabits({ name: 'Walk', archived: true });
    const { readHabits } = await openEditor({ route: '/archived', habitName: 'Walk', habits });

    await press(/^Restore/);

    expect(await readHabits()).toMatchObject([{ archived: false }]);
  });

  test('a declined Delete keeps the habit', async () => {
    const { dialogs, readHabits } = await openEditor({ habitName: 'Walk' });
    dialogs.setAnswer(false);

    await press('Delete');

    expect(await readHabits()).toHaveLength(1);
  });

  test('Delete with unsaved changes asks once and names "Deleted habit"', async () => {
    const { dialogs } = await openEditor({ habitName: 'Walk' });
    await enterText('Name', 'Long walk');

    await press('Delete');

    expect(dialogs.getRequests()).toMatchObject([
      { message: expect.stringContaining('Deleted habit') },
    ]);
  });

  test('Delete above History returns to the list', async () => {
    await renderApp({ route: '/habits', habits: buildHabits('Walk') });
    await press(/^Walk history/);
    await press('Edit');

    await press('Delete');

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test.each(['/habit/unknown', '/habit/unknown/edit'])('%s shows not found', async (route) => {
    await renderApp({ route });

    expect(screen.getByText('Habit not found')).toBeOnTheScreen();
  });
});
