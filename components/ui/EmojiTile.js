import { StyleSheet, Text, View } from 'react-native';
import { createTint, tintOpacity } from '../../design';

/** A decorative emoji on a tint of color. */
export function EmojiTile({ emoji, color, size = 44 }) {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: createTint(color, tintOpacity.strong),
        },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.emoji, { fontSize: size / 2 }]}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  // Android applies the alpha of the default text color to emoji.
  emoji: { color: 'black' },
});
