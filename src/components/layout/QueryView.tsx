import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/utils/i18n/use-translation';

import { SPACING, useColors } from '../theme';
import { useIsSettled } from '../use-is-settled';
import { EmptyState } from './EmptyState';

export const SPINNER_DELAY_MS = 200;

/** Stays blank at first, so that a quick query does not flash a spinner. */
function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useIsSettled(true, SPINNER_DELAY_MS)) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.muted}
      style={styles.spinner}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Extends the loading state, while `children` wait for another query. */
  isPending?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state or the data of a database query. */
export function QueryView<Data>({ query, isPending, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="triangle-alert"
        title={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined || isPending ? <LoadingState /> : children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xl } });
