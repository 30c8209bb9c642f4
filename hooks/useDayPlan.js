import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { MINUTE_MS } from '../constants/time';
import { projectRemainingPhases } from '../domain/timer/projection';
import { useFocusedValue } from './useFocusedValue';

function selectTimerState({ settings, habits, timer, days }) {
  return { settings, habits, timer, days };
}

// Lengths and window times are whole minutes, so rounding up never changes how many sessions fit.
function getNextWholeMinuteMs(_state, nowMs) {
  return Math.ceil(nowMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns the projected rest of the day, updated once a minute. */
export function useDayPlan() {
  const timerState = useFocusedValue(useShallow(selectTimerState));
  const minuteMs = useFocusedValue(getNextWholeMinuteMs);

  const remainingPhases = useMemo(
    () => projectRemainingPhases(timerState, minuteMs),
    [timerState, minuteMs],
  );

  return { remainingPhases, minuteMs };
}
