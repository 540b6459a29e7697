import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryView } from '@/components/layout/QueryView';
import type { PagedRows } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ReelSelection } from '../selection/use-reel-selection';
import { ADD_BUTTON_CLEARANCE, AddReelButton } from './AddReelButton';
import type { ListOptions } from './list-options';
import { NoReels } from './NoReels';
import type { ListedReel } from './queries';
import { ReelFilterBar } from './ReelFilterBar';
import { ReelRow, SelectableReelRow } from './ReelRow';
import type { ReelFilterState } from './use-reel-filter';

function EmptyList({ filter, changeFilter }: ReelFilterState): ReactNode {
  const { t } = useTranslation();
  if (filter.search !== '' || filter.locationId !== undefined) {
    return (
      <EmptyState
        icon="search-x"
        title={t('common.noMatches')}
        message={t('reels.list.searchHint')}
        action={{
          label: t('movements.filters.clear'),
          onPress: () => changeFilter({ search: '', locationId: undefined }),
        }}
      />
    );
  }
  if (filter.isArchived) {
    return (
      <EmptyState
        icon="archive"
        title={t('reels.list.noArchived')}
        message={t('reels.list.archiveHint')}
        action={{
          label: t('reels.list.title'),
          onPress: () => changeFilter({ isArchived: false }),
        }}
      />
    );
  }
  return <NoReels />;
}

interface ReelListProps extends ReelFilterState {
  pages: PagedRows<ListedReel>;
  options: ListOptions;
  selection: ReelSelection;
  openReelId: string | undefined;
  onOpen: (reel: ListedReel) => void;
}

export function ReelList({
  pages,
  options,
  selection: { isSelecting, selectedIds, toggleReel },
  openReelId,
  onOpen,
  ...filterState
}: ReelListProps): ReactNode {
  const { filter } = filterState;

  const showsLocation = filter.locationId === undefined && options.locations.length > 1;
  const renderRow = useCallback(
    ({ item: reel }: { item: ListedReel }): ReactElement => {
      const props = { reel, showsLocation };
      return isSelecting ? (
        <SelectableReelRow {...props} isChecked={selectedIds.has(reel.id)} onToggle={toggleReel} />
      ) : (
        <ReelRow {...props} hasMenu isOpen={reel.id === openReelId} onOpen={onOpen} />
      );
    },
    [isSelecting, onOpen, openReelId, selectedIds, showsLocation, toggleReel],
  );

  return (
    <View style={styles.container}>
      <CardList
        data={pages.isError ? [] : pages.data}
        resetKey={JSON.stringify(filter)}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onEndReached={pages.loadNextPage}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          options.hasReels ? <ReelFilterBar options={options} {...filterState} /> : null
        }
        ListEmptyComponent={
          <QueryView query={pages}>{() => <EmptyList {...filterState} />}</QueryView>
        }
      />
      {!isSelecting && (
        <AddReelButton
          location={options.locations.find(({ id }) => id === filter.locationId)?.name}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
