import { useAppStore } from '../../context/StoreContext';
import { getDayWindow, getNextStartMs } from '../../domain/timer/dayWindow';
import { projectFullDay } from '../../domain/timer/projection';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { toDateKey } from '../../utils/dateKeys';
import { formatRelativeDate } from '../../utils/format';
import { TimelineCard } from '../shared/TimelineCard';

/** Its timeline shows finishedDay if given, and otherwise the plan of the next working day. */
export function NextStartCard({ finishedDay }) {
  const formatTime = useTimeFormat();
  const settings = useAppStore((state) => state.settings);
  const todayKey = useAppStore((state) => state.todayKey);
  const nextStartMs = useFocusedValue((state, nowMs) => getNextStartMs(state.settings, nowMs));
  const nextDate = toDateKey(nextStartMs);

  return (
    <TimelineCard
      title="Next start"
      detail={`${formatRelativeDate(nextDate, todayKey, 'dddd')}, ${formatTime(nextStartMs)}`}
      phases={finishedDay?.phases ?? projectFullDay(settings, nextDate)}
      dayWindow={getDayWindow(settings, finishedDay?.date ?? nextDate)}
    />
  );
}
