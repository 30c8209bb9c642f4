import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { Text } from './Text';

/** A card's title, with optional detail text at the end of the line. */
export function CardHeading({ title, detail }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.text}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="secondary" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
