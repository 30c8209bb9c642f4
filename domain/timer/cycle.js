import { SESSIONS_PER_CYCLE } from '../../constants/timer';

/** Names the current focus, or the next one during a break: "Session 3 of 4". */
export function formatCyclePosition({ focusCount }) {
  return `Session ${focusCount + 1} of ${SESSIONS_PER_CYCLE}`;
}
