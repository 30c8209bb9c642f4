import { buildRun } from './builders';
import { renderApp } from './renderApp';

export function renderSettings(options) {
  return renderApp({ route: '/settings', ...options });
}

/** Opens Settings at 10:00, in a focus that has just started. */
export function renderSettingsDuringFocus() {
  const { days, timer } = buildRun({ startTime: '10:00' });
  return renderSettings({ days: Object.values(days), timer });
}

export function getFireTimes(notifier) {
  return notifier.getScheduledNotifications().map(({ fireAt }) => fireAt);
}
