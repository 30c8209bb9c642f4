import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandMark, Text } from '../../components/ui';
import { spacing } from '../../design';
import { ClockCard } from './ClockCard';
import { DataSection } from './DataSection';
import { NotificationSections } from './NotificationSections';
import { usePolledValue } from './usePolledValue';

async function readPhoneStatus({ clock, notifier }) {
  return {
    nowMs: clock.getNowMs(),
    permission: await notifier.getPermission(),
    scheduled: notifier.getScheduledNotifications(),
    delivered: notifier.getDeliveredNotifications(),
  };
}

export function ControlPanel({ services, fixture, topPadding }) {
  const status = usePolledValue(readPhoneStatus, services);
  if (status === null) {
    return null;
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Preview controls"
      contentContainerStyle={[styles.content, { paddingTop: topPadding }]}
    >
      <View style={styles.header}>
        <BrandMark size={32} />
        <Text variant="heading">Phone preview</Text>
      </View>
      <Text variant="label" tone="secondary">
        To see a whole day at any hour, choose Sample, start the day in the app and turn on
        Fast-forward.
      </Text>
      <DataSection fixture={fixture} />
      <ClockCard services={services} nowMs={status.nowMs} />
      <NotificationSections services={services} {...status} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xxl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
