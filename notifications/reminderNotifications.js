import { MAX_HABIT_REMINDERS } from '../constants/habits';
import {
  AlertKind,
  NotificationAction,
  NotificationTopic,
  Repeat,
} from '../constants/notifications';
import { ALL_WEEKDAYS } from '../constants/time';
import { listActiveHabits } from '../domain/habits/habitList';
import { getDailySummary } from '../domain/stats/dailySummaries';
import { addDays, toDateKey } from '../utils/dateKeys';
import { formatTime } from '../utils/format';
import { getNextOccurrenceMs, toLocalTimeMs } from '../utils/timeOfDay';

const DATED_REMINDER_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7];

/**
 * The notifier repeats at the local time of fireAt, so this passes over a date on which daylight
 * saving skips timeOfDay.
 */
function getRepeatStartMs(timeOfDay, weekdays, nowMs) {
  const fireAt = getNextOccurrenceMs(timeOfDay, weekdays, nowMs);
  return formatTime(fireAt, true) === timeOfDay
    ? fireAt
    : getNextOccurrenceMs(timeOfDay, weekdays, fireAt);
}

function createHabitReminder(habit) {
  return {
    title: `${habit.icon} ${habit.name}`,
    body: habit.note || 'Time for your habit',
    kind: AlertKind.REMINDER,
    action: NotificationAction.DONE,
    data: { topic: NotificationTopic.HABIT, habitId: habit.id },
  };
}

function createRepeatingReminder(habit, nowMs) {
  return {
    ...createHabitReminder(habit),
    id: `habit:${habit.id}`,
    fireAt: getRepeatStartMs(habit.reminderTime, ALL_WEEKDAYS, nowMs),
    repeat: Repeat.DAILY,
  };
}

function createDatedReminder(habit, date) {
  return {
    ...createHabitReminder(habit),
    id: `habit:${habit.id}:${date}`,
    fireAt: toLocalTimeMs(date, habit.reminderTime),
  };
}

/**
 * Returns, per habit with a reminder, its notifications: one that repeats daily, or dated ones
 * from tomorrow if today's is to be skipped.
 */
export function planHabitReminders({ settings, habits, summaries }, nowMs) {
  const todayKey = toDateKey(nowMs);
  const { completionCounts } = getDailySummary(summaries, todayKey);
  return listActiveHabits(habits)
    .filter((habit) => habit.reminderTime !== null)
    .slice(0, MAX_HABIT_REMINDERS)
    .map((habit) =>
      settings.skipRemindersOnceDone && habit.id in completionCounts
        ? DATED_REMINDER_DAY_OFFSETS.map((offset) =>
            createDatedReminder(habit, addDays(todayKey, offset)),
          )
        : [createRepeatingReminder(habit, nowMs)],
    );
}

/** Returns one daily reminder if every day is a working day, or else one weekly per working day. */
export function planDayStartReminders({ startTime, workingDays }, nowMs) {
  const createReminder = (id, weekdays, repeat) => ({
    id,
    fireAt: getRepeatStartMs(startTime, weekdays, nowMs),
    title: 'Your working day is starting',
    body: 'Start your first focus session when you are ready',
    kind: AlertKind.REMINDER,
    repeat,
    data: { topic: NotificationTopic.DAY },
  });
  return workingDays.length === ALL_WEEKDAYS.length
    ? [createReminder('day-start', workingDays, Repeat.DAILY)]
    : workingDays.map((weekday) =>
        createReminder(`day-start:${weekday}`, [weekday], Repeat.WEEKLY),
      );
}
