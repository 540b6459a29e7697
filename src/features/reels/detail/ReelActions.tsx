import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Reel } from '@/utils/database/schema/reels';

import { useOpenReelSheet } from '../sheets/ReelSheetHost';
import { useArchiveReels } from '../use-archive-reels';
import { useReelCommands } from '../use-reel-commands';

export function ReelActions({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { duplicateReel } = useReelCommands();
  const archiveReels = useArchiveReels();
  const openSheet = useOpenReelSheet();

  if (reel.archivedAt !== null) {
    return (
      <>
        <Notice message={t('reels.detail.archived')} />
        <Button
          label={t('reels.actions.unarchive')}
          icon={ArchiveRestore}
          variant="primary"
          size="large"
          isLocked={isLocked}
          onPress={() => runPremium(() => archiveReels([reel.id], false))}
        />
      </>
    );
  }
  const isEmpty = reel.currentLengthMm === 0;
  return (
    <>
      {isEmpty && (
        <Button
          label={t('reels.actions.replace')}
          icon={RefreshCw}
          variant="primary"
          size="large"
          isLocked={isLocked}
          onPress={() => openSheet('replace', reel)}
        />
      )}
      <Button
        label={t('reels.actions.use')}
        icon={Scissors}
        variant={isEmpty ? 'secondary' : 'primary'}
        size={isEmpty ? 'regular' : 'large'}
        isLocked={isLocked}
        onPress={() => openSheet('use', reel)}
      />
      <Grid maxColumnCount={2}>
        <Button
          label={t('reels.actions.correct')}
          icon={CheckCheck}
          isLocked={isLocked}
          onPress={() => openSheet('correct', reel)}
        />
        <Button
          label={t('reels.actions.remeasure')}
          icon={Ruler}
          isLocked={isLocked}
          onPress={() => openSheet('remeasure', reel)}
        />
        <Button
          label={t('reels.actions.duplicate')}
          icon={Copy}
          isLocked={isLocked}
          onPress={() => runPremium(() => duplicateReel(reel))}
        />
        <Button
          label={t('common.edit')}
          icon={Pencil}
          isLocked={isLocked}
          onPress={() => runPremium(() => router.navigate(`/reels/${reel.id}/edit`))}
        />
      </Grid>
    </>
  );
}
