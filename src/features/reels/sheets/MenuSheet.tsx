import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { useReelCommands } from '../use-reel-commands';
import type { ReelSheetProps } from './sheet-props';

export function MenuSheet({ reel, onClosed, openSheet, onDeleted }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { duplicateReel, toggleArchived, confirmDelete } = useReelCommands();
  const sheet = useSheet(onClosed);
  const isArchived = reel.archivedAt !== null;

  async function runAfterClosing(premiumAction: () => unknown): Promise<void> {
    await sheet.close();
    runPremium(premiumAction);
  }

  async function deleteAndClose(): Promise<void> {
    if (!(await confirmDelete(reel))) return;
    await sheet.close();
    onDeleted?.(reel);
  }

  return (
    <Sheet controller={sheet} title={reel.name}>
      <Button
        label={t('reels.actions.duplicate')}
        icon={Copy}
        isLocked={isLocked}
        onPress={() => runAfterClosing(() => duplicateReel(reel))}
      />
      <Button
        label={t('reels.actions.copies')}
        icon={CopyPlus}
        isLocked={isLocked}
        onPress={() => sheet.close().then(() => openSheet('copies', reel))}
      />
      <Button
        label={t(isArchived ? 'reels.actions.unarchive' : 'reels.actions.archive')}
        icon={isArchived ? ArchiveRestore : Archive}
        isLocked={isLocked}
        onPress={() => runAfterClosing(() => toggleArchived(reel))}
      />
      <Button label={t('common.delete')} icon={Trash} variant="danger" onPress={deleteAndClose} />
    </Sheet>
  );
}
