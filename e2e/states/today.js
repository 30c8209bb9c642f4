const { completeOnboarding } = require('../support/onboarding');
const { expect, openTab } = require('../support/preview');
const { advanceTo, answerBreak, pressButton, startDay } = require('../support/today');

const MORNING = { fixture: 'sample', time: '2027-01-11T08:59:58' };

async function runUntil(page, timeOfDay) {
  await startDay(page);
  await advanceTo(page, timeOfDay);
}

async function reachThirdFocus(page) {
  await runUntil(page, '09:31');
  await answerBreak(page, 'Done');
  await advanceTo(page, '10:07');
  await answerBreak(page, 'Done');
}

async function finishDay(page) {
  await reachThirdFocus(page);
  await advanceTo(page, '17:30');
  await answerBreak(page, 'Skipped');
}

async function openDay(page) {
  await finishDay(page);
  await pressButton(page, 'Correct this day');
}

async function openChooseSheet(page) {
  await runUntil(page, '09:25:18');
  await expect(page.getByRole('dialog', { name: 'Choose a habit' })).toBeVisible();
}

async function openEmptyChooseSheet(page) {
  await completeOnboarding(page);
  await runUntil(page, '10:26');
  await expect(page.getByText('No habits yet')).toBeVisible();
}

module.exports = [
  { name: 'today-before-window', query: { ...MORNING, time: '2027-01-11T07:40' } },
  { name: 'today-idle', query: { ...MORNING, time: '2027-01-11T09:00' } },
  { name: 'today-after-window', query: { ...MORNING, time: '2027-01-11T16:36' } },
  {
    name: 'today-alerts-off',
    query: { ...MORNING, time: '2027-01-11T09:00', permission: 'denied' },
  },
  { name: 'today-focus', query: MORNING, prepare: reachThirdFocus },
  { name: 'today-focus-12-hour', query: { ...MORNING, clock: 12 }, prepare: reachThirdFocus },
  {
    name: 'today-paused',
    query: MORNING,
    async prepare(page) {
      await reachThirdFocus(page);
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'today-short-break',
    query: MORNING,
    async prepare(page) {
      await openChooseSheet(page);
      await page.getByRole('radio', { name: /^Stretch/ }).click();
      await pressButton(page, 'Go with this habit');
    },
  },
  {
    name: 'today-long-break',
    query: MORNING,
    async prepare(page) {
      await runUntil(page, '11:04');
      await answerBreak(page, 'Done');
    },
  },
  {
    name: 'today-waiting',
    query: { ...MORNING, route: '/settings' },
    async prepare(page) {
      await page.getByRole('switch', { name: /^Start focus automatically/ }).click();
      await openTab(page, 'Today');
      await runUntil(page, '09:33');
      await answerBreak(page, 'Done');
    },
  },
  {
    name: 'today-end-confirmation',
    query: MORNING,
    async prepare(page) {
      await startDay(page);
      await pressButton(page, 'End day');
    },
  },
  { name: 'today-done', query: MORNING, prepare: finishDay },
  {
    name: 'today-done-early',
    query: MORNING,
    async prepare(page) {
      await reachThirdFocus(page);
      await pressButton(page, 'End day');
      await pressButton(page.getByRole('dialog'), 'End day');
    },
  },
  {
    name: 'today-save-failed',
    query: MORNING,
    async prepare(page) {
      await page.evaluate(() => globalThis.previewServices.storage.rejectWrites());
      await startDay(page);
    },
  },
  { name: 'choose-habit', query: MORNING, prepare: openChooseSheet },
  { name: 'choose-habit-empty', prepare: openEmptyChooseSheet },
  {
    name: 'choose-habit-long-list',
    query: { ...MORNING, fixture: 'irregular' },
    prepare: openChooseSheet,
  },
  {
    name: 'choose-habit-undo',
    query: MORNING,
    async prepare(page) {
      await runUntil(page, '09:24');
      await pressButton(page, 'Skip');
    },
  },
  {
    name: 'answer',
    query: MORNING,
    async prepare(page) {
      await runUntil(page, '09:30:09');
      await expect(page.getByRole('dialog', { name: 'Done?' })).toBeVisible();
    },
  },
  { name: 'day', query: MORNING, prepare: openDay },
  {
    name: 'day-correction',
    query: MORNING,
    async prepare(page) {
      await openDay(page);
      await pressButton(page, 'Correct the 09:30 session');
    },
  },
  {
    name: 'day-stop-confirmation',
    query: MORNING,
    async prepare(page) {
      await openDay(page);
      await pressButton(page, 'Correct the 09:30 session');
      await pressButton(page, /^I stopped here/);
    },
  },
  {
    name: 'day-unreadable',
    query: { ...MORNING, route: '/stats', time: '2027-01-10T10:00' },
    async prepare(page) {
      await page.evaluate(() => globalThis.previewServices.storage.rejectReads('phases'));
      const selection = page.getByLabel('Selected focus day');
      await pressButton(selection, /^Previous/);
      await pressButton(selection, /^Previous/);
      await pressButton(selection, /^Open day/);
    },
  },
  { name: 'day-empty', query: { ...MORNING, route: '/day/2020-01-01' } },
];
