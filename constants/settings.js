import { ALL_WEEKDAYS } from './time';

export const Appearance = { SYSTEM: 'system', LIGHT: 'light', DARK: 'dark' };

export const DEFAULT_SETTINGS = {
  onboarded: false,
  startTime: '09:00',
  endTime: '17:00',
  workingDays: ALL_WEEKDAYS,
  focusMinutes: 25,
  shortBreakMinutes: 5,
  longBreakMinutes: 30,
  autoStartFocus: true,
  keepScreenOn: false,
  soundOn: true,
  vibrateOn: true,
  breakAlerts: true,
  habitAlerts: true,
  dayStartReminder: false,
  skipRemindersOnceDone: false,
  appearance: Appearance.SYSTEM,
  lastBackupAt: null,
};

export const MIN_WINDOW_MINUTES = 30;

export const SESSION_LENGTH_LIMITS = {
  focusMinutes: { min: 10, max: 90 },
  shortBreakMinutes: { min: 3, max: 15 },
  longBreakMinutes: { min: 10, max: 60 },
};
