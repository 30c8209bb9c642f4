import { useAppStore } from '../context/StoreContext';
import { formatTime } from '../utils/format';

/** Returns a function that formats an instant by the device's current zone and clock format. */
export function useTimeFormat() {
  const { uses24HourClock } = useAppStore((state) => state.devicePreferences);

  return (instant) => formatTime(instant, uses24HourClock);
}
