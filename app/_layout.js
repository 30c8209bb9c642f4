import { Stack } from 'expo-router';
import { AppShell } from '../components/shell/AppShell';
import { useAppFonts } from '../components/shell/useAppFonts';
import { ErrorScreen } from '../components/ui';
import { useLaunchState } from '../hooks/useLaunchState';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }) {
  return (
    <AppShell>
      <ErrorScreen onRetry={retry} />
    </AppShell>
  );
}

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const { isLoading, isSetUp } = useLaunchState();

  // The splash screen stays until AppShell mounts.
  if (!areFontsReady || isLoading) {
    return null;
  }

  // A modal route uses presentation "fullScreenModal": keyboard avoidance and safe areas are
  // measured from the window, which an iOS page sheet does not fill.
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="day/[date]" />
          <Stack.Screen name="share" options={{ presentation: 'fullScreenModal' }} />
          <Stack.Screen name="settings/working-days" />
          <Stack.Screen name="settings/session-lengths" />
          <Stack.Screen name="settings/backup" />
          <Stack.Screen name="settings/export" />
          <Stack.Screen name="habit/new" />
          <Stack.Screen name="habit/[id]/edit" />
          <Stack.Screen name="habit/[id]/index" />
          <Stack.Screen name="archived" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetUp}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="restore" />
      </Stack>
    </AppShell>
  );
}
