import type { UseQueryResult } from '@tanstack/react-query';

import { type ListedReel, listReels, type ReelFilter } from '@/features/reels/list/queries';
import {
  type PagedRows,
  useDatabasePages,
  useDatabaseQuery,
} from '@/utils/database/use-database-query';

import { type CableTypeDetails, readCableType } from './cable-type-records';

export interface CableTypeScope {
  cableTypeId: number;
  locationId: number | null;
}

interface CableTypeQueries {
  query: UseQueryResult<CableTypeDetails | null>;
  /** Longest first, as in the type's bar. */
  reelPages: PagedRows<ListedReel>;
}

export function useCableType({ cableTypeId, locationId }: CableTypeScope): CableTypeQueries {
  const query = useDatabaseQuery(
    ['cableType', cableTypeId, locationId],
    (session) => readCableType(session, cableTypeId, locationId),
    { keepsPreviousData: true },
  );
  // The reels follow the loaded details, which drop a location that has no reels.
  const details = query.data;
  const filter: ReelFilter = {
    search: '',
    sort: 'length',
    cableTypeId: details ? details.stock.id : cableTypeId,
    locationId: details ? details.location?.id : (locationId ?? undefined),
  };
  const reelPages = useDatabasePages<ListedReel>(['cableTypeReels', filter], (session, lastRow) =>
    listReels(session, filter, lastRow),
  );
  return { query, reelPages };
}
