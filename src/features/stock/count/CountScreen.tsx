import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { FallbackScreen } from '@/components/layout/FallbackScreen';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

import { readCount } from './count-queries';
import { CountResult } from './CountResult';
import { OpenCount } from './OpenCount';

/** The checklist of an open count, or the result of a finished one. */
export function CountScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery(['count', id], (session) => readCount(session, Number(id)));
  const count = query.data;
  const location = count?.location;
  const title = location ? t('count.titleAt', { location }) : t('count.title');

  if (count?.finishedAt)
    return <CountResult count={{ ...count, finishedAt: count.finishedAt }} title={title} />;
  if (count) return <OpenCount count={count} title={title} />;
  return (
    <FallbackScreen title={title} query={query}>
      <EmptyState
        icon="clipboard-x"
        title={t('count.notFound')}
        action={{ label: t('stock.title'), onPress: () => openTab('/stock') }}
      />
    </FallbackScreen>
  );
}
