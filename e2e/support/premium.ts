import type { Page } from '@playwright/test';

import { expect, pressButton } from './app';

export function getPaywallHeading(page: Page) {
  return page.getByRole('heading', { name: 'Cabletally Premium' });
}

/** Buys the selected plan on the open paywall, and waits until the paywall has closed. */
export async function completePurchase(page: Page) {
  await pressButton(page, /^(Start free trial|Subscribe)$/);
  await expect(getPaywallHeading(page)).toBeHidden();
}
