import { confirmSheet, expect, getText, pressButton } from './support/app';
import { defineAudit } from './support/audit';
import { chooseBackup, readDownload } from './support/backup';

/** Blocks file writes until the returned function is called, to keep the progress on screen. */
async function pauseFileWrites(page) {
  await page.evaluate(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    const resumption = new Promise((resolve) => (window.resumeFileWrites = resolve));
    FileSystemWritableFileStream.prototype.write = function (chunk) {
      return resumption.then(() => write.call(this, chunk));
    };
  });
  return () => page.evaluate(() => window.resumeFileWrites());
}

defineAudit('The backup screen and its sheets', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/backup?seed=demo');
  await expect(getText(page, t('backup.backUp.never'))).toBeVisible();
  await auditScreen('backup');

  const resumeFileWrites = await pauseFileWrites(page);
  await pressButton(page, t('backup.backUp.action'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await auditScreen('backup-progress');
  const backup = await readDownload(page, resumeFileWrites);
  await expect(getText(page, t('backup.backUp.done'))).toBeVisible();
  await auditScreen('backup-done');

  await chooseBackup(page, backup.subarray(0, 500), t('backup.restore.action'));
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen('backup-error');

  await chooseBackup(page, backup, t('backup.restore.action'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen('backup-preview');

  await confirmSheet(page, t('common.confirm'));
  await expect(getText(page, t('backup.restore.done'))).toBeVisible();
  await auditScreen('backup-restored');

  await pressButton(page, t('backup.takeBack.action'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen('backup-take-back');
});
