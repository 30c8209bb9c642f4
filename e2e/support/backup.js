const { expect } = require('./preview');
const { pressButton } = require('./today');

/** From Settings, saves a backup and stays on the result. Returns the path of the file. */
async function saveBackup(page) {
  await pressButton(page, /^Save a backup/);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Choose a folder');
  return (await downloadEvent).path();
}

/** From Settings or Onboarding, opens the restore screen and picks file. */
async function chooseBackup(page, file) {
  await pressButton(page, 'Restore a backup');
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooserEvent).setFiles(file);
}

/** From Settings, saves a backup, deletes all data, restores the backup and opens Today. */
async function deleteAndRestoreData(page) {
  const backupPath = await saveBackup(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('No account. Nothing is collected.')).toBeVisible();
  await chooseBackup(page, backupPath);
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Go to Today');
}

module.exports = { chooseBackup, deleteAndRestoreData, saveBackup };
