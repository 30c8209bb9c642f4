const { dragRow, LONG_PRESS_MS, swipeRow } = require('../support/habits');
const { completeOnboarding } = require('../support/onboarding');
const { openTab, relaunchPreview, scrollTo } = require('../support/preview');
const { pressButton } = require('../support/today');

const HABITS = { route: '/habits', fixture: 'sample' };
const REMINDER_LIMIT = 20;
const NEW_HABIT = { ...HABITS, route: '/habit/new' };

async function openEmptyList(page) {
  await completeOnboarding(page);
  await openTab(page, 'Habits');
}

async function fillReminderLimit(page) {
  await openEmptyList(page);
  await pressButton(page, 'Add Stretch');
  await pressButton(page, 'Show my habits');
  await page.evaluate(async (reminderCount) => {
    const { storage } = globalThis.previewServices;
    const [habit] = JSON.parse(await storage.getItem('g1:habits'));
    const habits = Array.from({ length: reminderCount }, (_, order) => ({
      ...habit,
      id: crypto.randomUUID(),
      order,
      reminderTime: '15:00',
    }));
    await storage.setItem('g1:habits', JSON.stringify(habits));
  }, REMINDER_LIMIT);
  await relaunchPreview(page);
  await openTab(page, 'Habits');
}

function openEditor(page) {
  return pressButton(page, 'Edit Stretch');
}

function openHistory(page) {
  return pressButton(page, /^Stretch history/);
}

module.exports = [
  { name: 'habits-empty', prepare: openEmptyList },
  { name: 'habits', query: HABITS },
  {
    name: 'habits-filtered',
    query: HABITS,
    prepare: (page) => page.getByRole('radio', { name: 'Health' }).click(),
  },
  { name: 'habits-swiped', query: HABITS, prepare: (page) => swipeRow(page, 'Stretch') },
  {
    name: 'habits-dragging',
    query: HABITS,
    prepare: (page) => dragRow(page, 'Drink water', { offsetY: 60, holdMs: LONG_PRESS_MS }),
  },
  {
    name: 'habits-undo',
    query: HABITS,
    async prepare(page) {
      await swipeRow(page, 'Stretch');
      await pressButton(page, 'Archive Stretch');
    },
  },
  { name: 'habits-long-names', query: { ...HABITS, fixture: 'irregular' } },
  { name: 'habits-archived', query: { ...HABITS, route: '/archived' } },
  { name: 'editor-new', query: NEW_HABIT },
  { name: 'editor-edit', query: HABITS, prepare: openEditor },
  { name: 'editor-error', query: NEW_HABIT, prepare: (page) => pressButton(page, 'Save') },
  {
    name: 'editor-reminder',
    query: { ...HABITS, permission: 'denied' },
    async prepare(page) {
      await openEditor(page);
      await scrollTo(page.getByRole('switch', { name: 'Daily reminder' }));
    },
  },
  {
    name: 'editor-reminder-limit',
    async prepare(page) {
      await fillReminderLimit(page);
      await pressButton(page, 'Add');
      await scrollTo(page.getByText(/^Up to 20 habits/));
    },
  },
  { name: 'editor-habit-limit', query: { ...NEW_HABIT, fixture: 'irregular' } },
  {
    name: 'editor-discard-confirmation',
    query: HABITS,
    async prepare(page) {
      await openEditor(page);
      await page.getByLabel('Name', { exact: true }).fill('Stretch twice');
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'editor-delete-confirmation',
    query: HABITS,
    async prepare(page) {
      await openEditor(page);
      await pressButton(page, 'Delete');
    },
  },
  { name: 'history', query: HABITS, prepare: openHistory },
  {
    name: 'history-year',
    query: { ...HABITS, fixture: 'one-year', time: '2027-10-11T10:00' },
    async prepare(page) {
      await openHistory(page);
      await pressButton(page, /^October 2027/);
    },
  },
  {
    name: 'history-empty',
    async prepare(page) {
      await openEmptyList(page);
      await pressButton(page, 'Add Stretch');
      await pressButton(page, 'Show my habits');
      await openHistory(page);
    },
  },
  {
    name: 'history-archived',
    query: { ...HABITS, route: '/archived' },
    async prepare(page) {
      await pressButton(page, 'Edit Deep breaths');
      await pressButton(page, 'History');
    },
  },
  { name: 'habit-not-found', query: { ...HABITS, route: '/habit/unknown' } },
];
