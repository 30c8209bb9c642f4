import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { getDayStatus, getDisplayedDate } from '../domain/timer/dayStatus';
import { isCountingDown } from '../domain/timer/openRun';
import { useDay } from './useDay';
import { useFocusedValue } from './useFocusedValue';

function useKeepScreenOn() {
  const { deviceSettings } = useServices();
  const isEnabled = useAppStore((state) => state.settings.keepScreenOn && isCountingDown(state));

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      deviceSettings.setKeepAwake(true);
      return () => deviceSettings.setKeepAwake(false);
    }, [deviceSettings, isEnabled]),
  );
}

export function useTodayScreen() {
  useKeepScreenOn();

  return { status: useFocusedValue(getDayStatus), day: useDay(useFocusedValue(getDisplayedDate)) };
}
