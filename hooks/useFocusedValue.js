import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStoreApi } from '../context/StoreContext';

/**
 * Returns getValue(state, nowMs), which must be a primitive or a stable reference, and re-renders
 * when it changes. A hidden screen stays mounted, so the subscription lasts only while it is focused.
 */
export function useFocusedValue(getValue) {
  const store = useStoreApi();
  const isFocused = useIsFocused();

  const subscribe = useCallback(
    (onChange) => {
      const sources = isFocused ? [store, store.timeStore] : [];
      const unsubscribeFunctions = sources.map((source) => source.subscribe(onChange));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [store, isFocused],
  );

  return useSyncExternalStore(subscribe, () =>
    getValue(store.getState(), store.timeStore.getState().nowMs),
  );
}
