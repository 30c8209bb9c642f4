import { StyleSheet } from 'react-native';
import { spacing } from '../../design';
import { Card, CardHeading } from '../ui';

export function ChartCard({ title, detail, children }) {
  return (
    <Card style={styles.card}>
      <CardHeading title={title} detail={detail} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
