import { createContext, useContext, useDeferredValue, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAppStore } from '../store/createAppStore';
import { selectNeedsSummaries } from '../store/historyLoader';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.start();
    return store.stop;
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useStoreApi() {
  return useContext(StoreContext);
}

/** selector must return a primitive or a stable reference; wrap any other in useShallow. */
export function useAppStore(selector) {
  return useStore(useStoreApi(), selector);
}

export function useActions() {
  return useStoreApi().actions;
}

/** The summaries grow with history, so they load after the caller's first frame. */
export function useSummaryLoading() {
  const { loadSummaries } = useActions();
  const needsSummaries = useAppStore(selectNeedsSummaries);
  const dataVersion = useAppStore((state) => state.dataVersion);
  const hasPainted = useDeferredValue(true, false);

  useEffect(() => {
    if (hasPainted && needsSummaries) {
      loadSummaries();
    }
  }, [loadSummaries, hasPainted, needsSummaries, dataVersion]);
}
