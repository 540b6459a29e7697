import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { SaveToFolderButton } from '@/components/controls/SaveToFolderButton';
import { FileCard } from '@/components/layout/FileCard';
import { useTranslation } from '@/utils/i18n/use-translation';

import { OperationStatus } from './OperationStatus';
import type { OperationKind, OperationState } from './use-operation';

const APPEARANCES = {
  backUp: { badge: 'shield', button: { icon: 'share', variant: 'primary', size: 'large' } },
  restore: { badge: 'archive-restore', button: { icon: 'folder-open' } },
  takeBack: { badge: 'rotate-ccw', button: { icon: 'undo-2' } },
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
