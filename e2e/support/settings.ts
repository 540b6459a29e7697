import type { Page } from '@playwright/test';

import { expect, selectRadio } from './app';

/** Call it on Settings. Writes are queued, so a stored theme implies that earlier writes ended. */
export async function waitForPendingWrites(page: Page) {
  await selectRadio(page, 'Theme', 'Light');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
}
