export function createFakeAppLifecycle() {
  const listeners = new Set();
  let isActive = true;
  let isSplashScreenHidden = false;

  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    hideSplashScreen() {
      isSplashScreenHidden = true;
    },

    setActive(nextIsActive) {
      isActive = nextIsActive;
      listeners.forEach((listener) => listener(isActive));
    },
    isSplashScreenHidden: () => isSplashScreenHidden,
  };
}
