import { PHASE_LABELS, PHASE_TONES, PhaseKind } from '../../constants/timer';
import { useAppStore } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { getHabitOrDeleted } from '../../domain/habits/habitList';
import { getDayWindow } from '../../domain/timer/dayWindow';
import { isCountingDown, isWaitingForFocus } from '../../domain/timer/openRun';
import { hasEnded, isFocus } from '../../domain/timer/phases';
import { useDayPlan } from '../../hooks/useDayPlan';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatCount } from '../../utils/format';
import { TimelineCard } from '../shared/TimelineCard';
import { TitledTile } from './TitledTile';

const PHASE_EMOJI = {
  [PhaseKind.FOCUS]: '🎯',
  [PhaseKind.SHORT_BREAK]: '🌱',
  [PhaseKind.LONG_BREAK]: '☕',
};

function describePhase(phase, habits, colors) {
  if (phase === undefined) {
    return { emoji: '🏁', color: colors.success, name: 'day done', title: 'Time to wrap up' };
  }
  const name = PHASE_LABELS[phase.kind].toLowerCase();
  if (phase.habitId !== null) {
    const habit = getHabitOrDeleted(habits, phase.habitId);
    return { emoji: habit.icon, color: habit.colour, name, title: habit.name };
  }
  const length = formatCount(phase.plannedMinutes, 'minute');
  return {
    emoji: PHASE_EMOJI[phase.kind],
    color: colors[PHASE_TONES[phase.kind]],
    name,
    title: `${length} ${isFocus(phase) ? 'on one thing' : 'to rest'}`,
  };
}

export function UpNextCard({ day }) {
  const { colors } = useTheme();
  const formatTime = useTimeFormat();
  const settings = useAppStore((state) => state.settings);
  const habits = useAppStore((state) => state.habits);
  const isRunning = useAppStore(isCountingDown);
  const isWaiting = useAppStore(isWaitingForFocus);
  const { remainingPhases, minuteMs } = useDayPlan();

  const nextPhase = remainingPhases[isWaiting ? 0 : 1];
  const { name, ...tile } = describePhase(nextPhase, habits, colors);
  const needsStart = nextPhase !== undefined && isFocus(nextPhase) && !settings.autoStartFocus;
  const time = isRunning && !needsStart ? ` at ${formatTime(remainingPhases[0].endsAt)}` : '';

  return (
    <TimelineCard
      header={<TitledTile {...tile} caption={`Up next · ${name}${time}`} />}
      phases={[...day.phases.filter(hasEnded), ...remainingPhases]}
      dayWindow={getDayWindow(settings, day.date)}
      progressMs={minuteMs}
    />
  );
}
