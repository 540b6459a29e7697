import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { findOpenJob, type JobProgress } from './job-list';

/** Returns the job that Home points to: null when there is none, and undefined while it loads. */
export function useOpenJob(): JobProgress | null | undefined {
  return useDatabaseQuery(['openJob'], findOpenJob).data;
}
