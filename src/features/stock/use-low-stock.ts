import { useMemo } from 'react';

import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { listMinimums, type MinimumStatus } from './minimums';

/** Returns the cable types whose stock in all locations is under their minimum. */
export function useLowCableTypes(): MinimumStatus[] {
  const { data: minimums } = useDatabaseQuery(['stockMinimums'], listMinimums);
  return useMemo(() => minimums?.filter(({ isLow }) => isLow) ?? [], [minimums]);
}

export function useLowCableTypeIds(): ReadonlySet<number | null> {
  const lowTypes = useLowCableTypes();
  return useMemo(() => new Set(lowTypes.map(({ cableTypeId }) => cableTypeId)), [lowTypes]);
}
