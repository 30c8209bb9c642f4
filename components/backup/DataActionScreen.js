import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { EmptyState, ProgressBar, Screen, ScreenHeader, Text, useAndroidBackButton } from '../ui';

function ignoreBackButton() {}

function Progress({ label, fraction }) {
  useAndroidBackButton(ignoreBackButton);

  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="label" tone="secondary" align="center" tabular>
        {Math.round(fraction * 100)}%
      </Text>
    </View>
  );
}

/**
 * The frame of every backup, export and restore state. status is { icon, tone, title, message }.
 * With a progress fraction it shows a bar and cannot be left.
 */
export function DataActionScreen({
  title,
  status,
  progress = null,
  canLeave = progress === null,
  footer,
  children,
}) {
  const goBack = useGoBack();

  // Every state shares one route, so a screen reader is not told of the change otherwise.
  useAnnouncement(status.title);

  return (
    <Screen
      header={canLeave && <ScreenHeader title={title} onBack={goBack} />}
      footer={footer && <View style={styles.footer}>{footer}</View>}
    >
      <Stack.Screen options={{ gestureEnabled: canLeave }} />
      <View style={styles.content}>
        <EmptyState {...status} style={styles.status} />
        {progress !== null && <Progress label={status.title} fraction={progress} />}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  status: { paddingTop: 0 },
  progress: { gap: spacing.md, paddingHorizontal: spacing.xxxl },
  footer: { gap: spacing.xs },
});
