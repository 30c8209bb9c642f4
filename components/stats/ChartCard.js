import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { Card, Text } from '../ui';

export function ChartCard({ title, detail, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" style={styles.text}>
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
