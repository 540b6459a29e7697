import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import type { Reel } from '@/utils/database/schema/reels';
import { useDatabasePages } from '@/utils/database/use-database-query';

import { ADD_BUTTON_CLEARANCE, AddReelButton } from './AddReelButton';
import { NoReels } from './NoReels';
import { listReels, type ReelFilter } from './queries';
import { ReelFilterBar } from './ReelFilterBar';
import { ReelRow } from './ReelRow';
import type { ReelFilterState } from './use-reel-filter';

function isScoped({ cableTypeId, locationId }: ReelFilter): boolean {
  return cableTypeId !== undefined || locationId !== undefined;
}

function EmptyList({ filter }: { filter: ReelFilter }): ReactNode {
  const { t } = useTranslation();
  if (filter.search !== '' || isScoped(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        message={t('reels.list.searchHint')}
      />
    );
  }
  if (filter.isArchived) {
    return (
      <EmptyState
        icon={Archive}
        title={t('reels.list.noArchived')}
        message={t('reels.list.archiveHint')}
      />
    );
  }
  return <NoReels />;
}

interface ReelListProps extends ReelFilterState {
  isArchived: boolean;
  selectedReelId: string | null;
  onOpen: (reel: Reel) => void;
}

export function ReelList({
  userFilter,
  changeFilter,
  isArchived,
  selectedReelId,
  onOpen,
}: ReelListProps): ReactNode {
  const { t } = useTranslation();
  const filter = { ...userFilter, isArchived };
  const pages = useDatabasePages<Reel>(['reels', filter], (session, lastRow) =>
    listReels(session, filter, lastRow),
  );
  const renderRow = useCallback(
    ({ item }: { item: Reel }) => (
      <ReelRow reel={item} onOpen={onOpen} isDetailed isSelected={item.id === selectedReelId} />
    ),
    [onOpen, selectedReelId],
  );

  const firstReel = pages.data?.[0];
  const scopeNames = [
    filter.cableTypeId && firstReel?.cableType,
    filter.locationId && firstReel?.location,
  ];
  const scopeLabel = scopeNames.filter(Boolean).join(' · ') || t('reels.list.filtered');

  return (
    <View style={styles.container}>
      <List
        data={pages.isError ? [] : pages.data}
        resetKey={JSON.stringify(filter)}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onEndReached={pages.loadNextPage}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ReelFilterBar
            filter={userFilter}
            scopeLabel={isScoped(filter) ? scopeLabel : null}
            onChange={changeFilter}
          />
        }
        ListEmptyComponent={
          <QueryView query={pages}>{() => <EmptyList filter={filter} />}</QueryView>
        }
      />
      <AddReelButton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
