import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useActions, useAppStore } from '../context/StoreContext';
import { isDateKey } from '../utils/dateKeys';
import { formatDate } from '../utils/format';

/** date is null if the route's parameter is not a date key. */
export function useDayScreen() {
  const parameters = useLocalSearchParams();
  const date = isDateKey(parameters.date) ? parameters.date : null;
  const { loadDay } = useActions();
  const day = useAppStore((state) => state.days[date]);

  useEffect(() => {
    if (date !== null) {
      loadDay(date);
    }
  }, [date, loadDay]);

  return {
    date,
    day,
    title: date && formatDate(date, 'dddd'),
    subtitle: date && formatDate(date, 'D MMMM YYYY'),
  };
}
