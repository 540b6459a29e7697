import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/utils/i18n/i18n';

import { expect, openApp, test } from './app';
import { findAxeViolations } from './axe-violations';
import { applyDisplay, DISPLAYS, PHONE } from './displays';
import { waitForIdle } from './idle';
import { findLayoutProblems } from './layout-problems';
import { scrollToRow } from './scroll';

interface AuditOptions {
  /** Locates a list row to scroll into view. `t` translates into the language of each display. */
  getRow?: (t: TFunction) => Locator;
}

/** Checks the current screen on every display. */
async function auditScreen(page: Page, screenName: string, { getRow }: AuditOptions = {}) {
  await waitForIdle(page);
  for (const display of DISPLAYS) {
    const name = `${screenName}.${display.name}`;
    if (display.name !== PHONE.name) await applyDisplay(page, display);
    if (getRow) await scrollToRow(page, getRow(createI18n(display.locale.slice(0, 2)).t));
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
  test.describe(() => {
    // The audit checks settled layouts, and each resize would otherwise animate an open sheet.
    test.use({ contextOptions: { reducedMotion: 'reduce' } });
    test(`${title} pass the accessibility audit`, ({ page }) =>
      visitScreens({
        page,
        openPath: (path) => openApp(page, path),
        auditScreen: (name, options) => test.step(name, () => auditScreen(page, name, options)),
        t: createI18n('en').t,
      }));
  });
}
