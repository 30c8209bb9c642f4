import moment from 'moment';
import { HOUR_MS } from '../../constants/time';
import { getActiveMs, getPlannedMs, hasEnded } from './phases';

/** As a fraction of the axis. A tick further from the middle could touch an end label. */
const MAX_MIDDLE_TICK_DEVIATION = 0.1;

/** Paused time is left out as a gap before the segment, because a phase stores only its total. */
function getSegmentStartMs(phase) {
  return Date.parse(phase.endsAt) - (hasEnded(phase) ? getActiveMs(phase) : getPlannedMs(phase));
}

/** Returns the whole local hours that cover phases, which must not be empty. */
export function getRecordedWindow(phases) {
  return {
    startMs: moment(phases[0].startedAt).startOf('hour').valueOf(),
    endMs: moment(phases.at(-1).endsAt).subtract(1, 'ms').endOf('hour').valueOf() + 1,
  };
}

/** Returns the whole local hour nearest to the middle of the axis, or null if none is near. */
function getMiddleTick(startMs, endMs) {
  const timeMs = moment((startMs + endMs + HOUR_MS) / 2)
    .startOf('hour')
    .valueOf();
  const offset = (timeMs - startMs) / (endMs - startMs);
  return Math.abs(offset - 0.5) <= MAX_MIDDLE_TICK_DEVIATION ? { timeMs, offset } : null;
}

/**
 * Lays phases out on an axis that covers dayWindow and every phase.
 * A segment's offset and length are fractions of the axis; progress is its part before progressMs.
 */
export function layOutTimeline(phases, dayWindow, progressMs) {
  const spans = phases
    .map((phase) => ({ phase, startMs: getSegmentStartMs(phase), endMs: Date.parse(phase.endsAt) }))
    .filter((span) => span.endMs > span.startMs);
  const startMs = Math.min(dayWindow.startMs, ...spans.map((span) => span.startMs));
  const endMs = Math.max(dayWindow.endMs, ...spans.map((span) => span.endMs));

  const segments = spans.map((span) => {
    const durationMs = span.endMs - span.startMs;
    const elapsedMs = hasEnded(span.phase) ? durationMs : progressMs - span.startMs;
    return {
      id: span.phase.id,
      kind: span.phase.kind,
      offset: (span.startMs - startMs) / (endMs - startMs),
      length: durationMs / (endMs - startMs),
      progress: Math.min(Math.max(elapsedMs / durationMs, 0), 1),
    };
  });
  return { startMs, endMs, middleTick: getMiddleTick(startMs, endMs), segments };
}
