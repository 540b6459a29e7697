import type { Page } from '@playwright/test';

import { confirmSheet, expect, getField, getText, openApp, pressButton, pressKeys } from './app';
import { chooseStockFile } from './spreadsheets';

const DELIVERY_CSV = `Name;Cable type;Location;Length (m)
Box 1;Cat6A;Van 1;305
Box 2;Cat6A;Van 1;305
Box 3;Cat6A;Yard;40
Lighting;NYM-J 3x1.5;Yard;100
`;

/** Sets the browser's clock to a time in New York's winter, the zone of every browser test. */
export async function setLocalTime(page: Page, localTime: string) {
  await page.clock.setSystemTime(new Date(`${localTime}-05:00`));
}

/** Imports three boxes of Cat6A and one reel of NYM-J, as a subscriber. */
export async function importDelivery(page: Page) {
  await openApp(page, '/import?plan=premium');
  await chooseStockFile(page, DELIVERY_CSV);
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Import complete')).toBeVisible();
}

/** Selects two or more reels and types the length, leaving the sheet open. */
export async function enterPull(page: Page, reelNames: string[], length: string) {
  await openApp(page, '/pull');
  for (const name of reelNames) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, `Next: ${reelNames.length} reels`);
  await pressKeys(page, length);
}

export async function recordPull(page: Page, reelNames: string[], length: string, job: string) {
  await enterPull(page, reelNames, length);
  await pressButton(page, 'Add job or note');
  await getField(page, 'Job').fill(job);
  await confirmSheet(page);
}
