import { LaunchStatus } from '../constants/launch';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { toDateKey } from '../utils/dateKeys';

/** The state that a restore or "Delete all data" resets. */
export const EMPTY_DATA_STATE = {
  settings: DEFAULT_SETTINGS,
  habits: [],
  timer: null,
  /** The loaded days by date key. */
  days: {},
  /** Covers only the loaded days until areSummariesLoaded. */
  summaries: {},
  areSummariesLoaded: false,
  launchProblems: [],
  /** The storage problems of each loaded date, by date key. */
  dayProblems: {},
  summaryProblems: [],
  /** The latest undoable action: { kind, expiresAtMs, ... }. */
  undo: null,
  testAlertAtMs: null,
};

export function getUtcOffsetMinutes(timeMs) {
  return -new Date(timeMs).getTimezoneOffset();
}

export function readDevicePreferences({ clock, deviceSettings }) {
  return {
    ...deviceSettings.getPreferences(),
    // A change of time zone replaces this object, so that displayed and planned times follow.
    utcOffsetMinutes: getUtcOffsetMinutes(clock.getNowMs()),
  };
}

export function createInitialState(services) {
  return {
    ...EMPTY_DATA_STATE,
    launchStatus: LaunchStatus.LOADING,
    /** Increments whenever the stored data is loaded anew, which invalidates reads in flight. */
    dataVersion: 0,
    hasSaveFailed: false,
    todayKey: toDateKey(services.clock.getNowMs()),
    devicePreferences: readDevicePreferences(services),
    /** null until it has been read. */
    permission: null,
    /** The topic of a tapped notification whose screen has not been opened yet. */
    openedTopic: null,
  };
}
