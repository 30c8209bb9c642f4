const { AxeBuilder } = require('@axe-core/playwright');
const { openScreenState, SCREEN_STATES } = require('./states');
const { expect, test } = require('./support/preview');

async function listSevereViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

for (const screenState of SCREEN_STATES) {
  test(`${screenState.name} has no serious or critical axe violation in either theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScreenState(page, screenState);

    const violations = [
      ...(await listSevereViolations(page, 'light')),
      ...(await listSevereViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  });
}
