import type { DecimalMark } from '@/utils/parse-number';

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** The subset of an expo-localization `Locale` that the app reads. */
interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for date formatting: the app's language with the device's region. */
  languageTag: string;
  decimalMark: DecimalMark;
  groupSeparator: string;
}

const NO_BREAK_SPACE = '\u00a0';
/** `Intl` throws on any other region. Xiaomi phones report theirs from a free-form property. */
const REGION_PATTERN = /^([A-Z]{2}|\d{3})$/i;

const SEPARATORS: Record<Language, Pick<AppLocale, 'decimalMark' | 'groupSeparator'>> = {
  en: { decimalMark: '.', groupSeparator: ',' },
  fr: { decimalMark: ',', groupSeparator: NO_BREAK_SPACE },
  de: { decimalMark: ',', groupSeparator: '.' },
};

function findDeviceLanguage(deviceLocales: readonly DeviceLocale[]): Language {
  const supportedLanguages = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Numbers follow the device, unless the user selected a language other than the device's. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLocales: readonly [DeviceLocale, ...DeviceLocale[]],
): AppLocale {
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = deviceLocales;
  const deviceLanguage = findDeviceLanguage(deviceLocales);
  const language = preference === 'system' ? deviceLanguage : preference;
  const hasValidRegion = regionCode !== null && REGION_PATTERN.test(regionCode);
  const languageTag = hasValidRegion ? `${language}-${regionCode}` : language;
  if (language !== deviceLanguage) return { language, languageTag, ...SEPARATORS[language] };

  return {
    language,
    languageTag,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    // Barlow has no glyph for the narrow no-break space that some locales use.
    groupSeparator: digitGroupingSeparator?.trim() || NO_BREAK_SPACE,
  };
}
