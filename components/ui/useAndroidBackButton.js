import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onPress, if given, in place of the default back action while the component is mounted. */
export function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
