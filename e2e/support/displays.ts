import type { Page } from '@playwright/test';

import { waitForIdle } from './idle';

const LABEL_RULES = ['label-content-name-mismatch'];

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
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 48 },
};

/** Axe is the slowest check, so a display runs only the rules whose result it can change. */
export const DISPLAYS = [
  { ...PHONE, axeRules: 'all' },
  { ...SMALL_PHONE, name: 'small-text-3.5', fontScale: 3.5 },
  { ...SMALL_PHONE, name: 'small-german', locale: 'de-DE', axeRules: LABEL_RULES },
  {
    ...SMALL_PHONE,
    name: 'small-dark-french-text-2',
    colorScheme: 'dark',
    locale: 'fr-FR',
    fontScale: 2,
    axeRules: [...LABEL_RULES, 'color-contrast'],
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
  // Chromium drops the change event if a render reads the media query before the next frame.
  await page.emulateMedia({ colorScheme: display.colorScheme });
  await waitForIdle(page);
  await Promise.all([
    page.setViewportSize(display.viewport),
    page.evaluate(({ fontScale, insets, locale }) => {
      const detail = `fontScale=${fontScale}&insets=${insets.top},${insets.bottom}`;
      dispatchEvent(new CustomEvent('displaychange', { detail }));
      if (navigator.languages[0] === locale) return;
      Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
      dispatchEvent(new Event('languagechange'));
    }, display),
  ]);
  await waitForIdle(page);
}
