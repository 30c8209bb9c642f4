const { deleteAndRestoreData } = require('./support/backup');
const { swipeRow } = require('./support/habits');
const { completeOnboarding } = require('./support/onboarding');
const { advanceTime, expect, openPreview, openTab, test } = require('./support/preview');
const { advanceTo, answerBreak, pressButton, startDay } = require('./support/today');

const DAY_MS = 24 * 60 * 60 * 1000;

async function advanceToNextDay(page, timeOfDay) {
  await advanceTo(page, '08:00');
  await advanceTime(page, DAY_MS);
  await advanceTo(page, timeOfDay);
}

async function answerDoneAt(page, timeOfDay) {
  await advanceTo(page, timeOfDay);
  await answerBreak(page, 'Done');
}

async function setUpWithDeniedPermission(page) {
  await openPreview(page, { time: '2027-01-11T09:00', permission: 'denied' });
  await completeOnboarding(page);
  await openTab(page, 'Habits');
  await pressButton(page, 'Add Drink water');
  await openTab(page, 'Today');
}

async function runFullDay(page) {
  await startDay(page);
  await answerDoneAt(page, '17:30');
}

async function runLateDayWithPermission(page) {
  await advanceToNextDay(page, '10:00');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Allow alerts');
  await expect(page.getByText('Alerts are off')).toBeHidden();
  await runFullDay(page);
}

async function runDayWithLunchPause(page) {
  await advanceToNextDay(page, '09:00');
  await startDay(page);
  await answerDoneAt(page, '12:00');
  await pressButton(page, 'Pause');
  await advanceTo(page, '13:00');
  await pressButton(page, 'Resume');
  await answerDoneAt(page, '17:30');
}

async function runShortDayWithSkip(page) {
  await advanceToNextDay(page, '09:00');
  await startDay(page);
  await advanceTo(page, '09:20:30');
  await pressButton(page, 'Skip');
  await answerDoneAt(page, '10:00:30');
  await pressButton(page, 'End day');
  await pressButton(page.getByRole('dialog'), 'End day');
}

async function runDayWithReload(page) {
  await advanceToNextDay(page, '09:00');
  await startDay(page);
  await page.reload();
  await answerDoneAt(page, '17:30');
}

async function deleteHabit(page) {
  await openTab(page, 'Habits');
  await swipeRow(page, 'Drink water');
  await pressButton(page, 'Delete Drink water');
  await pressButton(page, 'Delete');
}

test('the statistics of an irregular week are the sums of its days', async ({ page }) => {
  test.slow();
  await setUpWithDeniedPermission(page);
  await runFullDay(page); // 13 sessions, 325 minutes
  await runLateDayWithPermission(page); // 12 sessions, 300 minutes
  await runDayWithLunchPause(page); // 12 sessions, 300 minutes
  await runShortDayWithSkip(page); // 1 session, 50 minutes
  await runDayWithReload(page); // 13 sessions, 325 minutes
  await deleteHabit(page);
  await openTab(page, 'Settings');
  await deleteAndRestoreData(page);

  await openTab(page, 'Stats');

  await expect(page.getByRole('group', { name: /^Focus minutes: 1,300,/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Sessions: 51,/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Habits done: 6,/ })).toBeVisible();
  await expect(page.getByText('Deleted habit', { exact: true })).toBeVisible();
});
