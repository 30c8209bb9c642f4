import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { EmojiTile, Text } from '../ui';

/** An emoji tile beside a caption and a title. */
export function TitledTile({ emoji, color, caption, title }) {
  return (
    <View accessible style={styles.row}>
      <EmojiTile emoji={emoji} color={color} />
      <View style={styles.text}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
