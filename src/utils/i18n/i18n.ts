import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './locale';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Functions, so that only the catalogs in use are evaluated. */
const CATALOG_GETTERS = { en: () => en, fr: () => fr, de: () => de };

export function createI18n(language: Language): I18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, initialization completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      [language]: { translation: CATALOG_GETTERS[language]() },
    },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
