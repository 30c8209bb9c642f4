import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, Text } from '../ui';

/** Renders nothing without a message. */
export function FieldError({ message, style }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }

  return (
    <View style={[styles.row, style]}>
      <Icon name="circle-alert" size={16} tone="danger" />
      <Text role="alert" variant="label" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
