import { useLocales } from 'expo-localization';

import {
  type MeasureForm,
  type MeasureFormOptions,
  useMeasureForm,
} from '@/features/measure/use-measure-form';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { listCableFamilies } from './cable-table';
import { listOwnCables } from './own-cables';

/** A measure form with the user's settings, remembered units, cable types and the cable table. */
export function useCatalogMeasureForm(
  options: Pick<MeasureFormOptions, 'createInitialDraft' | 'reel' | 'calibrationLengthMm'>,
): MeasureForm {
  const [{ regionCode }] = useLocales();
  const { data: ownCables = [] } = useDatabaseQuery(['ownCables'], listOwnCables);
  return useMeasureForm({
    ...options,
    settings: useSettings(),
    cableSources: { ownCables, listFamilies: () => listCableFamilies(regionCode) },
    onUnitChange: useRememberUnit(),
  });
}
