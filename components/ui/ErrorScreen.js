import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function ErrorScreen({ onRetry }) {
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="triangle-alert"
        tone="warning"
        title="Something went wrong"
        message="Your saved habits and history are still on this phone."
      >
        <Button label="Retry" icon="rotate-ccw" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
