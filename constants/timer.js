export const PhaseKind = { FOCUS: 'Focus', SHORT_BREAK: 'ShortBreak', LONG_BREAK: 'LongBreak' };
export const PhaseOutcome = { COMPLETED: 'Completed', SKIPPED: 'Skipped', CUT: 'Cut' };
export const HabitResult = { DONE: 'Done', SKIPPED: 'Skipped', NONE: 'None' };
export const RunState = { RUNNING: 'Running', PAUSED: 'Paused', DONE: 'Done' };

/** The two prompts of a short break: choose its habit, then answer "Done?". */
export const BreakPrompt = { CHOOSE: 'Choose', ANSWER: 'Answer' };

export const SESSIONS_PER_CYCLE = 4;

/** DONE_EARLY is a finished day in which another focus still fits. */
export const DayStatus = {
  BEFORE_WINDOW: 'BeforeWindow',
  IDLE: 'Idle',
  ACTIVE: 'Active',
  DONE_EARLY: 'DoneEarly',
  DONE: 'Done',
  AFTER_WINDOW: 'AfterWindow',
};

export const UndoKind = { SKIP: 'Skip', ARCHIVE: 'Archive' };

export const PHASE_LABELS = {
  [PhaseKind.FOCUS]: 'Focus',
  [PhaseKind.SHORT_BREAK]: 'Short break',
  [PhaseKind.LONG_BREAK]: 'Long break',
};

/** The palette key of each phase kind. */
export const PHASE_TONES = {
  [PhaseKind.FOCUS]: 'focus',
  [PhaseKind.SHORT_BREAK]: 'shortBreak',
  [PhaseKind.LONG_BREAK]: 'longBreak',
};
