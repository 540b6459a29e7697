import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { useTranslation } from '@/utils/i18n/use-translation';

export function NoTemplates({ action }: { action?: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="layers"
      title={t('templates.empty.title')}
      message={t('templates.empty.message')}
      action={action}
    />
  );
}
