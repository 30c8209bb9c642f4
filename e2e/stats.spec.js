const { AxeBuilder } = require('@axe-core/playwright');
const { expect, openPreview, test } = require('./support/preview');

/** Clicks a drawing at x and y, which are fractions of its size. */
async function clickDrawing(page, name, { x, y }) {
  const drawing = page.getByRole('img', { name });
  const { width, height } = await drawing.boundingBox();
  await drawing.click({ position: { x: width * x, y: height * y } });
}

async function shareCard(page) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const uriHandle = await page.waitForFunction(
    () => globalThis.previewServices.sharing.getSharedUris()[0],
  );
  return Buffer.from((await uriHandle.jsonValue()).split(',')[1], 'base64');
}

/** Returns the text of each element in container that extends beyond its left, right or bottom edge. */
function listOverflowingTexts(container) {
  return container.evaluate((element) => {
    const bounds = element.getBoundingClientRect();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const { left, right, bottom } = range.getBoundingClientRect();
      if (left < bounds.left || right > bounds.right || bottom > bounds.bottom) {
        texts.push(walker.currentNode.textContent);
      }
    }
    return texts;
  });
}

test('a click on a bar selects its date', async ({ page }) => {
  await openPreview(page, { route: '/stats', fixture: 'one-year' });

  await clickDrawing(page, /^Completions per day/, { x: 2.5 / 7, y: 0.5 });

  await expect(page.getByLabel('Selected bar')).toContainText('Thu 7 Jan · 10 done');
});

test('a click on a heatmap day, then Open day, opens that date', async ({ page }) => {
  await openPreview(page, { route: '/stats', fixture: 'one-year' });

  await clickDrawing(page, /to 11 January 2027/, { x: 24.5 / 27, y: 4.5 / 7 });
  await page.getByLabel('Selected focus day').getByText('Open day').click();

  await expect(page).toHaveURL(/\/day\/2027-01-08/);
});

test('the shared image is a 1080 x 1350 PNG', async ({ page }) => {
  await openPreview(page, { route: '/share', fixture: 'sample' });

  const png = await shareCard(page);

  // A PNG stores its width and height at the byte offsets 16 and 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test('the card fits a 40-character name and ten-year totals at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { route: '/stats', fixture: 'irregular' });
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('button', { name: 'Habit: All habits' }).click();
  await page.getByRole('radio', { name: 'W'.repeat(40) }).click();

  await page.getByRole('button', { name: 'Share' }).click();

  expect(await listOverflowingTexts(page.getByLabel('Share card'))).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  for (const [route, text] of [
    ['/stats', 'Focus in the last year'],
    ['/share', 'Top habit'],
  ]) {
    test(`${route} has no accessibility violation in the ${colorScheme} theme`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await openPreview(page, { route, fixture: 'sample' });
      await page.getByText(text).waitFor();

      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();

      expect(violations).toEqual([]);
    });
  }
}
