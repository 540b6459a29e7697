import type { Page } from '@playwright/test';

import { expect, getButton, pressButton } from './app';

/** Finds the rows whose accessible name starts with `title`, followed by their details. */
export function getRows(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}, `));
}

export async function pressRow(page: Page, title: string) {
  await getRows(page, title).first().click();
}

/** A filter is a chip named "Job: All jobs", or a row named "Job, All jobs" in a wide window. */
export async function openFilter(page: Page, filterName: string) {
  await pressButton(page, new RegExp(`^${filterName}\\s?[:,] `));
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function pickOption(page: Page, optionName: string) {
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function setFilter(page: Page, filterName: string, optionName: string) {
  await openFilter(page, filterName);
  await pickOption(page, optionName);
}
