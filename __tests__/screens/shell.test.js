import { screen } from 'expo-router/testing-library';
import { Appearance } from '../../constants/settings';
import { MINUTE_MS } from '../../constants/time';
import { palettes } from '../../design';
import { createFakeAppLifecycle } from '../../test/fakes/appLifecycle';
import { createMemoryStorage } from '../../test/fakes/storage';
import { renderApp } from '../../test/renderApp';

function createPendingStorage() {
  const readForever = () => new Promise(() => {});
  return { ...createMemoryStorage(), getItem: readForever, multiGet: readForever };
}

describe('launch', () => {
  test('a launch after onboarding opens Today', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a launch before onboarding opens Onboarding', async () => {
    await renderApp({ onboarded: false });

    expect(screen).toHavePathname('/onboarding');
  });

  test('a link to a tab before onboarding opens Onboarding', async () => {
    await renderApp({ onboarded: false, route: '/stats' });

    expect(screen).toHavePathname('/onboarding');
  });

  test('an unknown route redirects to Today', async () => {
    await renderApp({ route: '/unknown' });

    expect(screen).toHavePathname('/');
  });

  test('a relaunch keeps the onboarded setting', async () => {
    const { restartApp } = await renderApp();

    await restartApp(10 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('the splash screen stays while storage reads are pending', async () => {
    const { appLifecycle } = await renderApp({ storage: createPendingStorage() });

    expect(appLifecycle.isSplashScreenHidden()).toBe(false);
  });

  test('the splash screen hides after launch', async () => {
    const { appLifecycle } = await renderApp();

    expect(appLifecycle.isSplashScreenHidden()).toBe(true);
  });
});

describe('appearance', () => {
  test('the stored appearance is applied to the system', async () => {
    const { deviceSettings } = await renderApp({ settings: { appearance: Appearance.DARK } });

    expect(deviceSettings.getAppearance()).toBe(Appearance.DARK);
  });

  test('the root background follows the stored appearance', async () => {
    const { deviceSettings } = await renderApp({ settings: { appearance: Appearance.DARK } });

    expect(deviceSettings.getRootBackground()).toBe(palettes.dark.background);
  });
});

test.each([
  ['Habits', '/habits'],
  ['Stats', '/stats'],
  ['Settings', '/settings'],
])('the %s tab opens %s', async (title, expectedPathname) => {
  const { openTab } = await renderApp();

  await openTab(title);

  expect(screen).toHavePathname(expectedPathname);
});

test('Retry after an error in the root layout opens Today', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const hideSplashScreen = jest.fn().mockImplementationOnce(() => {
    throw new Error('hideSplashScreen failed.');
  });
  const appLifecycle = { ...createFakeAppLifecycle(), hideSplashScreen };
  const { press } = await renderApp({ services: { appLifecycle } });
  consoleError.mockRestore();

  await press('Retry');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
