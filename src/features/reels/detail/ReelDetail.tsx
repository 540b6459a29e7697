import type { ListRenderItem } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { memo, type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import type { NamedMovement } from '@/features/ledger/corrections';
import { markReelViewed } from '@/features/ledger/reel-records';
import { useOpenEntrySheet } from '@/features/movements/editing/use-open-entry-sheet';
import { getRowPlacement, MovementRow } from '@/features/movements/history/MovementRow';
import { listMovements } from '@/features/movements/queries';
import { useReelReservations } from '@/features/reservations/use-reservations';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabasePages } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { MissingReel } from '../MissingReel';
import { ReelActions } from './ReelActions';
import { ReelSummary } from './ReelSummary';

/** Waits until the reel is on screen, so that the write does not delay the screen's queries. */
function useMarkViewed(reelId: string, isLoaded: boolean): void {
  const database = useDatabase();
  useEffect(() => {
    if (!isLoaded) return;
    database
      .write((transaction) => markReelViewed(transaction, reelId), { isBackground: true })
      .catch((error: unknown) => console.warn(`Marking reel ${reelId} as viewed failed`, error));
  }, [database, isLoaded, reelId]);
}

/** A reel's length and its actions. */
export const ReelOverview = memo(function ReelOverview({ reel }: { reel: Reel }): ReactNode {
  return (
    <>
      <ReelSummary reel={reel} />
      <ReelActions
        id={reel.id}
        name={reel.name}
        photoFileName={reel.photoFileName}
        isArchived={reel.archivedAt !== null}
        isEmpty={reel.currentLengthMm === 0}
      />
    </>
  );
});

interface ReelDetailProps {
  reelId: string;
  reelQuery: UseQueryResult<Reel | null>;
  children: ReactNode;
}

/** A reel's history, which scrolls with `children` above it. */
export function ReelDetail({ reelId, reelQuery, children }: ReelDetailProps): ReactNode {
  const { t } = useTranslation();
  const openEntrySheet = useOpenEntrySheet();
  const history = useDatabasePages<NamedMovement>(['history', reelId], (session, lastRow) =>
    listMovements(session, { reelId }, lastRow),
  );
  // The summary shares this query. A late result would move the buttons under it.
  const reservationsQuery = useReelReservations(reelId);
  const isPending = history.isPending || reservationsQuery.isPending;
  useMarkViewed(reelId, history.data !== undefined);

  const header = (
    <View style={styles.header}>
      {children}
      <Section title={t('reels.detail.history')} />
    </View>
  );

  const movements = history.data;
  const renderRow = useCallback<ListRenderItem<NamedMovement>>(
    ({ item, index }) => (
      <MovementRow
        movement={item}
        {...getRowPlacement(movements ?? [], index)}
        onPress={openEntrySheet}
      />
    ),
    [movements, openEntrySheet],
  );
  return (
    <QueryView query={reelQuery} isPending={isPending}>
      {(reel) =>
        reel ? (
          <List
            data={movements}
            keyExtractor={({ id }) => id}
            renderItem={renderRow}
            onEndReached={history.loadNextPage}
            ItemSeparatorComponent={null}
            ListHeaderComponent={header}
            ListFooterComponent={<QueryView query={history}>{() => null}</QueryView>}
          />
        ) : (
          <MissingReel />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
