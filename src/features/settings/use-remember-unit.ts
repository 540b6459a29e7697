import { useCallback } from 'react';

import type { DimensionField } from '@/features/measure/fields';
import type { Unit } from '@/utils/units';

import { useUpdateSettings } from './SettingsProvider';

/** Returns a function that stores the unit selected for a dimension field. */
export function useRememberUnit(): (field: DimensionField, unit: Unit) => void {
  const updateSettings = useUpdateSettings();
  return useCallback(
    (field, unit) => void updateSettings({ lastUnits: { [field]: unit } }),
    [updateSettings],
  );
}
