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

module.exports = { chooseBackup, saveBackup };
