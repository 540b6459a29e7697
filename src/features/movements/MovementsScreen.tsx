import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { List } from '@/components/layout/List';
import { memoizeRow } from '@/components/layout/memoize-row';
import { QueryView } from '@/components/layout/QueryView';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { PickerOption } from '@/components/overlays/PickerSheet';
import { useToast } from '@/components/overlays/Toast';
import { SPACING } from '@/components/theme';
import type { MovementType } from '@/utils/database/schema/movements';
import { useDatabasePages } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

import { type DateRangeParams, parseDateRange } from './filters/date-range';
import { DateRangeControl } from './filters/DateRangeControl';
import { JobFilter, ReelFilter, TypeFilter } from './filters/filters';
import { getRowPlacement, MovementRow, type RowPlacement } from './history/MovementRow';
import { type ListedMovement, listMovements } from './queries';

interface LogRowProps extends RowPlacement {
  movement: ListedMovement;
  onFilterByReel: (reel: PickerOption<string>) => void;
}

/** Opens the movement's reel. For a deleted reel, it offers that reel's history instead. */
const LogRow = memoizeRow(function LogRow({
  movement,
  onFilterByReel,
  ...placement
}: LogRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { reelId, reelName, isReelDeleted } = movement;

  function reportDeletedReel(): void {
    showToast({
      message: t('movements.deleted.message', { name: reelName }),
      isError: true,
      action: {
        label: t('movements.deleted.action'),
        onPress: () => onFilterByReel({ value: reelId, label: reelName }),
      },
    });
  }

  return (
    <MovementRow
      movement={movement}
      {...placement}
      reelLabel={isReelDeleted ? `${reelName} (${t('movements.row.deletedReel')})` : reelName}
      onPress={isReelDeleted ? reportDeletedReel : () => router.navigate(`/reels/${reelId}`)}
    />
  );
});

/** The route parameters `from` and `to` set the initial filters. */
export function MovementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const params = useLocalSearchParams<DateRangeParams>();
  const [type, setType] = useState<PickerOption<MovementType> | null>(null);
  const [reel, setReel] = useState<PickerOption<string> | null>(null);
  const [job, setJob] = useState<PickerOption<number> | null>(null);
  const [dateRange, setDateRange] = useState(() => parseDateRange(params));

  const filter = { type: type?.value, reelId: reel?.value, jobId: job?.value, dateRange };
  const pages = useDatabasePages<ListedMovement>(['movementLog', filter], (session, lastRow) =>
    listMovements(session, filter, lastRow),
  );

  function clearFilters(): void {
    setType(null);
    setReel(null);
    setJob(null);
    setDateRange(null);
  }

  const pickers = (
    <>
      <TypeFilter selection={type} onChange={setType} />
      <ReelFilter selection={reel} onChange={setReel} />
      <JobFilter selection={job} onChange={setJob} />
    </>
  );
  const filters = (
    <View style={styles.filters}>
      <DateRangeControl value={dateRange} onChange={setDateRange} />
      {isWide ? pickers : <Row>{pickers}</Row>}
    </View>
  );
  const emptyState =
    type || reel || job || dateRange ? (
      <EmptyState
        icon="search-x"
        title={t('movements.noMatches')}
        action={{ label: t('movements.filters.clear'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('movements.empty.title')}
        message={t('movements.empty.message')}
        action={{ label: t('movements.empty.action'), onPress: () => openTab('/reels') }}
      />
    );

  return (
    <Screen title={t('movements.title')} isScrollable={false} aside={isWide && filters}>
      <QueryView query={pages}>
        {(movements) => (
          <List
            data={movements}
            resetKey={JSON.stringify(filter)}
            renderItem={({ item, index }) => (
              <LogRow
                movement={item}
                {...getRowPlacement(movements, index)}
                onFilterByReel={setReel}
              />
            )}
            ItemSeparatorComponent={null}
            onEndReached={pages.loadNextPage}
            ListHeaderComponent={isWide ? null : filters}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACING.sm, paddingBottom: SPACING.md } });
