import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * One touch target over a drawing whose parts are too small or too many to be buttons.
 * onTap receives { x, y } as fractions of the size. label is the drawing's text alternative.
 */
export function TapSurface({ label, onTap, style, children }) {
  const [layout, setLayout] = useState(null);

  function reportTap({ nativeEvent }) {
    const x = nativeEvent.locationX / layout.width;
    const y = nativeEvent.locationY / layout.height;
    if (x >= 0 && x < 1 && y >= 0 && y < 1) {
      onTap({ x, y });
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(onTap)}
      onResponderRelease={reportTap}
      style={style}
    >
      {/* locationX and locationY are relative to the touched view, so no child may be touchable. */}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
});
