import type { Page } from '@playwright/test';

import { waitForIdle } from './idle';

const LABEL_RULES = ['label-content-name-mismatch'];
const CONTRAST_RULES = ['color-contrast', 'color-contrast-enhanced'];

/** The display on which every browser test starts. */
export const PHONE = {
  name: 'phone',
  viewport: { width: 390, height: 844 },
  insets: { top: 0, bottom: 0 },
  fontScale: 1,
  colorScheme: 'light',
  locale: 'en-GB',
};

const SMALL_PHONE = {
  ...PHONE,
  name: 'small',
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 48 },
};

/** Axe is the slowest check, so a display runs only the rules whose result it can change. */
export const DISPLAYS = [
  { ...PHONE, axeRules: 'all' },
  SMALL_PHONE,
  { ...SMALL_PHONE, name: 'text-3.5', fontScale: 3.5 },
  { ...SMALL_PHONE, name: 'text-2-french', fontScale: 2, locale: 'fr-FR', axeRules: LABEL_RULES },
  {
    ...SMALL_PHONE,
    name: 'dark-german',
    colorScheme: 'dark',
    locale: 'de-DE',
    axeRules: [...LABEL_RULES, ...CONTRAST_RULES],
  },
  {
    ...PHONE,
    name: 'tablet-dark',
    viewport: { width: 1024, height: 768 },
    colorScheme: 'dark',
    axeRules: 'all',
  },
  { ...PHONE, name: 'landscape', viewport: { width: 844, height: 390 } },
];

/** Switches the running app to `display`, without a reload. */
export async function applyDisplay(page: Page, display) {
  await Promise.all([
    page.setViewportSize(display.viewport),
    page.emulateMedia({ colorScheme: display.colorScheme }),
    page.evaluate(({ fontScale, insets, locale }) => {
      const detail = `fontScale=${fontScale}&insets=${insets.top},${insets.bottom}`;
      dispatchEvent(new CustomEvent('displaychange', { detail }));
      if (navigator.languages[0] === locale) return;
      Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
      dispatchEvent(new Event('languagechange'));
    }, display),
  ]);
  await page.waitForFunction((width) => innerWidth === width, display.viewport.width);
  await waitForIdle(page);
}
