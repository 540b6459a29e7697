import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsSettled } from '../use-is-settled';
import { QueryView, SPINNER_DELAY_MS } from './QueryView';
import { Screen } from './Screen';

interface FallbackScreenProps {
  title: string;
  query: UseQueryResult;
  /** Shown when the record does not exist. */
  children: ReactNode;
}

/** Replaces a screen whose record is loading, unreadable or missing. A quick query never mounts it. */
export function FallbackScreen({ title, query, children }: FallbackScreenProps): ReactNode {
  const isSlow = useIsSettled(true, SPINNER_DELAY_MS);
  if (query.isPending && !isSlow) return null;
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => children}</QueryView>
    </Screen>
  );
}
