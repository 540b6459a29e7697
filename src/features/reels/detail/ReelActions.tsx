import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Reel } from '@/utils/database/schema/reels';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useOpenReelSheet } from '../sheets/ReelSheetHost';
import { useArchiveReels } from '../use-archive-reels';
import { useReelCommands } from '../use-reel-commands';

interface ReelActionsProps extends Pick<Reel, 'id' | 'name' | 'photoFileName'> {
  isArchived: boolean;
  isEmpty: boolean;
}

export const ReelActions = memo(function ReelActions({
  isArchived,
  isEmpty,
  ...reel
}: ReelActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { duplicateReel } = useReelCommands();
  const archiveReels = useArchiveReels();
  const openSheet = useOpenReelSheet();

  if (isArchived) {
    return (
      <>
        <Notice message={t('reels.detail.archived')} />
        <Button
          label={t('reels.actions.unarchive')}
          icon="archive-restore"
          variant="primary"
          size="large"
          isLocked={isLocked}
          onPress={() => runPremium(() => archiveReels([reel.id], false))}
        />
      </>
    );
  }
  return (
    <>
      {isEmpty && (
        <Button
          label={t('reels.actions.replace')}
          icon="refresh-cw"
          variant="primary"
          size="large"
          isLocked={isLocked}
          onPress={() => openSheet('replace', reel)}
        />
      )}
      <Button
        label={t('reels.actions.use')}
        icon="scissors"
        variant={isEmpty ? 'secondary' : 'primary'}
        size={isEmpty ? 'regular' : 'large'}
        isLocked={isLocked}
        onPress={() => openSheet('use', reel)}
      />
      <Grid maxColumnCount={2}>
        <Button
          label={t('reels.actions.correct')}
          icon="check-check"
          isLocked={isLocked}
          onPress={() => openSheet('correct', reel)}
        />
        <Button
          label={t('reels.actions.remeasure')}
          icon="ruler"
          isLocked={isLocked}
          onPress={() => openSheet('remeasure', reel)}
        />
        <Button
          label={t('reels.actions.duplicate')}
          icon="copy"
          isLocked={isLocked}
          onPress={() => runPremium(() => duplicateReel(reel))}
        />
        <Button
          label={t('common.edit')}
          icon="pencil"
          isLocked={isLocked}
          onPress={() => runPremium(() => router.navigate(`/reels/${reel.id}/edit`))}
        />
      </Grid>
    </>
  );
});
