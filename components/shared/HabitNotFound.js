import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Screen } from '../ui';

export function HabitNotFound() {
  const router = useRouter();

  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="sprout"
        tone="secondary"
        title="Habit not found"
        message="It may have been deleted. Its past completions are still in your stats."
      >
        <Button label="Go to your habits" onPress={() => router.dismissTo('/habits')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
