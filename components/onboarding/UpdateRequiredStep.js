import { StyleSheet } from 'react-native';
import { EmptyState, Screen } from '../ui';

export function UpdateRequiredStep() {
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="download"
        tone="longBreak"
        title="Update Interlude"
        message="Your data was saved by a newer version of the app. It is safe and unchanged. Install the latest version to carry on."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
