import type { Page } from '@playwright/test';

import { expect, getButton, pressButton, pressControl } from './app';

/** Presses the first row whose accessible name starts with `title`, followed by its details. */
export async function pressRow(page: Page, title: string) {
  await pressControl(getButton(page, new RegExp(`^${title}, `)).first());
}

/** A filter is a chip named "Job: All jobs", or a row named "Job, All jobs" in a wide window. */
export async function openFilter(page: Page, filterName: string) {
  await pressButton(page, new RegExp(`^${filterName}\\s?[:,] `));
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function pickOption(page: Page, optionName: string) {
  await pressControl(page.getByRole('dialog').getByRole('radio', { name: optionName }));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
