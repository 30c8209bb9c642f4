import { NotificationAction, NotificationTopic } from '../constants/notifications';
import { HabitResult, PhaseKind } from '../constants/timer';
import { createBreakReference } from '../domain/habits/breakHabit';
import { getHabitOrDeleted } from '../domain/habits/habitList';
import { summarizeDay } from '../domain/stats/dailySummaries';
import { getAlertKind } from '../domain/timer/alerts';
import { formatCyclePosition } from '../domain/timer/cycle';
import { getCurrentPhase, isWaitingForFocus } from '../domain/timer/openRun';
import { projectPhaseEnds } from '../domain/timer/projection';
import { formatCount, formatDuration, formatTime } from '../utils/format';

const REFILL_REQUEST = 'Open Interlude to keep your alerts coming';

function formatHabit(habits, habitId) {
  const { icon, name } = getHabitOrDeleted(habits, habitId);
  return `${icon} ${name}`;
}

function getPhaseTitle({ habits, timer }, { kind, habitId }) {
  if (kind === PhaseKind.FOCUS) {
    return `Focus: ${formatCyclePosition(timer).toLowerCase()}`;
  }
  if (kind === PhaseKind.LONG_BREAK) {
    return 'Long break';
  }
  return habitId === null ? 'Short break' : `Break: ${formatHabit(habits, habitId)}`;
}

/** Returns the text that announces nextState, the state after a phase end on date. */
function describeNextState(nextState, date) {
  if (nextState.timer === null) {
    const { sessionCount, focusMs } = summarizeDay(nextState.days[date]);
    const body = `${formatCount(sessionCount, 'session')}, ${formatDuration(focusMs)} of focus`;
    return { title: 'Day done', body };
  }
  if (isWaitingForFocus(nextState)) {
    return { title: 'Break over', body: 'Start your next focus when you are ready' };
  }
  const phase = getCurrentPhase(nextState);
  const endTime = formatTime(phase.endsAt, nextState.devicePreferences.uses24HourClock);
  return { title: getPhaseTitle(nextState, phase), body: `Until ${endTime}` };
}

function createPhaseNotification({ phase, nextState }, date) {
  const { title, body } = describeNextState(nextState, date);
  const notification = {
    id: `phase:${phase.id}`,
    fireAt: Date.parse(phase.endsAt),
    title,
    body,
    kind: getAlertKind(nextState),
    data: { topic: NotificationTopic.DAY },
  };
  if (phase.habitId === null || phase.habitResult !== HabitResult.NONE) {
    return notification;
  }
  return {
    ...notification,
    body: `${body}\n${formatHabit(nextState.habits, phase.habitId)}: done?`,
    action: NotificationAction.DONE,
    data: { ...notification.data, ...createBreakReference(date, phase) },
  };
}

/** Returns one notification per remaining phase end, soonest first, at most maxCount. */
export function planPhaseNotifications(state, maxCount) {
  const phaseEnds = projectPhaseEnds(state);
  const notifications = phaseEnds
    .slice(0, maxCount)
    .map((phaseEnd) => createPhaseNotification(phaseEnd, state.timer.date));
  if (phaseEnds.length <= maxCount) {
    return notifications;
  }
  const last = notifications.at(-1);
  return [...notifications.slice(0, -1), { ...last, body: `${last.body}\n${REFILL_REQUEST}` }];
}
