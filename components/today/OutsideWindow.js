import { getDayWindow } from '../../domain/timer/dayWindow';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { getWeekday, toDateKey } from '../../utils/dateKeys';
import { formatTime } from '../../utils/format';
import { Countdown } from './Countdown';
import { NextStartCard } from './NextStartCard';

function getCaption({ settings, devicePreferences }, nowMs) {
  const date = toDateKey(nowMs);
  const { startMs, endMs } = getDayWindow(settings, date);
  if (!settings.workingDays.includes(getWeekday(date))) {
    return 'Enjoy your day off';
  }
  if (nowMs < startMs) {
    return `Starts at ${formatTime(startMs, devicePreferences.uses24HourClock)}`;
  }
  return nowMs < endMs ? 'Too late for a session' : 'Your day is over';
}

/** Today when it has no run and none can start. */
export function OutsideWindow() {
  return (
    <>
      <Countdown idleCaption={useFocusedValue(getCaption)} />
      <NextStartCard />
    </>
  );
}
