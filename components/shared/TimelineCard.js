import { StyleSheet } from 'react-native';
import { spacing } from '../../design';
import { Card, CardHeading } from '../ui';
import { DayTimeline } from './DayTimeline';

/** A DayTimeline below either title and detail, or a custom header. */
export function TimelineCard({ title, detail, header, ...timelineProps }) {
  return (
    <Card style={styles.card}>
      {header ?? <CardHeading title={title} detail={detail} />}
      <DayTimeline {...timelineProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
