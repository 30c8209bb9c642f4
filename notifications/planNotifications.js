import { AlertKind, NotificationTopic } from '../constants/notifications';
import { advanceTimer } from '../domain/timer/advanceTimer';
import { planPhaseNotifications } from './phaseNotifications';
import { planDayStartReminders, planHabitReminders } from './reminderNotifications';

// iOS keeps 64 pending notifications and drops the rest without an error.
const MAX_PENDING_COUNT = 60;

function planTestAlert({ testAlertAtMs }, nowMs) {
  const testAlert = {
    id: 'test-alert',
    fireAt: testAlertAtMs,
    title: 'Test alert',
    body: 'Alerts from Interlude reach this phone',
    kind: AlertKind.REMINDER,
    data: { topic: NotificationTopic.TEST },
  };
  return testAlertAtMs !== null && testAlertAtMs > nowMs ? [testAlert] : [];
}

function toScheduleRequest({ id, fireAt, title, body, ...options }, settings) {
  return {
    id,
    fireAt,
    title,
    body,
    options: {
      repeat: null,
      action: null,
      sound: settings.soundOn,
      vibration: settings.vibrateOn,
      ...options,
    },
  };
}

/** Returns every notification that should be pending, as { id, fireAt, title, body, options }. */
export function planNotifications(state, nowMs) {
  const { settings } = state;
  const remindersPerHabit = settings.habitAlerts ? planHabitReminders(state, nowMs) : [];
  const reservedNotifications = [
    ...remindersPerHabit.map(([firstReminder]) => firstReminder),
    ...(settings.dayStartReminder ? planDayStartReminders(settings, nowMs) : []),
    ...planTestAlert(state, nowMs),
  ];
  const freeSlotCount = MAX_PENDING_COUNT - reservedNotifications.length;
  const phaseNotifications = settings.breakAlerts
    ? planPhaseNotifications(advanceTimer(state, nowMs), freeSlotCount)
    : [];
  const laterReminders = remindersPerHabit
    .flatMap((reminders) => reminders.slice(1))
    .sort((first, second) => first.fireAt - second.fireAt);

  return [...reservedNotifications, ...phaseNotifications, ...laterReminders]
    .slice(0, MAX_PENDING_COUNT)
    .map((notification) => toScheduleRequest(notification, settings));
}
