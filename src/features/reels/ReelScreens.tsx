import { router, useLocalSearchParams } from 'expo-router';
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
import { ReelSheetHost } from './sheets/ReelSheetHost';
import { useReel } from './use-reel';

function SingleReel({ reelId }: { reelId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: reel } = useReel(reelId);
  return (
    <Screen title={reel?.name ?? t('reels.detail.title')} isScrollable={false}>
      <ReelDetail reelId={reelId} />
    </Screen>
  );
}

/** A wide window shows the list beside the selected reel, and a narrow one shows either. */
function ReelBrowser({ initialReelId }: { initialReelId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [selectedReelId, setSelectedReelId] = useState(initialReelId);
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

  const isSingleReel = !isWide && initialReelId !== null && selectedReelId !== null;

  function closeDeletedReel({ id }: Reel): void {
    if (isSingleReel) navigateBack();
    else if (id === selectedReelId) setSelectedReelId(null);
  }

  return (
    <ReelSheetHost onDeleted={closeDeletedReel}>
      {isSingleReel ? (
        <SingleReel reelId={selectedReelId} />
      ) : (
        <Screen
          title={t(isArchived ? 'reels.list.archived' : 'reels.list.title')}
          trailing={archiveToggle}
          isScrollable={false}
          isFullWidth={isWide}
        >
          <View style={styles.panes}>
            <ReelList
              isArchived={isArchived}
              selectedReelId={isWide ? selectedReelId : null}
              onOpen={openReel}
            />
            {isWide && (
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
      )}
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
