import { useEffect, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

/** Longer than the list's drop animation of 200 ms. */
const REORDER_TIMEOUT_MS = 400;

/**
 * Calls onMove({ from, to }) once per drop. ReorderableList 0.18 omits onReorder, and leaves its cells
 * translated, when a row is released exactly on its new position. A timeout covers that case, and
 * increments cellVersion, which must be part of each cell's key.
 */
export function useDropHandlers(onMove) {
  const [cellVersion, setCellVersion] = useState(0);
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function onReorder(move) {
    if (timeoutRef.current !== null) {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = null;
      onMove(move);
    }
  }

  function startReorderTimeout(move) {
    timeoutRef.current = setTimeout(() => {
      onReorder(move);
      setCellVersion((version) => version + 1);
    }, REORDER_TIMEOUT_MS);
  }

  function onDragEnd(move) {
    'worklet';
    if (move.from !== move.to) {
      scheduleOnRN(startReorderTimeout, move);
    }
  }

  return { cellVersion, onDragEnd, onReorder };
}
