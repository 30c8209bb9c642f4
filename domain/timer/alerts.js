import { AlertKind } from '../../constants/notifications';
import { getCurrentPhase } from './openRun';
import { isFocus } from './phases';

/** Returns the kind of alert for entering state. The end of the day sounds like a break. */
export function getAlertKind(state) {
  if (state.timer === null) {
    return AlertKind.BREAK;
  }
  const phase = getCurrentPhase(state);
  return phase === null || isFocus(phase) ? AlertKind.FOCUS : AlertKind.BREAK;
}
