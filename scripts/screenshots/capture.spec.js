const path = require('node:path');
const { openScreenState, SCREEN_STATES } = require('../../e2e/states');
const { test } = require('../../e2e/support/preview');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const THEME_TRANSITION_MS = 400;

for (const screenState of SCREEN_STATES) {
  test(screenState.name, async ({ page }, { project }) => {
    await openScreenState(page, screenState, project.metadata.query);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_TRANSITION_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${project.name}-${colorScheme}`,
          `${screenState.name}.png`,
        ),
      });
    }
  });
}
