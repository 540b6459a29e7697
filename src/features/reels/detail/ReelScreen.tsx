import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { ReelSheetHost } from '../sheets/ReelSheetHost';
import { ReelDetail, ReelOverview } from './ReelDetail';
import { ReelTitleButtons } from './ReelTitleButtons';
import { useOpenReel } from './use-open-reel';

function ReelScreenContent({ routeReelId }: { routeReelId: string }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { reelId = routeReelId, query, showSuccessor } = useOpenReel(routeReelId);
  const reel = query.data;
  const overview = reel && <ReelOverview reel={reel} />;
  return (
    <ReelSheetHost onDeleted={navigateBack} onReplaced={showSuccessor}>
      <Screen
        title={reel?.name ?? t('reels.detail.title')}
        trailing={reel && <ReelTitleButtons reelId={reel.id} />}
        aside={isWide && overview}
        isScrollable={false}
      >
        <ReelDetail key={reelId} reelId={reelId} reelQuery={query}>
          {!isWide && overview}
        </ReelDetail>
      </Screen>
    </ReelSheetHost>
  );
}

/** One reel. A wide window shows its history in a second pane. */
export function ReelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReelScreenContent key={id} routeReelId={id} />;
}
