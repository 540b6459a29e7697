import { useCallback } from 'react';

import type { UnitListener } from '@/features/measure/use-measure-state';

import { useUpdateSettings } from './SettingsProvider';

/** Returns a function that stores the unit selected for a field. */
export function useRememberUnit(): UnitListener {
  const updateSettings = useUpdateSettings();
  return useCallback(
    (field, unit) => void updateSettings({ lastUnits: { [field]: unit } }),
    [updateSettings],
  );
}
