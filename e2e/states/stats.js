const { completeOnboarding } = require('../support/onboarding');
const { openTab, scrollTo } = require('../support/preview');
const { pressButton } = require('../support/today');

const STATS = { route: '/stats', fixture: 'sample' };
const SHARE = { ...STATS, route: '/share' };

function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function setFilter(page, title, optionName) {
  await pressButton(page, new RegExp(`^${title}: `));
  await chooseOption(page, optionName);
}

module.exports = [
  {
    name: 'stats-empty',
    async prepare(page) {
      await completeOnboarding(page);
      await openTab(page, 'Stats');
    },
  },
  { name: 'stats-7-days', query: STATS },
  { name: 'stats-30-days', query: STATS, prepare: (page) => chooseOption(page, '30 days') },
  {
    name: 'stats-ten-years',
    query: { ...STATS, fixture: 'ten-years' },
    prepare: (page) => chooseOption(page, 'All'),
  },
  {
    name: 'stats-chart',
    query: STATS,
    prepare: (page) => scrollTo(page.getByRole('img', { name: /^Completions per day/ })),
  },
  {
    name: 'stats-heatmap',
    query: STATS,
    prepare: (page) => scrollTo(page.getByLabel('Selected focus day')),
  },
  { name: 'stats-filter-sheet', query: STATS, prepare: (page) => pressButton(page, /^Habit: /) },
  { name: 'stats-habit', query: STATS, prepare: (page) => setFilter(page, 'Habit', 'Stretch') },
  { name: 'stats-category', query: STATS, prepare: (page) => setFilter(page, 'Category', 'Body') },
  {
    name: 'stats-no-results',
    query: STATS,
    async prepare(page) {
      await setFilter(page, 'Habit', 'Deep breaths, archived');
      await scrollTo(page.getByText('Nothing matches these filters'));
    },
  },
  {
    name: 'stats-deleted-habit',
    query: STATS,
    async prepare(page) {
      await chooseOption(page, 'All');
      await pressButton(page, /^Show \d+ more/);
      await scrollTo(page.getByText('Deleted habit'));
    },
  },
  { name: 'share', query: SHARE },
  {
    name: 'share-capturing',
    query: SHARE,
    async prepare(page) {
      await page.evaluate(() => {
        globalThis.previewServices.sharing.captureCard = () => new Promise(() => {});
      });
      await pressButton(page, 'Share');
    },
  },
  {
    name: 'share-error',
    query: SHARE,
    async prepare(page) {
      await page.evaluate(() => globalThis.previewServices.sharing.setAvailable(false));
      await pressButton(page, 'Share');
    },
  },
];
