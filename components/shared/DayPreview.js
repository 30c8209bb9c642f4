import { useAppStore } from '../../context/StoreContext';
import { getDayWindow } from '../../domain/timer/dayWindow';
import { isFocus, isShortBreak } from '../../domain/timer/phases';
import { projectFullDay } from '../../domain/timer/projection';
import { formatCount } from '../../utils/format';
import { TimelineCard } from './TimelineCard';

/** Shows the full day that settings would give. The schedule in settings must be valid. */
export function DayPreview({ settings }) {
  const todayKey = useAppStore((state) => state.todayKey);
  const phases = projectFullDay(settings, todayKey);
  const sessionCount = formatCount(phases.filter(isFocus).length, 'session');
  const breakCount = formatCount(phases.filter(isShortBreak).length, 'habit break');

  return (
    <TimelineCard
      title={`${sessionCount} · ${breakCount}`}
      phases={phases}
      dayWindow={getDayWindow(settings, todayKey)}
      progressMs={Infinity}
    />
  );
}
