import { TEST_DATE } from './builders';
import { renderApp } from './renderApp';

/** Renders the app at timeOfDay ("HH:mm") and presses Start day. options go to renderApp. */
export async function startDayAt(timeOfDay, options) {
  const app = await renderApp({ time: `${TEST_DATE}T${timeOfDay}`, ...options });
  await app.press('Start day');
  return app;
}
