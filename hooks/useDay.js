import { useMemo } from 'react';
import { createEmptyDay } from '../domain/days';
import { useFocusedValue } from './useFocusedValue';

/** Returns the records of date, which are empty until it is loaded. */
export function useDay(date) {
  const day = useFocusedValue((state) => state.days[date]);

  return useMemo(() => day ?? createEmptyDay(date), [day, date]);
}
