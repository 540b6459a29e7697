import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation, useRoute } from 'expo-router';
import { useMemo } from 'react';

import { yieldToEventLoop } from '@/utils/delay';

import type { Database, Session } from './database';
import { useDatabase } from './DatabaseProvider';
import { PAGE_SIZE } from './paging';

interface ScreenScope {
  keyPrefix: string[];
  readDatabase: Database['read'];
}

/**
 * After a commit, the queries of the screen in view enter the queue before those beneath it.
 * Screens therefore share no query.
 */
function useScreenScope(): ScreenScope {
  const database = useDatabase();
  const navigation = useNavigation();
  return {
    keyPrefix: ['database', useRoute().key],
    async readDatabase(query) {
      if (!navigation.isFocused()) await yieldToEventLoop();
      return database.read(query);
    },
  };
}

interface DatabaseQueryOptions {
  enabled?: boolean;
  /** Keeps the previous result on screen while a changed `key` loads. For filters and search. */
  keepsPreviousData?: boolean;
}

/** Runs `query`, and again after every commit. `key` must contain every input of `query`. */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  query: (session: Session) => Promise<Result>,
  { enabled, keepsPreviousData }: DatabaseQueryOptions = {},
): UseQueryResult<Result> {
  const { keyPrefix, readDatabase } = useScreenScope();
  return useQuery<Result>({
    queryKey: [...keyPrefix, ...key],
    queryFn: () => readDatabase(query),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  data: Row[] | undefined;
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
  const { keyPrefix, readDatabase } = useScreenScope();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...keyPrefix, ...key],
    queryFn: ({ pageParam }) =>
      readDatabase((session) => queryPage(session, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (lastPage: Row[]) => (lastPage.length < pageSize ? null : lastPage.at(-1)),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    // Cancelling a running refetch would leave the loaded pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: rows, isError, refetch, loadNextPage };
}
