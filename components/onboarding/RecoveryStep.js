import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppStore } from '../../context/StoreContext';
import { spacing } from '../../design';
import { FieldError } from '../shared/FieldError';
import { Button, EmptyState, ListGroup, ListRow, Screen } from '../ui';
import { describeProblems } from './describeProblems';

/** Says what launch could not read and what continuing without it means. */
export function RecoveryStep({ onRestore, onContinue }) {
  const problems = useAppStore((state) => state.launchProblems);
  const { loadStoredData } = useActions();
  const [isRetrying, setIsRetrying] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);

  async function retryLoad() {
    setIsRetrying(true);
    await loadStoredData();
    setIsRetrying(false);
    setHasRetried(true);
  }

  return (
    <Screen>
      <View style={styles.explanation}>
        <EmptyState
          icon="triangle-alert"
          tone="warning"
          title="Some data could not be read"
          message="Everything else is safe. If you continue without it, this is what changes."
        />
        <ListGroup>
          {describeProblems(problems).map(({ icon, title, consequence }) => (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              titleVariant="bodyStrong"
              subtitle={consequence}
              style={styles.problem}
            />
          ))}
        </ListGroup>
      </View>
      <View style={styles.actions}>
        {hasRetried && !isRetrying && <FieldError message="It still could not be read." />}
        <Button label="Try again" icon="rotate-ccw" busy={isRetrying} onPress={retryLoad} />
        <Button label="Restore a backup" variant="secondary" onPress={onRestore} />
        <Button label="Continue without it" variant="plain" onPress={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: spacing.sm },
  explanation: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  actions: { gap: spacing.sm },
});
