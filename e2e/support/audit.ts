import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { createI18n } from '@/utils/i18n/i18n';

import { expect, openApp, test } from './app';
import { findLayoutProblems } from './layout-problems';

const SETTLE_INTERVAL_MS = 120;

const DISPLAYS = [
  { name: 'narrow-german', width: 320, height: 640, colorScheme: 'light', locale: 'de-DE' },
  { name: 'small-dark', width: 360, height: 640, colorScheme: 'dark' },
  { name: 'phone', width: 390, height: 844, colorScheme: 'light' },
  {
    name: 'text-2-french',
    width: 360,
    height: 640,
    colorScheme: 'dark',
    fontScale: 2,
    locale: 'fr-FR',
  },
  { name: 'text-3.5', width: 320, height: 693, colorScheme: 'light', fontScale: 3.5 },
  { name: 'landscape', width: 844, height: 390, colorScheme: 'light' },
  { name: 'tablet-dark', width: 1024, height: 768, colorScheme: 'dark' },
];

/** Waits until no animation or query changes the document any more. */
async function waitUntilSettled(page: Page) {
  await page.evaluate(async (intervalMs) => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    }
  }, SETTLE_INTERVAL_MS);
}

async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    function isPartlyScrolledOut(element) {
      const { top, bottom } = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        if (getComputedStyle(ancestor).overflowY !== 'auto') continue;
        const bounds = ancestor.getBoundingClientRect();
        if (top < bounds.top || bottom > bounds.bottom) return true;
      }
      return false;
    }

    const { violations } = await window.axe.run({
      elementRef: true,
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    });
    return violations.flatMap(({ id, nodes }) => {
      // This rule compares a label with only the on-screen words, so it misjudges a cut-off row.
      const node = nodes.find(
        ({ element }) => id !== 'label-content-name-mismatch' || !isPartlyScrolledOut(element),
      );
      return node ? [`${id}: ${node.html.slice(0, 200)}`] : [];
    });
  });
}

/**
 * Defines one test for each display. `visitScreens` drives the app and calls `auditScreen` on every
 * screen and sheet. Displays differ in language, so it finds controls through `t`.
 * With `SCREENSHOT_DIRECTORY` set, each audit also saves a screenshot.
 */
export function defineAudit(title, visitScreens) {
  for (const { name, width, height, colorScheme, fontScale = 1, locale = 'en-GB' } of DISPLAYS) {
    test.describe(() => {
      test.use({ viewport: { width, height }, colorScheme, locale });

      test(`${title} pass the accessibility audit on display ${name}`, async ({ page }) => {
        const openPath = (path) =>
          openApp(page, `${path}${path.includes('?') ? '&' : '?'}fontScale=${fontScale}`);

        async function auditScreen(screenName) {
          await waitUntilSettled(page);
          const directory = process.env.SCREENSHOT_DIRECTORY;
          if (directory) await page.screenshot({ path: `${directory}/${screenName}.${name}.png` });
          const problems = [
            ...(await findAxeViolations(page)),
            ...(await page.evaluate(findLayoutProblems)),
          ];
          expect.soft(problems, screenName).toEqual([]);
        }

        await visitScreens({ page, openPath, auditScreen, t: createI18n(locale.slice(0, 2)).t });
      });
    });
  }
}
