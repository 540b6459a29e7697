import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/layout/Section';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { THEME_PREFERENCES } from '@/utils/database/schema/settings';
import { LANGUAGE_PREFERENCES, type LanguagePreference } from '@/utils/i18n/locale';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ChoiceSetting } from './ChoiceSetting';
import { useSettings, useUpdateSettings } from './SettingsProvider';

/** Not translated, so that users can find their own language from any other. */
const LANGUAGE_NAMES = { en: 'English', fr: 'Français', de: 'Deutsch' };

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getLanguageLabel(preference: LanguagePreference): string {
    return preference === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[preference];
  }

  return (
    <Section title={t('settings.sections.display')}>
      <ChoiceSetting
        label={t('settings.theme')}
        values={THEME_PREFERENCES}
        getOptionLabel={(theme) => t(`settings.themes.${theme}`)}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ListRow
        icon="languages"
        title={t('settings.language')}
        subtitle={getLanguageLabel(settings.language)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('settings.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: getLanguageLabel(value) }))}
          value={settings.language}
          onSelect={(language) => updateSettings({ language })}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
