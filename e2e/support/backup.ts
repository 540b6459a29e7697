import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, getText, pressButton } from './app';

export async function readDownload(page: Page, startDownload: () => Promise<unknown>) {
  const download = page.waitForEvent('download');
  await startDownload();
  return readFile(await (await download).path());
}

export async function downloadBackup(page: Page) {
  const backup = await readDownload(page, () => pressButton(page, 'Back up'));
  await expect(getText(page, 'Backup made.')).toBeVisible();
  return backup;
}

export async function chooseBackup(page: Page, buffer: Buffer, buttonName = 'Restore from a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
