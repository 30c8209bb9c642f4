import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { PHASE_LABELS, PHASE_TONES, PhaseKind, SESSIONS_PER_CYCLE } from '../../constants/timer';
import { useAppStore } from '../../context/StoreContext';
import { formatCyclePosition } from '../../domain/timer/cycle';
import { getCurrentPhase } from '../../domain/timer/openRun';
import { getPlannedMs, getRemainingMs, isFocus } from '../../domain/timer/phases';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { formatCountdown } from '../../utils/format';
import { Text } from '../ui';
import { CycleIndicator } from './CycleIndicator';
import { ProgressRing } from './ProgressRing';

/** Rounded up to the displayed second. Without a current phase, it is the length of a focus. */
function getDisplayedMs(state, nowMs) {
  const phase = getCurrentPhase(state);
  if (phase === null) {
    return state.settings.focusMinutes * MINUTE_MS;
  }
  return Math.ceil(getRemainingMs(phase, state.timer.pausedAt, nowMs) / SECOND_MS) * SECOND_MS;
}

function describeRun(timer, phase) {
  const position = formatCyclePosition(timer);
  if (phase === null) {
    return { label: 'Break over', tone: 'focus', caption: `Next: ${position.toLowerCase()}` };
  }
  const pausedLabel = isFocus(phase) ? 'Focus paused' : 'Break paused';
  return {
    label: timer.paused ? pausedLabel : PHASE_LABELS[phase.kind],
    tone: timer.paused ? 'muted' : PHASE_TONES[phase.kind],
    caption: isFocus(phase) ? position : `Next: ${position.toLowerCase()}`,
  };
}

/** The only component that re-renders on a tick. idleCaption shows while no run is open. */
export function Countdown({ idleCaption }) {
  const timer = useAppStore((state) => state.timer);
  const phase = useAppStore(getCurrentPhase);
  const displayedMs = useFocusedValue(getDisplayedMs);
  const figure = (
    <Text role="timer" variant="countdown">
      {formatCountdown(displayedMs)}
    </Text>
  );

  if (timer === null) {
    return (
      <ProgressRing tone="muted" fraction={0} label="Idle" caption={idleCaption}>
        {figure}
      </ProgressRing>
    );
  }

  const isCycleComplete = phase?.kind === PhaseKind.LONG_BREAK;
  return (
    <ProgressRing
      {...describeRun(timer, phase)}
      fraction={phase === null ? 0 : displayedMs / getPlannedMs(phase)}
      footer={
        <CycleIndicator completedCount={isCycleComplete ? SESSIONS_PER_CYCLE : timer.focusCount} />
      }
    >
      {figure}
    </ProgressRing>
  );
}
