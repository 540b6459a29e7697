import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, useMemo } from 'react';

import { useRequiredContext } from '@/utils/required-context';

import { createFormatters, type Formatters } from './format';
import { createI18n } from './i18n';
import { type AppLocale, type LanguagePreference, resolveLocale } from './locale';
import { TranslationContext } from './use-translation';

const LocaleContext = createContext<(AppLocale & Formatters) | null>(null);

interface LocaleProviderProps {
  preference: LanguagePreference;
  children: ReactNode;
}

export function LocaleProvider({ preference, children }: LocaleProviderProps): ReactNode {
  const deviceLocales = useLocales();
  const locale = useMemo(() => {
    const appLocale = resolveLocale(preference, deviceLocales);
    return { ...appLocale, ...createFormatters(appLocale) };
  }, [preference, deviceLocales]);
  const i18n = useMemo(() => createI18n(locale.language), [locale.language]);

  return (
    <LocaleContext value={locale}>
      <TranslationContext value={i18n}>{children}</TranslationContext>
    </LocaleContext>
  );
}

export function useLocale(): AppLocale & Formatters {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
