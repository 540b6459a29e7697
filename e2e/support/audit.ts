import type { Locator, Page } from '@playwright/test';

import { createI18n } from '@/utils/i18n/i18n';

import { expect, openApp, test } from './app';
import { findAxeViolations } from './axe-violations';
import { applyDisplay, DISPLAYS, PHONE } from './displays';
import { waitForIdle } from './idle';
import { findLayoutProblems } from './layout-problems';
import { scrollToRow } from './scroll';

/** Checks the current screen on every display. `row` is scrolled into view on each. */
async function auditScreen(page: Page, screenName: string, { row }: { row?: Locator } = {}) {
  await waitForIdle(page);
  for (const display of DISPLAYS) {
    const name = `${screenName}.${display.name}`;
    if (display.name !== PHONE.name) await applyDisplay(page, display);
    if (row) await scrollToRow(page, row);
    const directory = process.env.SCREENSHOT_DIRECTORY;
    if (directory) await page.screenshot({ path: `${directory}/${name}.png` });
    const problems = await page.evaluate(findLayoutProblems, display);
    if (display.axeRules) problems.push(...(await findAxeViolations(page, display.axeRules)));
    expect.soft(problems, name).toEqual([]);
  }
  await applyDisplay(page, PHONE);
}

/**
 * Defines one test. `visitScreens` drives the app once, on an English phone, and calls
 * `auditScreen(name)` on each screen and sheet.
 */
export function defineAudit(title, visitScreens) {
  test(`${title} pass the accessibility audit`, ({ page }) =>
    visitScreens({
      page,
      openPath: (path) => openApp(page, path),
      auditScreen: (name, options) => test.step(name, () => auditScreen(page, name, options)),
      t: createI18n('en').t,
    }));
}
