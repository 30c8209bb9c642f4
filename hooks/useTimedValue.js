import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStoreApi } from '../context/StoreContext';

/**
 * Returns getValue(state, nowMs), which must be a primitive, and re-renders only when it changes.
 * A screen that is not focused receives no ticks.
 */
export function useTimedValue(getValue) {
  const store = useStoreApi();
  const isFocused = useIsFocused();

  const subscribe = useCallback(
    (onChange) => {
      const sources = isFocused ? [store, store.timeStore] : [store];
      const unsubscribeFunctions = sources.map((source) => source.subscribe(onChange));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [store, isFocused],
  );

  return useSyncExternalStore(subscribe, () =>
    getValue(store.getState(), store.timeStore.getState().nowMs),
  );
}
