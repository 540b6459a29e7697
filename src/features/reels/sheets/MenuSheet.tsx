import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/controls/Button';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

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
      icon: Truck,
      isLocked,
      onPress: () => openSheet('move', reel),
    },
    {
      label: t('reels.actions.duplicate'),
      icon: Copy,
      isLocked,
      onPress: () => runPremium(() => duplicateReel(reel)),
    },
    {
      label: t(isArchived ? 'reels.actions.unarchive' : 'reels.actions.archive'),
      icon: isArchived ? ArchiveRestore : Archive,
      isLocked,
      onPress: () => runPremium(() => archiveReels([reel.id], !isArchived)),
    },
    { label: t('common.delete'), icon: Trash, variant: 'danger', onPress: deleteReel },
  ];
  const title = `${reel.name} · ${t('reels.number', { number: reel.number })}`;
  return <ActionSheet title={title} actions={actions} onClosed={onClosed} />;
}
