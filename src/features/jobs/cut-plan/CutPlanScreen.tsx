import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { ChecklistScreen } from './checklist/ChecklistScreen';
import { DraftScreen } from './draft/DraftScreen';
import { readCutPlan } from './plan-queries';

export function CutPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['cutPlan'], readCutPlan);
  if (query.isSuccess) {
    const plan = query.data;
    return plan.isPlanned ? <ChecklistScreen plan={plan} /> : <DraftScreen plan={plan} />;
  }
  return (
    <Screen title={t('cutPlan.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
