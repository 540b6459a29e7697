import { useMemo } from 'react';

import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { matchesSearch } from '@/utils/text';

import { listSuggestedNames, type NameKind } from './names';

/** Returns the names that match `search`, in the order of `listSuggestedNames`. */
export function useMatchingNames(kind: NameKind, search: string): string[] {
  const { data } = useDatabaseQuery(['suggestedNames', kind], (session) =>
    listSuggestedNames(session, kind),
  );
  return useMemo(
    () => (data ?? []).map(({ name }) => name).filter((name) => matchesSearch(name, search)),
    [data, search],
  );
}
