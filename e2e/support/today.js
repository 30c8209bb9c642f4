const { expect, getButton } = require('./preview');

async function pressButton(page, name) {
  const button = getButton(page, name);
  await button.waitFor();
  // Playwright would retry a covered click at other scroll positions, which shifts screenshots.
  await expect(button.page().getByTestId('double-tap-guard')).toHaveCount(0);
  await button.click();
}

/** Moves the preview clock to timeOfDay ("HH:mm" or "HH:mm:ss") on its current date. */
function advanceTo(page, timeOfDay) {
  return page.evaluate((time) => {
    const { clock } = globalThis.previewServices;
    const [hours, minutes, seconds = 0] = time.split(':').map(Number);
    clock.setTime(new Date(clock.getNowMs()).setHours(hours, minutes, seconds, 0));
  }, timeOfDay);
}

async function startDay(page) {
  await pressButton(page, 'Start day');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Answers the open "Done?" sheet and waits until it has closed. */
async function answerBreak(page, answer) {
  const sheet = page.getByRole('dialog', { name: 'Done?' });
  await pressButton(sheet, answer);
  await expect(sheet).toBeHidden();
}

module.exports = { advanceTo, answerBreak, pressButton, startDay };
