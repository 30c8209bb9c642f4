const { chooseBackup, saveBackup } = require('../support/backup');
const { expect, openTab, relaunchPreview } = require('../support/preview');
const { pressButton } = require('../support/today');

const SETTINGS = { route: '/settings', fixture: 'sample', time: '2027-01-11T08:00' };
const FOREIGN_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };

async function pickInvalidEndTime(page) {
  await pressButton(page, /^Ends, /);
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await pressButton(page, 'Done');
}

async function relaunchWithItem(page, key, value) {
  await page.evaluate((item) => globalThis.previewServices.storage.setItem(...item), [key, value]);
  await relaunchPreview(page);
  await expect(page.getByRole('heading')).toBeVisible();
}

async function previewBackup(page) {
  const backupPath = await saveBackup(page);
  await pressButton(page, 'Done');
  await chooseBackup(page, backupPath);
}

async function confirmRestore(page) {
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Replace');
}

async function failRestore(page) {
  await previewBackup(page);
  await page.evaluate(() => globalThis.previewServices.storage.rejectWrites());
  await confirmRestore(page);
  await expect(page.getByRole('heading', { name: 'The backup was not restored' })).toBeVisible();
}

async function failBackup(page) {
  await page.evaluate(() => {
    globalThis.previewServices.fileSystem.pickDirectory = async () => ({
      writeFile: () => Promise.reject(new Error('The directory is read-only.')),
    });
  });
  await pressButton(page, 'Choose a folder');
  await expect(page.getByRole('heading', { name: 'The file was not saved' })).toBeVisible();
}

async function causeRenderError(page) {
  await page.evaluate(() => {
    Object.defineProperty(globalThis.previewServices.deviceSettings, 'hasVibrationControl', {
      get() {
        throw new Error('Reading hasVibrationControl failed.');
      },
    });
  });
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
}

async function restoreBackup(page) {
  await previewBackup(page);
  await confirmRestore(page);
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

module.exports = [
  { name: 'onboarding-times' },
  { name: 'onboarding-invalid-window', prepare: pickInvalidEndTime },
  { name: 'onboarding-permission', prepare: (page) => pressButton(page, 'Continue') },
  { name: 'onboarding-unreadable', prepare: (page) => relaunchWithItem(page, 'g1:habits', '[{') },
  {
    name: 'onboarding-newer-format',
    prepare: (page) => relaunchWithItem(page, 'manifest', '{"formatVersion":2}'),
  },
  { name: 'settings', query: SETTINGS },
  { name: 'settings-invalid-window', query: SETTINGS, prepare: pickInvalidEndTime },
  { name: 'settings-alerts', query: SETTINGS, prepare: (page) => scrollToHeading(page, 'Alerts') },
  {
    name: 'settings-alerts-off',
    query: { ...SETTINGS, permission: 'denied' },
    prepare: (page) => scrollToHeading(page, 'Alerts'),
  },
  { name: 'settings-data', query: SETTINGS, prepare: (page) => scrollToHeading(page, 'Your data') },
  {
    name: 'settings-delete-confirmation',
    query: SETTINGS,
    prepare: (page) => pressButton(page, 'Delete all data'),
  },
  { name: 'settings-working-days', query: { ...SETTINGS, route: '/settings/working-days' } },
  { name: 'settings-session-lengths', query: { ...SETTINGS, route: '/settings/session-lengths' } },
  { name: 'export', query: { ...SETTINGS, route: '/settings/export' } },
  { name: 'backup', query: { ...SETTINGS, route: '/settings/backup' } },
  { name: 'backup-saved', query: SETTINGS, prepare: saveBackup },
  { name: 'backup-failed', query: { ...SETTINGS, route: '/settings/backup' }, prepare: failBackup },
  { name: 'restore', query: { ...SETTINGS, route: '/restore' } },
  {
    name: 'restore-rejected',
    query: SETTINGS,
    prepare: (page) => chooseBackup(page, FOREIGN_FILE),
  },
  { name: 'restore-preview', query: SETTINGS, prepare: previewBackup },
  { name: 'restore-done', query: SETTINGS, prepare: restoreBackup },
  { name: 'restore-failed', query: SETTINGS, prepare: failRestore },
  { name: 'error-boundary', query: { fixture: 'sample' }, prepare: causeRenderError },
];
