import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { useOpenEntrySheet } from '@/features/movements/editing/use-open-entry-sheet';
import { getRowPlacement, MovementRow } from '@/features/movements/history/MovementRow';
import { type ListedMovement, listMovements } from '@/features/movements/queries';
import { useDatabasePages } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ListHeader } from '../list-parts';
import type { UsageState } from './use-job-usage';

/** A job's uses, newest first. A row opens its use for editing. */
export function UseList({
  jobId,
  dateRange,
  setDateRange,
  header,
}: UsageState & { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openEntrySheet = useOpenEntrySheet();
  const filter = { jobId, dateRange };
  const pages = useDatabasePages<ListedMovement>(['jobUses', filter], async (session, lastRow) => {
    const page = await listMovements(session, filter, lastRow);
    // The screen's title names the job, so the rows do not.
    return page.map((movement) => ({ ...movement, job: null }));
  });
  const uses = pages.data ?? [];

  function formatReel({ reelName, isReelDeleted }: ListedMovement): string {
    return isReelDeleted ? `${reelName} (${t('movements.row.deletedReel')})` : reelName;
  }

  const allTimeAction = { label: t('jobs.usage.showAllTime'), onPress: () => setDateRange(null) };
  const emptyState = (
    <EmptyState
      icon="receipt-text"
      title={t(dateRange ? 'jobs.usage.noneInRange' : 'jobs.usage.none')}
      message={t('jobs.usage.hint')}
      action={dateRange ? allTimeAction : undefined}
    />
  );

  return (
    <List
      data={uses}
      resetKey={JSON.stringify(filter)}
      renderItem={({ item, index }) => (
        <MovementRow
          movement={item}
          {...getRowPlacement(uses, index)}
          reelLabel={formatReel(item)}
          onPress={openEntrySheet}
        />
      )}
      ItemSeparatorComponent={null}
      onEndReached={pages.loadNextPage}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListEmptyComponent={<QueryView query={pages}>{() => emptyState}</QueryView>}
    />
  );
}
