import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './app';

export async function downloadBackup(page: Page, buttonName = 'Back up') {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

export async function chooseBackup(page: Page, buffer: Buffer, buttonName = 'Restore from a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
