import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { useTranslation } from '@/utils/i18n/use-translation';
import { DIMENSION_UNITS, LENGTH_UNITS } from '@/utils/units';

import { ChoiceSetting } from './ChoiceSetting';
import { FillCoefficientSetting } from './FillCoefficientSetting';
import { useSettings, useUpdateSettings } from './SettingsProvider';

export function MeasuringSection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.sections.measuring')}>
      <ChoiceSetting
        label={t('settings.lengthUnit')}
        values={LENGTH_UNITS}
        getOptionLabel={(unit) => t(`settings.lengthUnits.${unit}`)}
        value={settings.lengthUnit}
        onChange={(lengthUnit) => updateSettings({ lengthUnit })}
      />
      <ChoiceSetting
        label={t('settings.defaultUnit')}
        hint={t('settings.defaultUnitHint')}
        values={DIMENSION_UNITS[settings.lengthUnit]}
        getOptionLabel={(unit) => unit}
        value={settings.defaultUnit}
        onChange={(defaultUnit) => updateSettings({ defaultUnit })}
      />
      <FillCoefficientSetting />
    </Section>
  );
}
