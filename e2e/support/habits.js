/** Longer than the delay after which a row lifts. */
const LONG_PRESS_MS = 700;

/** Presses the habit's row and moves the pointer, without releasing it. */
async function dragRow(page, habitName, { offsetX = 0, offsetY = 0, holdMs = 0 }) {
  const nameButton = page.getByRole('button', { name: `Edit ${habitName}`, exact: true });
  await nameButton.hover();
  const { x, y, width, height } = await nameButton.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
}

async function moveRow(page, habitName, movement) {
  await dragRow(page, habitName, movement);
  await page.mouse.up();
}

function swipeRow(page, habitName) {
  return moveRow(page, habitName, { offsetX: -150 });
}

module.exports = { dragRow, LONG_PRESS_MS, moveRow, swipeRow };
