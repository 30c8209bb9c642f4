const { pressButton } = require('./today');

/** Accepts the default working day and allows alerts. */
async function completeOnboarding(page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow alerts');
}

module.exports = { completeOnboarding };
