import { test as baseTest, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Deletes the database, the files and the subscription. The app must not be running. */
export async function clearStorage(page: Page, origin: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

/**
 * Each test starts a new browser with empty storage. The tests of a worker share one profile on
 * disk, because only then does Chromium keep the app's compiled code.
 */
export const profileTest = baseTest.extend({
  profileDirectory: [
    async ({ browserName }, runTests) => {
      const directory = mkdtempSync(path.join(tmpdir(), `cabletally-${browserName}-`));
      await runTests(directory);
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  context: async ({ playwright, profileDirectory, baseURL }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext(profileDirectory);
    await clearStorage(context.pages()[0], baseURL);
    await runTest(context);
    await context.close();
  },
  page: ({ context }, runTest) => runTest(context.pages()[0]),
});
