import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Slightly longer than the double-tap timeout of both platforms. */
const GUARD_DURATION_MS = 350;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot reach a
 * control that the first one brought up. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    isActive && (
      <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
