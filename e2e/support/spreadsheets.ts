import type { Page } from '@playwright/test';

import { pressButton } from './app';
import { readDownload } from './backup';

export async function chooseStockFile(
  page: Page,
  content: string | Uint8Array,
  { buttonName = /^Choose (a|another) file$/ as string | RegExp, fileName = 'stock.csv' } = {},
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}

export async function downloadCsv(page: Page, buttonName: string) {
  return (await readDownload(page, () => pressButton(page, buttonName))).toString();
}
