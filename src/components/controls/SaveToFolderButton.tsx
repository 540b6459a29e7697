import type { ReactNode } from 'react';

import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

import { Button, type ButtonProps } from './Button';

interface SaveToFolderButtonProps extends Pick<ButtonProps, 'isDisabled' | 'onPress'> {
  /** Names the file's contents for screen readers. */
  subject: string;
}

/** The alternative to the share sheet. Renders nothing where the share sheet saves to a folder. */
export function SaveToFolderButton({ subject, ...props }: SaveToFolderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { canSaveToDirectory } = useFileService();
  if (!canSaveToDirectory) return null;
  const label = t('common.saveToFolder');
  return (
    <Button {...props} icon="folder-down" label={label} spokenLabel={`${label}, ${subject}`} />
  );
}
