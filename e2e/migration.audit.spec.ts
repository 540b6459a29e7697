import { readFileSync } from 'node:fs';

import { expect, getText } from './support/app';
import { defineAudit } from './support/audit';

/** expo-sqlite stores each database in a pooled file, after a header that starts with its path. */
async function replaceDatabaseFile(bytes: number[]) {
  const headerSize = 4096;
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  for await (const handle of directory.values()) {
    const header = (await handle.getFile()).slice(0, headerSize);
    if (!(await header.text()).includes('cabletally.db\0')) continue;
    const output = await handle.createWritable();
    await output.write(new Blob([header, Uint8Array.from(bytes)]));
    await output.close();
  }
}

async function writePhotoFile(bytes: number[]) {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
  const handle = await directory.getFileHandle('feeder.jpg', { create: true });
  await new Blob([Uint8Array.from(bytes)]).stream().pipeTo(await handle.createWritable());
}

/** Delays one statement of the migration, and holds the next until `resumeMigration` is called. */
function pauseMigration() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const sql = message.data?.source ?? '';
    const sendMessage = () => postMessage.call(this, message);
    if (sql.startsWith('CREATE INDEX reels_by_name')) setTimeout(sendMessage, 600);
    else if (sql.startsWith('CREATE INDEX reels_by_length')) window.resumeMigration = sendMessage;
    else sendMessage();
  };
}

defineAudit('The steps of an upgrade from version 1', async ({ page, openPath, auditScreen }) => {
  await openPath('/');
  await page.goto('/metadata.json');
  const bytes = [...readFileSync('test/fixtures/database-v1.sqlite')];
  // The file is locked until the worker of the previous page has ended.
  await expect(() => page.evaluate(replaceDatabaseFile, bytes)).toPass({ timeout: 30_000 });
  await page.evaluate(writePhotoFile, [...readFileSync('test/fixtures/photo.jpg')]);
  await page.context().addInitScript(pauseMigration);

  await openPath('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await auditScreen('migration');

  await page.evaluate(() => window.resumeMigration());
  await expect(getText(page, 'Câble feeder').first()).toBeVisible();
});
