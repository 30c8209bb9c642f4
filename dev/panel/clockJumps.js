import { advanceTimer, getNextTransitionMs } from '../../domain/timer/advanceTimer';
import { getNextStartMs } from '../../domain/timer/dayWindow';
import { createRepository } from '../../storage/repository';
import { toDateKey } from '../../utils/dateKeys';

async function ignoreWrite() {}

/** The store is private to the app, so the panel reads what it saved and discards any repair. */
async function readSavedState({ storage, clock }) {
  const repository = createRepository({
    storage: { ...storage, setItem: ignoreWrite, removeItem: ignoreWrite },
    clock,
    onSaveStatus() {},
  });
  const state = await repository.loadLaunchData(toDateKey(clock.getNowMs()));
  repository.dispose();
  return advanceTimer(state, clock.getNowMs());
}

export async function jumpToDayStart(services) {
  const { settings } = await readSavedState(services);
  services.clock.setTime(getNextStartMs(settings, services.clock.getNowMs()));
}

/** Does nothing while no run is open. */
export async function jumpToPhaseEnd(services) {
  const state = await readSavedState(services);
  if (state.timer !== null) {
    services.clock.setTime(getNextTransitionMs(state));
  }
}
