const { deleteAndRestoreData } = require('./support/backup');
const { expect, openPreview, openTab, test } = require('./support/preview');
const { pressButton } = require('./support/today');

/** Returns the text of the all-time metric tiles. */
async function readStats(page) {
  await openTab(page, 'Stats');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  const tiles = page.getByRole('group', {
    name: /^(Focus minutes|Sessions|Habits done|Top streak)/,
  });
  await expect(tiles).toHaveCount(4);
  return tiles.allInnerTexts();
}

test('backup, Delete all data and restore give identical statistics', async ({ page }) => {
  await openPreview(page, { fixture: 'one-year', time: '2027-01-11T08:00' });
  const expectedStats = await readStats(page);
  await openTab(page, 'Settings');

  await deleteAndRestoreData(page);

  expect(await readStats(page)).toEqual(expectedStats);
});

test('a setting survives a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow alerts');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sound' }).click();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});

test('corrupt habits in storage open the recovery screen', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.evaluate(() => globalThis.previewServices.storage.setItem('g1:habits', '[{'));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Some data could not be read' })).toBeVisible();
});
