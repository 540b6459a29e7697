import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Grid } from '@/components/layout/Grid';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { JobPlan } from '../plan/job-plan';
import { RunSheet } from './RunSheet';

export function RunButtons({ plan }: { plan: JobPlan }): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  return (
    <Grid>
      <Button
        label={t('jobs.run.addRuns')}
        icon="plus"
        variant={plan.runs.length === 0 ? 'primary' : 'secondary'}
        onPress={() => showSheet((onClosed) => <RunSheet initialPlan={plan} onClosed={onClosed} />)}
      />
      <Button
        label={t('jobs.run.importList')}
        icon="file-spreadsheet"
        onPress={() => router.push({ pathname: '/schedule', params: { jobId: plan.job.id } })}
      />
    </Grid>
  );
}
