import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Grid } from '@/components/layout/Grid';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { MoveSheet } from '@/features/reels/sheets/MoveSheet';
import { useArchiveReels } from '@/features/reels/use-archive-reels';
import { useTranslation } from '@/utils/i18n/use-translation';

export function MissingReelActions({ reelIds }: { reelIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const archiveReels = useArchiveReels();
  const showSheet = useShowSheet();

  function openMoveSheet(): void {
    showSheet((onClosed) => <MoveSheet reelIds={reelIds} onClosed={onClosed} />);
  }

  return (
    <Grid>
      <Button
        label={t('reels.actions.move')}
        icon="truck"
        isLocked={isLocked}
        onPress={() => runPremium(openMoveSheet)}
      />
      <Button
        label={t('reels.actions.archive')}
        icon="archive"
        isLocked={isLocked}
        onPress={() => runPremium(() => archiveReels(reelIds, true))}
      />
    </Grid>
  );
}
