import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useSaveOperation } from '@/components/use-save';

import { planPendingCuts } from './plan-pending-cuts';

/** Progress is rounded to this many steps, so that rendering does not slow the search. */
const PROGRESS_STEP_COUNT = 10;

/** Plans the cuts that are not done, and shows the progress of the search. */
export function PlanButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const saveOperation = useSaveOperation();
  const [progress, setProgress] = useState<number | null>(null);

  function reportProgress(fraction: number): void {
    setProgress(Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  async function runPlanner(): Promise<void> {
    setProgress(0);
    await saveOperation((database) => planPendingCuts(database, reportProgress));
    setProgress(null);
  }

  if (progress !== null) return <ProgressBar label={t('cutPlan.planning')} fraction={progress} />;
  return <Button label={label} icon={Scissors} variant="primary" onPress={runPlanner} />;
}
