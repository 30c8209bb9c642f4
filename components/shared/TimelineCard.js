import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { Card, Text } from '../ui';
import { DayTimeline } from './DayTimeline';

/** A DayTimeline below either title and detail, or a custom header. */
export function TimelineCard({ title, detail, header, ...timelineProps }) {
  return (
    <Card style={styles.card}>
      {header ?? (
        <View style={styles.header}>
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="label" tone="secondary" style={styles.text}>
              {detail}
            </Text>
          )}
        </View>
      )}
      <DayTimeline {...timelineProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
