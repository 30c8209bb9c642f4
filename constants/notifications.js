export const Permission = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

/** BREAK and FOCUS name the phase that starts. The kind selects the sound and Android channel. */
export const AlertKind = { BREAK: 'break', FOCUS: 'focus', REMINDER: 'reminder' };

export const Repeat = { DAILY: 'daily', WEEKLY: 'weekly' };

export const NotificationAction = { OPEN: 'open', DONE: 'done' };

export const Haptic = { PHASE_CHANGE: 'phaseChange', SUCCESS: 'success', SELECTION: 'selection' };

/** data.topic of a notification: what it is about, and therefore which screen it opens. */
export const NotificationTopic = { DAY: 'day', HABIT: 'habit', TEST: 'test' };
