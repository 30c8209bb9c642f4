import { createFakeAppLifecycle } from '../../test/fakes/appLifecycle';

/** The app is in the foreground while its browser tab is visible. */
export function createPreviewAppLifecycle() {
  const appLifecycle = createFakeAppLifecycle();
  const applyVisibility = () => appLifecycle.setActive(!document.hidden);

  applyVisibility();
  document.addEventListener('visibilitychange', applyVisibility);

  return appLifecycle;
}

/** The app reads the permission again only when it returns to the foreground. */
export function changePermission({ appLifecycle, notifier }, permission) {
  appLifecycle.setActive(false);
  notifier.setPermission(permission);
  appLifecycle.setActive(true);
}
