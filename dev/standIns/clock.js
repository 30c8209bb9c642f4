import { createFakeClock } from '../../test/fakes/clock';

const OFFSET_KEY = 'clockOffsetMs';

function isPageReload() {
  return performance.getEntriesByType('navigation')[0]?.type === 'reload';
}

export function createPreviewClock({ time }, sessionState) {
  const clock = createFakeClock();
  const storedOffsetMs = sessionState.getValue(OFFSET_KEY);

  function setTime(timeMs) {
    clock.setTime(timeMs);
    sessionState.setValue(OFFSET_KEY, timeMs - Date.now());
  }

  // A reload can still have `time` in its URL, and must not set the clock back.
  if (time !== null && (storedOffsetMs === null || !isPageReload())) {
    setTime(new Date(time).getTime());
  } else {
    clock.advanceTime(Number(storedOffsetMs));
  }

  return {
    getNowMs: clock.getNowMs,
    setTime,
    advanceTime: (durationMs) => setTime(clock.getNowMs() + durationMs),
  };
}
