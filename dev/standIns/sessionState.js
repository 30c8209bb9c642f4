/**
 * The simulated phone's own state, which survives a reload as a phone's survives a process kill.
 * A fixture starts afresh on every load, so it neither reads nor writes that state.
 */
export function createSessionState({ isPersistent }) {
  return {
    getValue: (key) => (isPersistent ? sessionStorage.getItem(key) : null),
    setValue(key, value) {
      if (isPersistent) {
        sessionStorage.setItem(key, value);
      }
    },
  };
}
