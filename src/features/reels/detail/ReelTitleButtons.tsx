import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Reel } from '@/utils/database/schema/reels';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ShareReelButton } from '../reports/ShareReelButton';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';

/** The buttons beside a reel's name. */
export function ReelTitleButtons({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenReelSheet();
  return (
    <>
      <ShareReelButton reel={reel} />
      <IconButton
        label={t('reels.actions.more')}
        icon="ellipsis"
        onPress={() => openSheet('menu', reel)}
      />
    </>
  );
}
