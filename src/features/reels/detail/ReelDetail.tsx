import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import type { NamedMovement } from '@/features/ledger/corrections';
import { markReelViewed } from '@/features/ledger/reel-records';
import { useOpenEntrySheet } from '@/features/movements/editing/use-open-entry-sheet';
import { getRowPlacement, MovementRow } from '@/features/movements/history/MovementRow';
import { listMovements } from '@/features/movements/queries';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { useDatabasePages } from '@/utils/database/use-database-query';

import { MissingReel } from '../MissingReel';
import { useReel } from '../use-reel';
import { ReelActions } from './ReelActions';
import { ReelSummary } from './ReelSummary';

/** Waits until the reel is on screen, so that the write does not delay the screen's queries. */
function useMarkViewed(reelId: string, isLoaded: boolean): void {
  const database = useDatabase();
  useEffect(() => {
    if (!isLoaded) return;
    database
      .write((transaction) => markReelViewed(transaction, reelId))
      .catch((error: unknown) => console.warn(`Marking reel ${reelId} as viewed failed`, error));
  }, [database, isLoaded, reelId]);
}

/** A reel's length and actions, above its history. */
export function ReelDetail({ reelId }: { reelId: string }): ReactNode {
  const { t } = useTranslation();
  const openEntrySheet = useOpenEntrySheet();
  const reelQuery = useReel(reelId);
  const history = useDatabasePages<NamedMovement>(['history', reelId], (session, lastRow) =>
    listMovements(session, { reelId }, lastRow),
  );
  useMarkViewed(reelId, history.data !== undefined);

  const reel = reelQuery.data;
  const header = useMemo(
    () =>
      reel && (
        <View style={styles.header}>
          <ReelSummary reel={reel} />
          <ReelActions reel={reel} />
          <Section title={t('reels.detail.history')}>
            <Text variant="caption" color="muted">
              {t('reels.detail.historyHint')}
            </Text>
          </Section>
        </View>
      ),
    [reel, t],
  );

  const movements = history.data ?? [];
  return (
    <QueryView query={reelQuery}>
      {() =>
        header ? (
          <List
            data={movements}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <MovementRow
                movement={item}
                {...getRowPlacement(movements, index)}
                onPress={openEntrySheet}
              />
            )}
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
