import { createAppStore } from '../store/createAppStore';
import { buildSettings, TEST_DATE, toTimeMs } from './builders';
import { createHeadlessFakeServices } from './fakes/headlessServices';
import { seedStorage } from './storedData';

const runningStores = new Set();

/** Runs every queued promise callback and due timer without advancing the clock. */
export function flushAsyncWork() {
  return jest.advanceTimersByTimeAsync(0);
}

export function stopRunningStores() {
  runningStores.forEach((store) => store.stop());
  runningStores.clear();
}

async function launchStore(services) {
  const store = createAppStore(services);
  runningStores.add(store);
  await store.start();
  await store.actions.loadSummaries();
  await flushAsyncWork();
  return store;
}

/**
 * Starts the real store on fake services and Jest's fake timers, without React.
 * Returns the services, getState, actions, and utilities that move the clock or restart the store.
 */
export async function startStore({ time = '09:00', date = TEST_DATE, settings, habits = [] } = {}) {
  stopRunningStores();
  jest.useFakeTimers({ now: toTimeMs(time, date) });
  const services = createHeadlessFakeServices();
  await seedStorage(services, { settings: buildSettings(settings), habits });
  let store = await launchStore(services);

  /** Jumps to 1 s before timeMs and runs that second, so that the ticker sees timeMs. */
  async function advanceToMs(timeMs) {
    const tickDurationMs = 1000;
    services.clock.setTime(timeMs - tickDurationMs);
    await jest.advanceTimersByTimeAsync(tickDurationMs);
  }

  const controls = {
    getState: () => store.getState(),
    get actions() {
      return store.actions;
    },
    advanceToMs,
    advanceTo: (nextTime, nextDate) => advanceToMs(toTimeMs(nextTime, nextDate)),

    /** Stops the store as a process kill would, runs whileStopped, and launches a new store. */
    async restart(whileStopped) {
      await flushAsyncWork();
      stopRunningStores();
      whileStopped?.();
      store = await launchStore(services);
    },

    /** Stops the ticker and returns to real timers, which long storage tasks yield to. */
    async stop() {
      await flushAsyncWork();
      stopRunningStores();
      const nowMs = services.clock.getNowMs();
      jest.useRealTimers();
      jest.spyOn(services.clock, 'getNowMs').mockReturnValue(nowMs);
    },
  };
  // Babel compiles object spread to Object.assign, which would read the actions getter only once.
  return Object.assign(controls, services);
}

/** Starts the store, starts the day, and runs it until untilTime on untilDate if one is given. */
export async function startRun({ untilTime, untilDate, ...options } = {}) {
  const app = await startStore(options);
  await app.actions.startDay();
  await (untilTime ? app.advanceTo(untilTime, untilDate) : flushAsyncWork());
  return app;
}
