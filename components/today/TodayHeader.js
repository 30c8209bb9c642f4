import { router } from 'expo-router';
import { useAppStore } from '../../context/StoreContext';
import { formatDate, formatTimeRange } from '../../utils/format';
import { Chip, ScreenHeader } from '../ui';

export function TodayHeader({ date }) {
  const { startTime, endTime } = useAppStore((state) => state.settings);
  const { uses24HourClock } = useAppStore((state) => state.devicePreferences);
  const dayWindow = formatTimeRange(startTime, endTime, uses24HourClock);

  return (
    <ScreenHeader
      title="Today"
      subtitle={formatDate(date)}
      action={
        <Chip
          icon="clock"
          label={dayWindow}
          aria-label={`Working day ${dayWindow}`}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}
