import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useTranslation } from '@/utils/i18n/use-translation';

import { isDone, type Job, type JobPlan, needsPlanning } from '../plan/job-plan';
import type { PlanStatus } from '../plan/plan-status';
import { useJobCommands } from '../use-job-commands';
import type { Planner } from './use-planner';

type NextStep = 'reopen' | 'wait' | 'planAgain' | 'finish';

/** Returns null while the next step is to add runs or to make cuts. */
export function getNextStep(plan: JobPlan, status: PlanStatus, planner: Planner): NextStep | null {
  if (plan.job.finishedAt !== null) return 'reopen';
  if (needsPlanning(plan)) return planner.hasFailed ? 'planAgain' : 'wait';
  if (status.isOutdated) return 'planAgain';
  return plan.cuts.length > 0 && plan.cuts.every(isDone) ? 'finish' : null;
}

interface NextStepControlProps {
  step: NextStep;
  job: Job;
  planner: Planner;
}

export function NextStepControl({ step, job, planner }: NextStepControlProps): ReactNode {
  const { t } = useTranslation();
  const { toggleFinished } = useJobCommands(job);
  switch (step) {
    case 'reopen':
      return <Button label={t('jobs.finish.reopen')} icon="rotate-ccw" onPress={toggleFinished} />;
    case 'wait':
      return <ProgressBar label={t('jobs.plan.planning')} fraction={planner.progress} />;
    case 'planAgain':
      return (
        <Button
          label={t('jobs.plan.again')}
          icon="scissors"
          variant="primary"
          onPress={planner.planAgain}
        />
      );
    case 'finish':
      return (
        <Button
          label={t('jobs.finish.action')}
          icon="check"
          variant="primary"
          onPress={toggleFinished}
        />
      );
  }
}
