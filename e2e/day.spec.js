const {
  expect,
  getScheduledNotifications,
  openPreview,
  openTab,
  test,
} = require('./support/preview');
const { advanceTo, answerBreak, pressButton, startDay } = require('./support/today');

test('a new user is guided through a full day, with a reload in the middle', async ({ page }) => {
  await openPreview(page, { time: '2027-01-11T09:00' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow alerts');
  await startDay(page);
  await expect.poll(() => getScheduledNotifications(page)).toHaveLength(26);

  await advanceTo(page, '09:26');
  await pressButton(page, 'Add habit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Breathe');
  await pressButton(page, 'Save');
  await pressButton(page, 'Go with this habit');
  await advanceTo(page, '09:31');
  await answerBreak(page, 'Done');

  await advanceTo(page, '12:07');
  await page.reload();
  await answerBreak(page, 'Done');
  await expect(page.getByText('Session 2 of 4')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^1[23]:\d\d$/);

  await advanceTo(page, '16:50');
  await answerBreak(page, 'Skipped');
  await expect(page.getByText('Day done')).toBeVisible();
  await expect(page.getByText('13 sessions · 5h 25m')).toBeVisible();
  await expect(page.getByLabel('Habits done: 2 of 10')).toBeVisible();
  expect(await getScheduledNotifications(page)).toEqual([]);
});

test('dragging the sheet down closes it and keeps the habit', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', time: '2027-01-11T09:00' });
  await startDay(page);
  await openTab(page, 'Stats');
  await advanceTo(page, '09:26');
  const heading = page.getByRole('heading', { name: 'Choose a habit' });
  await heading.hover();
  const { x, y } = await heading.boundingBox();

  await page.mouse.move(x + 150, y - 12);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 400, { steps: 12 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
  await openTab(page, 'Today');
  await expect(page.getByText('This break')).toBeVisible();
});

test('the sheet scrolls a long list to the pre-selected habit', async ({ page }) => {
  await openPreview(page, { fixture: 'irregular', time: '2027-01-11T09:00' });
  await startDay(page);

  await advanceTo(page, '09:26');

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.9 });
});

test('Undo is reachable above the open sheet', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', time: '2027-01-11T09:00' });
  await startDay(page);
  await advanceTo(page, '09:20');
  await pressButton(page, 'Skip');
  await expect(page.getByRole('dialog', { name: 'Choose a habit' })).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Session 1 of 4', { exact: true })).toBeVisible();
});

test('the break sheet scrolls to the pre-selected one of 100 habits', async ({ page }) => {
  test.slow();
  await openPreview(page, { fixture: 'irregular', time: '2027-01-11T09:00' });
  await startDay(page);

  await advanceTo(page, '09:26');

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.9 });
});

test('Back on a day that a link opened leads to Today', async ({ page }) => {
  await openPreview(page, { route: '/day/2027-01-08', fixture: 'sample' });

  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});
