import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '../components/ui';
import { ThemeProvider } from '../context/ThemeContext';
import { flushUpdates } from './interactions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <ThemeProvider>
          <OverlayHost>{children}</OverlayHost>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders an element that needs the theme but neither the store nor the router. */
export async function renderComponent(element) {
  jest.useFakeTimers();
  render(element, { wrapper: Providers });
  await flushUpdates();
}
