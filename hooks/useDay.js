import { useMemo } from 'react';
import { useAppStore } from '../context/StoreContext';
import { createEmptyDay } from '../domain/days';

/** Returns the records of date, which are empty until it is loaded. */
export function useDay(date) {
  const day = useAppStore((state) => state.days[date]);

  return useMemo(() => day ?? createEmptyDay(date), [day, date]);
}
