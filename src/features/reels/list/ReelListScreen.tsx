import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { useLayout } from '@/components/layout/LayoutProvider';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { useAndroidBack } from '@/components/use-android-back';
import { useDatabasePages, useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReelPane } from '../detail/ReelPane';
import { ReelTitleButtons } from '../detail/ReelTitleButtons';
import { useOpenReel } from '../detail/use-open-reel';
import { SelectionActions } from '../selection/SelectionActions';
import { useReelSelection } from '../selection/use-reel-selection';
import { ReelSheetHost } from '../sheets/ReelSheetHost';
import { readListOptions } from './list-options';
import { type ListedReel, listReels } from './queries';
import { ReelList } from './ReelList';
import { useReelFilter } from './use-reel-filter';

/** A wide window shows the open reel beside the list. If it becomes narrow, it keeps the reel. */
export function ReelListScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const optionsQuery = useDatabaseQuery(['reelListOptions'], readListOptions);
  const filterState = useReelFilter(optionsQuery.data?.locations);
  const { filter } = filterState;
  const pages = useDatabasePages<ListedReel>(['reels', filter], (session, lastRow) =>
    listReels(session, filter, lastRow),
  );
  const selection = useReelSelection(filter);
  const { isSelecting, hasAllMatches } = selection;
  const openReel = useOpenReel(undefined);
  const { reelId, setReelId } = openReel;
  const isListHidden = !isWide && reelId !== undefined;
  const closeReel = (): void => setReelId(undefined);
  const showReel = useCallback(
    ({ id }: ListedReel) => (isWide ? setReelId(id) : router.navigate(`/reels/${id}`)),
    [isWide, setReelId],
  );
  useAndroidBack(isSelecting, selection.stopSelecting);
  useAndroidBack(isListHidden, closeReel);

  function startSelecting(): void {
    closeReel();
    selection.startSelecting();
  }

  function getBarProps(): Omit<ComponentProps<typeof Screen>, 'children'> {
    if (isListHidden) {
      const reel = openReel.query.data;
      return {
        title: reel?.name ?? t('reels.detail.title'),
        leading: <IconButton label={t('common.back')} icon="arrow-left" onPress={closeReel} />,
        trailing: reel && <ReelTitleButtons reelId={reel.id} />,
      };
    }
    if (isSelecting) {
      return {
        title: t('reels.selection.count', { count: selection.selectedIds.size }),
        leading: (
          <IconButton
            label={t('reels.selection.stop')}
            icon="x"
            onPress={selection.stopSelecting}
          />
        ),
        trailing: (
          <TitleBarButton
            label={t(hasAllMatches ? 'reels.selection.none' : 'reels.selection.all')}
            icon={hasAllMatches ? 'square' : 'check-check'}
            onPress={selection.toggleAll}
          />
        ),
        footer: <SelectionActions selection={selection} isArchived={Boolean(filter.isArchived)} />,
      };
    }
    return {
      title: t(filter.isArchived ? 'reels.list.archived' : 'reels.list.title'),
      trailing: Boolean(pages.data?.length) && (
        <TitleBarButton
          label={t('reels.selection.start')}
          icon="square-check"
          onPress={startSelecting}
        />
      ),
    };
  }

  return (
    <ReelSheetHost
      onDeleted={({ id }) => id === reelId && closeReel()}
      onReplaced={openReel.showSuccessor}
    >
      <Screen {...getBarProps()} isTabRoot isScrollable={false} isFullWidth={isWide}>
        <View style={styles.panes}>
          {!isListHidden && (
            <View style={styles.pane}>
              <QueryView query={optionsQuery} isPending={pages.isPending}>
                {(options) => (
                  <ReelList
                    {...filterState}
                    pages={pages}
                    options={options}
                    selection={selection}
                    openReelId={reelId}
                    onOpen={showReel}
                  />
                )}
              </QueryView>
            </View>
          )}
          {(isListHidden || (isWide && !isSelecting)) && (
            <View style={styles.pane}>
              <ReelPane openReel={openReel} hasTitle={!isListHidden} />
            </View>
          )}
        </View>
      </Screen>
    </ReelSheetHost>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  pane: { flex: 1 },
});
