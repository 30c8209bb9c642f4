import { PhaseOutcome } from '../../../constants/timer';
import { hasEnded } from '../../../domain/timer/phases';
import { listSessions } from '../../../domain/timer/sessions';

const UNFINISHED_TITLES = {
  [PhaseOutcome.SKIPPED]: 'Skipped focus',
  [PhaseOutcome.CUT]: 'Ended early',
};

/** Returns the sessions whose focus has ended, with a title. Only completed ones are numbered. */
export function listFinishedSessions(day) {
  let completedCount = 0;

  function getTitle(focus) {
    if (focus === null) {
      return 'Break';
    }
    if (focus.outcome !== PhaseOutcome.COMPLETED) {
      return UNFINISHED_TITLES[focus.outcome];
    }
    completedCount += 1;
    return `Session ${completedCount}`;
  }

  return listSessions(day.phases)
    .filter(({ focus }) => focus === null || hasEnded(focus))
    .map((session) => ({ ...session, title: getTitle(session.focus) }));
}
