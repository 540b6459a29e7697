import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SaveToFolderButton } from '@/components/controls/SaveToFolderButton';
import { FileCard } from '@/components/layout/FileCard';

import { OperationStatus } from './OperationStatus';
import type { OperationKind, OperationState } from './use-operation';

const APPEARANCES = {
  backUp: { badge: Shield, button: { icon: Share, variant: 'primary', size: 'large' } },
  restore: { badge: ArchiveRestore, button: { icon: FolderOpen } },
  takeBack: { badge: RotateCcw, button: { icon: Undo2 } },
} as const;

interface OperationCardProps {
  kind: OperationKind;
  title: string;
  description: string;
  /** The screen's latest operation, which may belong to another card. */
  state: OperationState | null;
  onStart: () => unknown;
  onSaveToFolder?: () => unknown;
  children?: ReactNode;
}

export function OperationCard({
  kind,
  title,
  description,
  state,
  onStart,
  onSaveToFolder,
  children,
}: OperationCardProps): ReactNode {
  const { t } = useTranslation();
  const { badge, button } = APPEARANCES[kind];
  const isDisabled = state?.status === 'running';
  return (
    <FileCard icon={badge} title={title} description={description}>
      {children}
      {state?.kind === kind && <OperationStatus state={state} />}
      <Button
        {...button}
        label={t(`backup.${kind}.action`)}
        isDisabled={isDisabled}
        onPress={onStart}
      />
      {onSaveToFolder && (
        <SaveToFolderButton
          subject={t('backup.title')}
          isDisabled={isDisabled}
          onPress={onSaveToFolder}
        />
      )}
    </FileCard>
  );
}
