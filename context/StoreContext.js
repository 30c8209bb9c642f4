import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAppStore } from '../store/createAppStore';
import { selectNeedsSummaries } from '../store/historyLoader';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  const needsSummaries = useStore(store, selectNeedsSummaries);
  const dataVersion = useStore(store, (state) => state.dataVersion);

  useEffect(() => {
    store.start();
    return store.stop;
  }, [store]);

  // The summaries grow with history, so they load after the first screen has rendered.
  useEffect(() => {
    if (needsSummaries) {
      store.actions.loadSummaries();
    }
  }, [store, needsSummaries, dataVersion]);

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
