import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useStoreApi } from '../context/StoreContext';
import { calculateStatistics } from '../domain/stats/statistics';

function selectSource(state) {
  return {
    areSummariesLoaded: state.areSummariesLoaded,
    summaries: state.summaries,
    habits: state.habits,
    todayKey: state.todayKey,
    workingDays: state.settings.workingDays,
    firstWeekday: state.devicePreferences.firstWeekday,
  };
}

/** A hidden tab stays mounted, so the subscription lasts only while the screen is focused. */
function useSourceWhileFocused() {
  const store = useStoreApi();
  const [source, setSource] = useState(() => selectSource(store.getState()));

  useFocusEffect(
    useCallback(() => {
      function updateSource() {
        const nextSource = selectSource(store.getState());
        setSource((current) => (shallow(current, nextSource) ? current : nextSource));
      }
      updateSource();
      return store.subscribe(updateSource);
    }, [store]),
  );

  return source;
}

/** Returns the result of calculateStatistics, null until the summaries load, and its source. */
export function useStatistics({ range, habitId, category }) {
  const source = useSourceWhileFocused();
  const statistics = useMemo(
    () =>
      source.areSummariesLoaded ? calculateStatistics(source, { range, habitId, category }) : null,
    [source, range, habitId, category],
  );

  return { source, statistics };
}
