import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useOverlayState } from '@/components/overlays/OverlayProvider';
import { useSave, useSaveOperation } from '@/components/use-save';

import { type JobPlan, needsPlanning } from '../plan/job-plan';
import { planJob, releaseUnfitCuts } from '../plan/plan-records';

/** Progress is rounded to this many steps, so that rendering does not slow the search. */
const PROGRESS_STEP_COUNT = 10;

export interface Planner {
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
  /** Finds other reels for the cuts that no longer fit. */
  planAgain: () => Promise<void>;
}

/** Plans new and changed runs. It waits while a sheet is open, to plan its runs together. */
export function usePlanner(plan: JobPlan): Planner {
  const isFocused = useIsFocused();
  const { isSheetOpen } = useOverlayState();
  const save = useSave();
  const saveOperation = useSaveOperation({ isIdempotent: true });
  const isRunningRef = useRef(false);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const jobId = plan.job.id;

  function reportProgress(fraction: number): void {
    setProgress(Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  const startPlanning = useEffectEvent(() => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void saveOperation((database) => planJob(database, jobId, reportProgress)).then((result) => {
      isRunningRef.current = false;
      setProgress(0);
      setHasFailed(!result.isSaved);
    });
  });
  const canStart = isFocused && !isSheetOpen && !hasFailed;
  useEffect(() => {
    if (canStart && needsPlanning(plan)) startPlanning();
  }, [canStart, plan]);

  async function planAgain(): Promise<void> {
    const { isSaved } = await save((transaction) => releaseUnfitCuts(transaction, jobId));
    if (isSaved) setHasFailed(false);
  }

  return { progress, hasFailed, planAgain };
}
