import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that closes the screen, or opens fallbackRoute if it is the only one. */
export function useGoBack(fallbackRoute = '/') {
  const router = useRouter();
  const navigation = useNavigation();

  return function goBack() {
    // The second press of a double tap arrives during the transition and would close another screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace(fallbackRoute);
    }
  };
}
