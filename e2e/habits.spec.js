const { LONG_PRESS_MS, moveRow, swipeRow } = require('./support/habits');
const { completeOnboarding } = require('./support/onboarding');
const { advanceTime, expect, getButton, openPreview, openTab, test } = require('./support/preview');

const FOCUS_DURATION_MS = 25 * 60 * 1000;
const ROW_PITCH = 84;
const STARTER_NAMES = ['Drink water', 'Stretch', 'Rest your eyes'];

function getRowNames(page) {
  return page.getByRole('button', { name: /^Edit / });
}

/** Uses browser storage, so that a reload keeps the habits. */
async function openWithStarterHabits(page) {
  await openPreview(page);
  await completeOnboarding(page);
  await openTab(page, 'Habits');
  for (const name of STARTER_NAMES) {
    await getButton(page, `Add ${name}`).click();
  }
  await getButton(page, 'Show my habits').click();
}

test.describe('after dragging the first habit to the end', () => {
  const expectedNames = ['Stretch', 'Rest your eyes', 'Drink water'];

  test.beforeEach(async ({ page }) => {
    await openWithStarterHabits(page);
    await moveRow(page, 'Drink water', { offsetY: 2.2 * ROW_PITCH, holdMs: LONG_PRESS_MS });
    await expect(getRowNames(page)).toHaveText(expectedNames);
  });

  test('the order survives a reload', async ({ page }) => {
    await page.reload();

    await expect(getRowNames(page)).toHaveText(expectedNames);
  });

  test('the break sheet lists the habits in that order', async ({ page }) => {
    await openTab(page, 'Today');
    await getButton(page, 'Start day').click();

    await advanceTime(page, FOCUS_DURATION_MS);

    await expect(page.getByRole('dialog').getByRole('radio')).toContainText(expectedNames);
  });
});

test('a drop exactly on the new position reorders the habits', async ({ page }) => {
  await openWithStarterHabits(page);

  await moveRow(page, 'Drink water', { offsetY: ROW_PITCH, holdMs: LONG_PRESS_MS });

  await expect(getRowNames(page)).toHaveText(['Stretch', 'Drink water', 'Rest your eyes']);
});

test.describe('swiping', () => {
  test.beforeEach(async ({ page }) => {
    await openWithStarterHabits(page);
    await swipeRow(page, 'Stretch');
  });

  test('Archive moves the habit to the Archived list', async ({ page }) => {
    await getButton(page, 'Archive Stretch').click();

    await getButton(page, 'Archived, 1 habit').click();

    await expect(getButton(page, 'Restore Stretch')).toBeVisible();
  });

  test('a confirmed Delete removes the habit', async ({ page }) => {
    await getButton(page, 'Delete Stretch').click();

    await getButton(page, 'Delete').click();

    await expect(getRowNames(page)).toHaveText(['Drink water', 'Rest your eyes']);
  });

  test('swiping another row closes the open one', async ({ page }) => {
    await swipeRow(page, 'Drink water');

    await expect(getButton(page, 'Archive Stretch')).toBeHidden();
    await expect(getButton(page, 'Archive Drink water')).toBeVisible();
  });
});

test('adding a starter moves no other starter', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openPreview(page);
  await completeOnboarding(page);
  await openTab(page, 'Habits');
  const initialBox = await getButton(page, 'Add Stretch').boundingBox();

  await getButton(page, 'Add Drink water').click();

  expect(await getButton(page, 'Add Stretch').boundingBox()).toEqual(initialBox);
});

test('scrolling to the end of 100 habits keeps most rows unmounted', async ({ page }) => {
  test.slow();
  await openPreview(page, { route: '/habits', fixture: 'irregular' });
  await getRowNames(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/^Hold a habit/)).toBeInViewport({ timeout: 200 });
    await expect(getButton(page, 'Edit Eat some fruit 100')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await expect.poll(() => getRowNames(page).count()).toBeLessThan(60);
});

test('a calendar date is a 44-point target at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { route: '/habits', fixture: 'sample' });

  await page.getByRole('button', { name: /^Stretch history/ }).click();

  const { width } = await page.getByRole('checkbox', { name: /, today/ }).boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});
