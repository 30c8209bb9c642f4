import { useDeferredValue } from 'react';

/** Mounts children after the first frame. For content that starts off screen. */
export function Deferred({ children }) {
  const hasPainted = useDeferredValue(true, false);

  return hasPainted ? children : null;
}
