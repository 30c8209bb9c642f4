const { openPreview } = require('../support/preview');

/** Longer than every transition, including that of the bottom sheet. */
const SETTLE_DURATION_MS = 900;

/** Every screen state, as { name, query, prepare(page) }, for screenshots and accessibility checks. */
const SCREEN_STATES = [
  ...require('./today'),
  ...require('./habits'),
  ...require('./stats'),
  ...require('./settings'),
];

async function openScreenState(page, { query, prepare }, extraQuery) {
  await openPreview(page, { ...query, ...extraQuery });
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

module.exports = { openScreenState, SCREEN_STATES };
