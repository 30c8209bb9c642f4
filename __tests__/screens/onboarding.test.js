import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { Permission } from '../../constants/notifications';
import { describeOnPlatform } from '../../test/native/platforms';
import { renderApp } from '../../test/renderApp';
import { readStoredSettings } from '../../test/storedData';

const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

function renderOnboarding(options) {
  return renderApp({ onboarded: false, ...options });
}

async function openPermissionStep() {
  const app = await renderOnboarding({ permission: Permission.UNDETERMINED });
  await app.press('Continue');
  return app;
}

describe('schedule step', () => {
  test('the default window previews 13 sessions', async () => {
    await renderOnboarding();

    expect(screen.getByText('13 sessions · 10 habit breaks')).toBeOnTheScreen();
  });

  test('a changed end time updates the preview', async () => {
    const { pickTime } = await renderOnboarding();

    await pickTime('Ends', '10:00');

    expect(screen.getByText('2 sessions · 2 habit breaks')).toBeOnTheScreen();
  });

  test('Continue stores the times and working days', async () => {
    const { pickTime, press, storage } = await renderOnboarding();
    await pickTime('Starts', '08:30');
    await press('Saturday');
    await press('Sunday');

    await press('Continue');

    expect(await readStoredSettings(storage)).toMatchObject({
      onboarded: true,
      startTime: '08:30',
      endTime: '17:00',
      workingDays: [1, 2, 3, 4, 5],
    });
  });

  test('a window under 30 minutes shows its error', async () => {
    const { pickTime } = await renderOnboarding();

    await pickTime('Ends', '09:29');

    expect(screen.getByText('Your day must be at least 30 minutes long.')).toBeOnTheScreen();
  });

  test('an invalid window disables Continue', async () => {
    const { pickTime } = await renderOnboarding();

    await pickTime('Starts', '18:00');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('deselecting every working day shows its error', async () => {
    const { press } = await renderOnboarding();

    for (const name of WEEKDAY_NAMES) {
      await press(name);
    }

    expect(screen.getByText('Choose at least one working day.')).toBeOnTheScreen();
  });

  test.each([Permission.GRANTED, Permission.DENIED])(
    'Continue with permission %s skips the permission step',
    async (permission) => {
      const { press } = await renderOnboarding({ permission });

      await press('Continue');

      expect(screen).toHavePathname('/');
    },
  );
});

describe('permission step', () => {
  test('the explanation appears before the system prompt', async () => {
    const { notifier } = await openPermissionStep();

    expect(screen.getByText(/alerts you when a break starts/)).toBeOnTheScreen();
    expect(await notifier.getPermission()).toBe(Permission.UNDETERMINED);
  });

  test('Allow alerts requests permission', async () => {
    const { notifier, press } = await openPermissionStep();

    await press('Allow alerts');

    expect(await notifier.getPermission()).toBe(Permission.GRANTED);
  });

  test('a denied prompt still opens Today', async () => {
    const { notifier, press } = await openPermissionStep();
    notifier.setPromptResult(Permission.DENIED);

    await press('Allow alerts');

    expect(screen).toHavePathname('/');
  });

  test('Not now opens Today without the system prompt', async () => {
    const { notifier, press } = await openPermissionStep();

    await press('Not now');

    expect(screen).toHavePathname('/');
    expect(await notifier.getPermission()).toBe(Permission.UNDETERMINED);
  });

  describeOnPlatform('android', () => {
    test('the hardware back button returns to the schedule step', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await openPermissionStep();
      const [, handleBackPress] = addEventListener.mock.lastCall;
      addEventListener.mockRestore();

      act(() => {
        handleBackPress();
      });

      expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    });
  });

  test('Back keeps the chosen times', async () => {
    const { pickTime, press } = await renderOnboarding({ permission: Permission.UNDETERMINED });
    await pickTime('Starts', '08:30');
    await press('Continue');

    await press('Back');

    expect(screen.getByRole('button', { name: 'Starts, 08:30' })).toBeOnTheScreen();
  });
});
