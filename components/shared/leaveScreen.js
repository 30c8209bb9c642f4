import { router } from 'expo-router';

/** Goes back, or to the first screen if a link opened this one with nothing below it. */
export function leaveScreen() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
