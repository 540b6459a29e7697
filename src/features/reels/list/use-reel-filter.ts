import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import type { ReelFilter } from './queries';

export interface ReelFilterState {
  userFilter: ReelFilter;
  changeFilter: (changes: Partial<ReelFilter>) => void;
}

/** The list's search, sort order and scope. The route's parameters set the initial scope. */
export function useReelFilter(): ReelFilterState {
  const { cableTypeId, locationId } = useLocalSearchParams<{
    cableTypeId?: string;
    locationId?: string;
  }>();
  const [userFilter, setUserFilter] = useState<ReelFilter>({
    search: '',
    sort: 'name',
    cableTypeId: cableTypeId ? Number(cableTypeId) : undefined,
    locationId: locationId ? Number(locationId) : undefined,
  });
  const changeFilter = useCallback(
    (changes: Partial<ReelFilter>) => setUserFilter((current) => ({ ...current, ...changes })),
    [],
  );
  return { userFilter, changeFilter };
}
