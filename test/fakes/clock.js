/** Date.now() plus an offset, so it keeps running in the preview and follows Jest's fake timers. */
export function createFakeClock() {
  let offsetMs = 0;

  return {
    getNowMs: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}
