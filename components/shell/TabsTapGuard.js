import { useIsFocused } from 'expo-router';
import { DoubleTapGuard } from '../ui';

/** Keeps a double tap on the last button of a closing screen from reaching the tabs below it. */
export function TabsTapGuard() {
  return useIsFocused() && <DoubleTapGuard />;
}
