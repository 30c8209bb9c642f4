const { test: baseTest, expect } = require('@playwright/test');

const DEFAULT_TIME = '2027-01-11T10:00';

/** Fails on an uncaught page error or a request to another origin, which it also blocks. */
const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

/** query takes fixture, time, permission, clock, textScale and insets. Waits for the first screen. */
async function openPreview(page, { route = '/', ...query } = {}) {
  await page.goto(`${route}?${new URLSearchParams({ time: DEFAULT_TIME, ...query })}`);
  await page.waitForFunction(() => globalThis.previewServices?.appLifecycle.isSplashScreenHidden());
}

/** Opens the first address again. A reload would lose the query, which navigation has removed. */
async function relaunchPreview(page) {
  await page.goto(await page.evaluate(() => performance.getEntriesByType('navigation')[0].name));
}

/** The app shows the new time at its next tick, within a second. */
function advanceTime(page, durationMs) {
  return page.evaluate((value) => globalThis.previewServices.clock.advanceTime(value), durationMs);
}

function getScheduledNotifications(page) {
  return page.evaluate(() => globalThis.previewServices.notifier.getScheduledNotifications());
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

function openTab(page, title) {
  return page.getByRole('tab', { name: title }).click();
}

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

module.exports = {
  advanceTime,
  expect,
  getButton,
  getScheduledNotifications,
  openPreview,
  openTab,
  relaunchPreview,
  scrollTo,
  test,
};
