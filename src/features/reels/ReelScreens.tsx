import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Archive from 'lucide-react-native/icons/archive';
import ListIcon from 'lucide-react-native/icons/list';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import type { Reel } from '@/utils/database/schema/reels';
import { navigateBack } from '@/utils/navigation';

import { ReelDetail } from './detail/ReelDetail';
import { ReelList } from './list/ReelList';
import { useReelFilter } from './list/use-reel-filter';
import { ReelSheetHost } from './sheets/ReelSheetHost';
import { useReel } from './use-reel';

/**
 * A wide window shows the list beside the selected reel, and a narrow one shows the reel alone. The
 * reel keeps its position in the tree, so that a change of width does not close its sheets.
 */
function ReelBrowser({ initialReelId }: { initialReelId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const [selectedReelId, setSelectedReelId] = useState(initialReelId);
  const { data: selectedReel } = useReel(selectedReelId);
  // Held here, because a narrow window unmounts the list.
  const filterState = useReelFilter();
  const [isArchived, setIsArchived] = useState(false);
  const openReel = useCallback(
    ({ id }: Reel) => (isWide ? setSelectedReelId(id) : router.navigate(`/reels/${id}`)),
    [isWide],
  );
  const archiveToggle = (
    <TitleBarButton
      label={t(isArchived ? 'reels.list.title' : 'reels.list.archived')}
      icon={isArchived ? ListIcon : Archive}
      onPress={() => setIsArchived(!isArchived)}
    />
  );

  const isSingleReel = !isWide && selectedReelId !== null;
  const isListRoute = initialReelId === null;
  // Back returns to the list when a reel that was selected in a wide window has replaced it.
  usePreventRemove(isFocused && isSingleReel && isListRoute, () => setSelectedReelId(null));

  function closeDeletedReel({ id }: Reel): void {
    if (isSingleReel && !isListRoute) navigateBack();
    else if (id === selectedReelId) setSelectedReelId(null);
  }

  const listTitle = t(isArchived ? 'reels.list.archived' : 'reels.list.title');
  const reelTitle = selectedReel?.name ?? t('reels.detail.title');

  return (
    <ReelSheetHost onDeleted={closeDeletedReel}>
      <Screen
        isTabRoot={isListRoute && !isSingleReel}
        title={isSingleReel ? reelTitle : listTitle}
        trailing={!isSingleReel && archiveToggle}
        isScrollable={false}
        isFullWidth={isWide}
      >
        <View style={styles.panes}>
          {!isSingleReel && (
            <ReelList
              {...filterState}
              isArchived={isArchived}
              selectedReelId={selectedReelId}
              onOpen={openReel}
            />
          )}
          {(isWide || isSingleReel) && (
            <View style={styles.detailPane}>
              {selectedReelId === null ? (
                <EmptyState
                  icon={Pointer}
                  title={t('reels.list.select')}
                  message={t('reels.list.selectHint')}
                />
              ) : (
                <ReelDetail key={selectedReelId} reelId={selectedReelId} />
              )}
            </View>
          )}
        </View>
      </Screen>
    </ReelSheetHost>
  );
}

export function ReelListScreen(): ReactNode {
  return <ReelBrowser initialReelId={null} />;
}

export function ReelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReelBrowser key={id} initialReelId={id} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  detailPane: { flex: 1.15 },
});
