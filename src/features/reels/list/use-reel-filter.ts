import { useCallback, useMemo, useState } from 'react';

import type { Name } from '@/features/catalog/names';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ReelFilter } from './queries';

export interface ReelFilterState {
  filter: ReelFilter;
  changeFilter: (changes: Partial<ReelFilter>) => void;
}

/** The list's search, sort order, location and choice of archived reels. */
export function useReelFilter(locations: Name[] | undefined): ReelFilterState {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<ReelFilter>({ search: '', sort: 'name' });
  // A merge deletes its source location, which can be the chosen one.
  if (choices.locationId && locations?.every(({ id }) => id !== choices.locationId)) {
    setChoices({ ...choices, locationId: undefined });
  }
  const filter = useMemo(
    () => ({ ...choices, colorNames: t('reels.colors', { returnObjects: true }) }),
    [choices, t],
  );
  const changeFilter = useCallback(
    (changes: Partial<ReelFilter>) => setChoices((current) => ({ ...current, ...changes })),
    [],
  );
  return { filter, changeFilter };
}
