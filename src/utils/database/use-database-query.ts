import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRoute } from 'expo-router';
import { useMemo } from 'react';

import type { Session } from './database';
import { useDatabase } from './DatabaseProvider';
import { PAGE_SIZE } from './paging';

/** Screens share no query, so that each screen can be refreshed on its own. */
export function getScreenKey(routeKey: string): string[] {
  return ['database', routeKey];
}

interface DatabaseQueryOptions {
  enabled?: boolean;
  /** Keeps the previous result on screen while a changed `key` loads. For filters and search. */
  keepsPreviousData?: boolean;
}

/**
 * Runs `query`, and again after every commit. A screen that is not in view waits until it is.
 * `key` must contain every input of `query`.
 */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  query: (session: Session) => Promise<Result>,
  { enabled = true, keepsPreviousData }: DatabaseQueryOptions = {},
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery<Result>({
    queryKey: [...getScreenKey(useRoute().key), ...key],
    queryFn: () => database.read(query),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  data: Row[] | undefined;
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

/** Keyset pagination. `queryPage` returns up to `pageSize` rows that follow `lastRow`. */
export function useDatabasePages<Row>(
  key: readonly unknown[],
  queryPage: (session: Session, lastRow: Row | null) => Promise<Row[]>,
  pageSize = PAGE_SIZE,
): PagedRows<Row> {
  const database = useDatabase();
  const { data, isPending, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...getScreenKey(useRoute().key), ...key],
    queryFn: ({ pageParam }) =>
      database.read((session) => queryPage(session, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (lastPage: Row[]) => (lastPage.length < pageSize ? null : lastPage.at(-1)),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    // Cancelling a running refetch would leave the loaded pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: rows, isPending, isError, refetch, loadNextPage };
}
