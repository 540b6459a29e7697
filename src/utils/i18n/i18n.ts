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

export function createI18n(language: Language): I18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, initialization completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
