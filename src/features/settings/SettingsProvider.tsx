import { createContext, type ReactNode, useCallback, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/components/theme';
import { useSave } from '@/components/use-save';
import type { Settings } from '@/utils/database/schema/settings';
import { LengthUnitContext } from '@/utils/i18n/length-format';
import { LocaleProvider } from '@/utils/i18n/LocaleProvider';

import { DEFAULT_SETTINGS, updateSettings } from './settings';

const SettingsContext = createContext(DEFAULT_SETTINGS);

interface SettingsProviderProps {
  settings: Settings;
  children: ReactNode;
}

/** Provides the settings, and the theme, language and length unit that follow from them. */
export function SettingsProvider({ settings, children }: SettingsProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SettingsContext value={settings}>
      <ColorSchemeContext value={settings.theme === 'system' ? systemScheme : settings.theme}>
        <LocaleProvider preference={settings.language}>
          <LengthUnitContext value={settings.lengthUnit}>{children}</LengthUnitContext>
        </LocaleProvider>
      </ColorSchemeContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useContext(SettingsContext);
}

/** The returned function resolves to whether the changes were saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const save = useSave({ isIdempotent: true });
  return useCallback(
    async (changes) => (await save((transaction) => updateSettings(transaction, changes))).isSaved,
    [save],
  );
}
