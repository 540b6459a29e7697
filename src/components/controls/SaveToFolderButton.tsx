import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileService } from '@/utils/files/file-service-context';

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
  return <Button {...props} icon={FolderDown} label={label} spokenLabel={`${label}, ${subject}`} />;
}
