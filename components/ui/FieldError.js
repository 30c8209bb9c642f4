import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a message. */
export function FieldError({ message, style }) {
  if (!message) {
    return null;
  }

  return (
    <View style={[styles.row, style]}>
      <Icon name="circle-alert" size={16} tone="danger" />
      <Text role="alert" aria-live="polite" variant="label" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
