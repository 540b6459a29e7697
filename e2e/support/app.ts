import { expect, type Locator, type Page } from '@playwright/test';

import { installActivityTracker, waitForIdle } from './idle';
import { profileTest } from './profile';
import { installEventClock } from './taps';

export { expect };

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = profileTest.extend({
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
    await page.context().addInitScript(installActivityTracker);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens a path, which may carry the dev entry's query parameters. */
export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await waitForIdle(page);
}

/** Waits first, because the address follows a navigation asynchronously. */
export async function reloadApp(page: Page) {
  await waitForIdle(page);
  await page.reload();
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

/** Playwright scrolls to a control that it cannot hit, so the click waits until nothing moves. */
export async function pressControl(control: Locator) {
  await control.waitFor();
  await waitForIdle(control.page());
  await control.click();
  await waitForIdle(control.page());
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await pressControl(getButton(scope, name));
}

export async function pressTab(page: Page, name: string) {
  await pressControl(page.getByRole('tab', { name, exact: true }));
}

export async function selectRadio(scope: Page | Locator, groupName: string, name: string) {
  const group = scope.getByRole('radiogroup', { name: groupName, exact: true });
  await pressControl(group.getByRole('radio', { name, exact: true }));
}

export async function fillFields(page: Page, valuesByName: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByName)) await getField(page, name).fill(value);
  await waitForIdle(page);
}

/** Types on the app's own keypad. */
export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) await pressButton(page, key);
}

export async function confirmSheet(page: Page, buttonName = 'Confirm') {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
