import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { runBestEffort } from './runBestEffort';

// iOS reports "inactive" under Control Center or a system prompt, but still routes notifications
// to the foreground handler, which silences phase alerts. The app must keep chiming in that state.
function isForegroundState(appState) {
  return appState !== 'background';
}

/** Keeps the splash screen visible until hideSplashScreen is called. */
export function createAppLifecycle() {
  runBestEffort('preventAutoHideAsync', SplashScreen.preventAutoHideAsync);

  return {
    isActive: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      let wasActive = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (appState) => {
        const isActive = isForegroundState(appState);
        if (isActive === wasActive) return;
        wasActive = isActive;
        listener(isActive);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
