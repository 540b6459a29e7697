import { memo, type ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ShareReelButton } from '../reports/ShareReelButton';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';

/** The buttons beside a reel's name. */
export const ReelTitleButtons = memo(function ReelTitleButtons({
  reelId,
}: {
  reelId: string;
}): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenReelSheet();
  return (
    <>
      <ShareReelButton reelId={reelId} />
      <IconButton
        label={t('reels.actions.more')}
        icon="ellipsis"
        onPress={() => openSheet('menu', { id: reelId })}
      />
    </>
  );
});
