import { useEffect } from 'react';
import { PHASE_LABELS } from '../constants/timer';
import { useServices } from '../context/ServicesContext';
import { useStoreApi } from '../context/StoreContext';
import { getCurrentPhase } from '../domain/timer/openRun';
import { formatTime } from '../utils/format';

function describeTimer(state) {
  if (state.timer === null) {
    return 'Day done';
  }
  const phase = getCurrentPhase(state);
  if (phase === null) {
    return 'Break over';
  }
  if (state.timer.paused) {
    return 'Paused';
  }
  const endTime = formatTime(phase.endsAt, state.devicePreferences.uses24HourClock);
  return `${PHASE_LABELS[phase.kind]} until ${endTime}`;
}

/** Tells screen readers about each phase change, on whichever screen is open. */
export function usePhaseAnnouncements() {
  const store = useStoreApi();
  const { deviceSettings } = useServices();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const isSameData = state.dataVersion === previousState.dataVersion;
        if (isSameData && state.timer !== previousState.timer) {
          deviceSettings.announce(describeTimer(state));
        }
      }),
    [store, deviceSettings],
  );
}
