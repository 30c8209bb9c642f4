const { AxeBuilder } = require('@axe-core/playwright');
const { openScreenState, SCREEN_STATES } = require('./states');
const { expect, test } = require('./support/preview');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

async function listSevereViolations(page, colorScheme, viewport) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

for (const screenState of SCREEN_STATES) {
  test(`${screenState.name} has no serious or critical axe violation`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScreenState(page, screenState);

    const violations = [
      ...(await listSevereViolations(page, 'light', PHONE_VIEWPORT)),
      ...(await listSevereViolations(page, 'dark', SMALL_VIEWPORT)),
    ];

    expect(violations).toEqual([]);
  });
}
