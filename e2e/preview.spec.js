const { advanceTime, expect, openPreview, openTab, test } = require('./support/preview');
const { advanceTo, pressButton, startDay } = require('./support/today');

const HOUR_MS = 60 * 60 * 1000;

function getClockHour(page) {
  return page.evaluate(() => new Date(globalThis.previewServices.clock.getNowMs()).getHours());
}

test('a reload keeps the clock offset', async ({ page }) => {
  await openPreview(page, { time: '2027-01-11T10:00' });
  await advanceTime(page, 2 * HOUR_MS);

  await page.reload();

  expect(await getClockHour(page)).toBe(12);
});

test('a fixture opens past onboarding', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });

  await openTab(page, 'Habits');

  await expect(page.getByRole('heading', { name: 'Habits', exact: true })).toBeVisible();
});

test('a phone-width window has no control panel', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });

  await expect(page.getByLabel('Preview controls')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('"Jump to day start" sets the clock to the next start time', async ({ page }) => {
    await openPreview(page, { fixture: 'sample', time: '2027-01-11T22:00' });

    await page.getByRole('button', { name: 'Jump to day start' }).click();

    await expect.poll(() => getClockHour(page)).toBe(9);
  });

  test('"End the phase" starts the break', async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await startDay(page);

    await pressButton(page, 'End the phase');

    await expect(page.getByRole('dialog', { name: 'Choose a habit' })).toBeVisible();
  });

  test('Fast-forward runs a focus to its end', async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await startDay(page);

    await page.getByRole('switch', { name: /^Fast-forward/ }).click();

    await expect(page.getByText('Finished today')).toBeVisible({ timeout: 10000 });
  });

  test('Done on a delivered notification completes its habit', async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await startDay(page);
    await advanceTo(page, '10:31');

    await pressButton(page, /^Done, from notification/);

    await expect(page.getByRole('button', { name: /10:25 break: Done$/ })).toBeVisible();
  });
});
