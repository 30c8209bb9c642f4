import { useAppStore } from '../../context/StoreContext';
import { getDayWindow } from '../../domain/timer/dayWindow';
import { getPlannedMs, isFocus } from '../../domain/timer/phases';
import { useDayPlan } from '../../hooks/useDayPlan';
import { formatCount, formatDuration } from '../../utils/format';
import { TimelineCard } from '../shared/TimelineCard';

/** Shows what a run that starts now would add to day. */
export function RemainingTimeCard({ day }) {
  const settings = useAppStore((state) => state.settings);
  const { remainingPhases } = useDayPlan();
  const focusPhases = remainingPhases.filter(isFocus);
  const focusMs = focusPhases.reduce((totalMs, phase) => totalMs + getPlannedMs(phase), 0);
  const noun = day.phases.length > 0 ? 'more session' : 'session';

  return (
    <TimelineCard
      title={`Room for ${formatCount(focusPhases.length, noun)}`}
      detail={`${formatDuration(focusMs)} of focus`}
      phases={[...day.phases, ...remainingPhases]}
      dayWindow={getDayWindow(settings, day.date)}
    />
  );
}
