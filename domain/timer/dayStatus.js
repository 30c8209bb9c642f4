import { DayStatus } from '../../constants/timer';
import { addDays, toDateKey } from '../../utils/dateKeys';
import { canStartDay } from './commands';
import { getDayWindow } from './dayWindow';

function isBeforeWindow({ settings }, nowMs) {
  return nowMs < getDayWindow(settings, toDateKey(nowMs)).startMs;
}

/** Returns the date that Today shows: a run that crosses midnight keeps its start date on screen. */
export function getDisplayedDate(state, nowMs) {
  if (state.timer !== null) {
    return state.timer.date;
  }
  const todayKey = toDateKey(nowMs);
  const yesterdayKey = addDays(todayKey, -1);
  const lastRun = state.days[yesterdayKey]?.runs.at(-1);
  const endedAfterMidnight = lastRun && toDateKey(Date.parse(lastRun.endedAt)) === todayKey;
  return endedAfterMidnight && isBeforeWindow(state, nowMs) ? yesterdayKey : todayKey;
}

export function getDayStatus(state, nowMs) {
  if (state.timer !== null) {
    return DayStatus.ACTIVE;
  }
  const canStart = canStartDay(state, nowMs);
  if (state.days[getDisplayedDate(state, nowMs)]?.runs.length > 0) {
    return canStart ? DayStatus.DONE_EARLY : DayStatus.DONE;
  }
  if (canStart) {
    return DayStatus.IDLE;
  }
  return isBeforeWindow(state, nowMs) ? DayStatus.BEFORE_WINDOW : DayStatus.AFTER_WINDOW;
}
