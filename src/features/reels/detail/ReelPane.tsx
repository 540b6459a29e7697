import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { EmptyState } from '@/components/layout/EmptyState';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReelDetail, ReelOverview } from './ReelDetail';
import { ReelTitleButtons } from './ReelTitleButtons';
import type { OpenReel } from './use-open-reel';

interface ReelPaneProps {
  openReel: OpenReel;
  /** False when the screen's title bar names the reel. */
  hasTitle: boolean;
}

/** The open reel, beside the list. */
export function ReelPane({ openReel: { reelId, query }, hasTitle }: ReelPaneProps): ReactNode {
  const { t } = useTranslation();
  if (reelId === undefined) {
    return (
      <EmptyState
        icon="pointer"
        title={t('reels.list.select')}
        message={t('reels.list.selectHint')}
      />
    );
  }
  const reel = query.data;
  return (
    <ReelDetail key={reelId} reelId={reelId} reelQuery={query}>
      {reel && hasTitle && (
        <View style={styles.titleRow}>
          <Text variant="title" role="heading" aria-level={2} style={styles.title}>
            {reel.name}
          </Text>
          <ReelTitleButtons reelId={reel.id} />
        </View>
      )}
      {reel && <ReelOverview reel={reel} />}
    </ReelDetail>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
