import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/utils/database/use-database-query';

import type { JobPlan } from './plan/job-plan';
import { findJobPlan } from './plan/plan-queries';

/** The data is null when the job does not exist. A screen and its sheets share the query. */
export function useJobPlan(jobId: number): UseQueryResult<JobPlan | null> {
  return useDatabaseQuery(['jobPlan', jobId], (session) => findJobPlan(session, jobId));
}
