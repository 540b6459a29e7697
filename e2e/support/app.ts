import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { installEventClock } from './taps';

export { expect };

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
    });
    await page.context().addInitScript(installEventClock);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens a path, which may carry the dev entry's query parameters. */
export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 90_000 });
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Matches visible text only: the screens lower in the stack stay in the document, hidden. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function selectRadio(scope: Page | Locator, groupName: string, name: string) {
  await scope
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();
}

export async function fillFields(scope: Page | Locator, valuesByName: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByName)) await getField(scope, name).fill(value);
}

/** Types on the app's own keypad. */
export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) await pressButton(page, key);
}

export async function confirmSheet(page: Page, buttonName = 'Confirm') {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
