const { expect, getButton, openPreview, test } = require('./support/preview');
const { advanceTo, startDay } = require('./support/today');

const TAP_INTERVAL_MS = 100;
/** Long enough for a wrongly accepted second tap to take effect. */
const SETTLE_DURATION_MS = 700;

/** Taps twice near the bottom left corner of the button, whatever the first tap puts there. */
async function doubleTapButton(page, name) {
  await getButton(page, name).hover({ position: { x: 24, y: 36 } });
  for (const delayMs of [TAP_INTERVAL_MS, SETTLE_DURATION_MS]) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(delayMs);
  }
}

test('a double tap on Start day leaves the timer running', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });

  await doubleTapButton(page, 'Start day');

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a double tap on Pause leaves the timer paused', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await startDay(page);

  await doubleTapButton(page, 'Pause');

  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('a double tap on Skip leaves the Choose Habit sheet open', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await startDay(page);
  await advanceTo(page, '10:10');

  await doubleTapButton(page, 'Skip');

  await expect(page.getByRole('dialog', { name: 'Choose a habit' })).toBeVisible();
});

test('a double tap on Continue stops at the permission step', async ({ page }) => {
  await openPreview(page);

  await doubleTapButton(page, 'Continue');

  await expect(getButton(page, 'Allow alerts')).toBeVisible();
});

test('a double tap on Add leaves the editor open', async ({ page }) => {
  await openPreview(page, { route: '/habits', fixture: 'sample' });

  await doubleTapButton(page, 'Add');

  await expect(page.getByRole('heading', { name: 'New habit' })).toBeVisible();
});

test('a double tap on Save stays on the Habits tab', async ({ page }) => {
  await openPreview(page, { route: '/habits', fixture: 'sample' });
  await getButton(page, 'Edit Stretch').click();

  await doubleTapButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Habits', selected: true })).toBeVisible();
});
