import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { palettes } from '../design';

const ThemeContext = createContext(null);

/** appearance is "light", "dark" or "system". Nest a provider to fix the colors of a subtree. */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const theme = useMemo(
    () => ({ colorScheme, colors: palettes[colorScheme], fontScale, isMotionReduced }),
    [colorScheme, fontScale, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns { colorScheme, colors, fontScale, isMotionReduced }. */
export function useTheme() {
  return useContext(ThemeContext);
}
