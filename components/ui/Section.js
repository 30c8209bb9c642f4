import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { Text } from './Text';

/** An uppercase title with optional detail text at the end of the line. */
function SectionHeading({ title, detail, style }) {
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.text}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="muted" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A SectionHeading above its content. */
export function Section({ title, detail, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeading title={title} detail={detail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
