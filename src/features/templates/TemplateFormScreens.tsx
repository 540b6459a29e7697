import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { FallbackScreen } from '@/components/layout/FallbackScreen';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { useTranslation } from '@/utils/i18n/use-translation';

import { TemplateForm } from './TemplateForm';
import { useTemplates } from './use-templates';

export function NewTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('templates.create');
  return (
    <PremiumRoute title={title}>
      <TemplateForm title={title} />
    </PremiumRoute>
  );
}

export function EditTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplates();
  const template = query.data?.find((candidate) => candidate.id === id);
  const title = t('templates.edit');

  if (!template) {
    const action = { label: t('templates.title'), onPress: () => router.dismissTo('/templates') };
    return (
      <FallbackScreen title={title} query={query}>
        <EmptyState icon="unlink" title={t('templates.missing')} action={action} />
      </FallbackScreen>
    );
  }
  return (
    <PremiumRoute title={title}>
      <TemplateForm title={title} template={template} />
    </PremiumRoute>
  );
}
