import { useActions, useAppStore } from '../../context/StoreContext';
import { getDayWindow } from '../../domain/timer/dayWindow';
import { getPlannedMs, isFocus } from '../../domain/timer/phases';
import { useDayPlan } from '../../hooks/useDayPlan';
import { getWeekday } from '../../utils/dateKeys';
import { formatCount, formatDuration } from '../../utils/format';
import { TimelineCard } from '../shared/TimelineCard';
import { Button } from '../ui';
import { Countdown } from './Countdown';

function RemainingTimeCard({ dayWindow }) {
  const { remainingPhases } = useDayPlan();
  const focusPhases = remainingPhases.filter(isFocus);
  const focusMs = focusPhases.reduce((totalMs, phase) => totalMs + getPlannedMs(phase), 0);

  return (
    <TimelineCard
      title={`Room for ${formatCount(focusPhases.length, 'session')}`}
      detail={`${formatDuration(focusMs)} of focus`}
      phases={remainingPhases}
      dayWindow={dayWindow}
    />
  );
}

/** Today inside the window, before the first run. */
export function IdleDay({ date }) {
  const { startDay } = useActions();
  const settings = useAppStore((state) => state.settings);
  const isWorkingDay = settings.workingDays.includes(getWeekday(date));

  return (
    <>
      <Countdown idleCaption={isWorkingDay ? 'Ready when you are' : 'A day off, if you like'} />
      <Button label="Start day" icon="play" onPress={startDay} />
      <RemainingTimeCard dayWindow={getDayWindow(settings, date)} />
    </>
  );
}
