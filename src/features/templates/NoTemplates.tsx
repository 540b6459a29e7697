import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';

export function NoTemplates({ action }: { action?: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Layers}
      title={t('templates.empty.title')}
      message={t('templates.empty.message')}
      action={action}
    />
  );
}
