import { DarkTheme, DefaultTheme, ThemeProvider as RouterThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { useAppStore, useSummaryLoading } from '../../context/StoreContext';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { OverlayHost } from '../ui';

function createRouterTheme(colorScheme, colors) {
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.focus,
    },
  };
}

function ThemedRoot({ children }) {
  const { deviceSettings } = useServices();
  const { colorScheme, colors } = useTheme();
  const routerTheme = useMemo(() => createRouterTheme(colorScheme, colors), [colorScheme, colors]);

  useEffect(() => {
    deviceSettings.setRootBackground(colors.background);
  }, [deviceSettings, colors.background]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <RouterThemeProvider value={routerTheme}>
        <OverlayHost>{children}</OverlayHost>
      </RouterThemeProvider>
    </GestureHandlerRootView>
  );
}

/** Applies the appearance setting, hides the splash screen and starts loading the summaries. */
export function AppShell({ children }) {
  const { appLifecycle, deviceSettings } = useServices();
  const appearance = useAppStore((state) => state.settings.appearance);
  useSummaryLoading();

  useEffect(() => {
    deviceSettings.setAppearance(appearance);
  }, [deviceSettings, appearance]);

  useEffect(() => {
    appLifecycle.hideSplashScreen();
  }, [appLifecycle]);

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedRoot>{children}</ThemedRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
