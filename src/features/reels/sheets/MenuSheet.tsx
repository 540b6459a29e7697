import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/controls/Button';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useArchiveReels } from '../use-archive-reels';
import { useReelCommands } from '../use-reel-commands';
import { ActionSheet } from './ActionSheet';
import type { ReelSheetProps } from './sheet-props';

export function MenuSheet({ reel, onClosed, openSheet, onDeleted }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { duplicateReel, confirmDelete } = useReelCommands();
  const archiveReels = useArchiveReels();
  const isArchived = reel.archivedAt !== null;

  async function deleteReel(): Promise<void> {
    if (await confirmDelete(reel)) onDeleted?.(reel);
  }

  const actions: ButtonProps[] = [
    {
      label: t('reels.actions.move'),
      icon: 'truck',
      isLocked,
      onPress: () => openSheet('move', reel),
    },
    {
      label: t('reels.actions.duplicate'),
      icon: 'copy',
      isLocked,
      onPress: () => runPremium(() => duplicateReel(reel)),
    },
    {
      label: t(isArchived ? 'reels.actions.unarchive' : 'reels.actions.archive'),
      icon: isArchived ? 'archive-restore' : 'archive',
      isLocked,
      onPress: () => runPremium(() => archiveReels([reel.id], !isArchived)),
    },
    { label: t('common.delete'), icon: 'trash', variant: 'danger', onPress: deleteReel },
  ];
  const title = `${reel.name} · ${t('reels.number', { number: reel.number })}`;
  return <ActionSheet title={title} actions={actions} onClosed={onClosed} />;
}
