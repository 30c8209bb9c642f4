import { act, renderRouter, screen } from 'expo-router/testing-library';
import { SECOND_MS } from '../constants/time';
import { AppProviders } from '../context/AppProviders';
import { toDateKey } from '../utils/dateKeys';
import { toLocalTimeMs } from '../utils/timeOfDay';
import { buildSettings } from './builders';
import { createFakeServices } from './fakes/services';
import { enterText, flushUpdates, openTab, pickTime, press } from './interactions';
import { seedStorage } from './storedData';

/** Long enough for every timeout in the app, such as that of Undo. */
const MAX_TIMER_RUN_MS = 10 * SECOND_MS;

async function launchApp(services, route) {
  function Providers({ children }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  renderRouter('./app', { initialUrl: route, wrapper: Providers });
  await flushUpdates();
  // The first screen's own effects start loads too.
  await flushUpdates();
}

function createAppControls(services) {
  const { appLifecycle, clock } = services;

  /** Jumps the clock by exactly durationMs, and runs 1 to 10 s of timers at the new time. */
  async function advanceTime(durationMs) {
    const targetMs = clock.getNowMs() + durationMs;
    const timerRunMs = Math.min(Math.max(durationMs, SECOND_MS), MAX_TIMER_RUN_MS);
    const frozenClock = jest.spyOn(clock, 'getNowMs').mockReturnValue(targetMs);
    await act(() => jest.advanceTimersByTimeAsync(timerRunMs));
    frozenClock.mockRestore();
    clock.setTime(targetMs);
    await flushUpdates();
  }

  async function setActive(isActive) {
    act(() => appLifecycle.setActive(isActive));
    await flushUpdates();
  }

  return {
    advanceTime,
    /** Advances to timeOfDay ("HH:mm") on the clock's current date. */
    async advanceTo(timeOfDay) {
      const nowMs = clock.getNowMs();
      await advanceTime(toLocalTimeMs(toDateKey(nowMs), timeOfDay) - nowMs);
    },
    /** Simulates a process kill, then a launch elapsedMs later with the same services. */
    async restartApp(elapsedMs = 0, { route = '/', beforeLaunch } = {}) {
      await flushUpdates();
      screen.unmount();
      clock.advanceTime(elapsedMs);
      await beforeLaunch?.();
      await launchApp(services, route);
    },
    moveToBackground: () => setActive(false),
    moveToForeground: () => setActive(true),
  };
}

/**
 * Renders the real routes with fake services and fake timers, and waits for launch.
 * time is local. settings override the defaults, with onboarded true. A given storage is used as
 * it is; otherwise a new one is seeded with settings, habits, days and timer.
 * Returns every service, `services`, the controls above and the functions of ./interactions.
 */
export async function renderApp({
  time = '2027-01-11T10:00',
  route = '/',
  onboarded = true,
  settings,
  habits = [],
  days = [],
  timer = null,
  storage,
  permission,
  services: serviceOverrides,
} = {}) {
  jest.useFakeTimers({ now: new Date(time) });
  const services = createFakeServices({ ...(storage && { storage }), ...serviceOverrides });
  if (permission) {
    services.notifier.setPermission(permission);
  }
  if (!storage) {
    const seededSettings = buildSettings({ onboarded, ...settings });
    await seedStorage(services, { settings: seededSettings, habits, days, timer });
  }
  await launchApp(services, route);

  return {
    ...services,
    ...createAppControls(services),
    services,
    enterText,
    flushUpdates,
    openTab,
    pickTime,
    press,
  };
}
