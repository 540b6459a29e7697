import { eq } from 'drizzle-orm';

import { deleteName } from '@/features/catalog/name-changes';
import type { Slack } from '@/features/reservations/cut-length';
import type { Transaction } from '@/utils/database/database';
import { jobs } from '@/utils/database/schema/catalog';
import { cutRuns } from '@/utils/database/schema/cut-plan';

import type { Job } from './job-plan';
import { releaseUnfitCuts } from './plan-records';

export type JobChanges = Partial<Slack & Pick<Job, 'locationId'>>;

export async function updateJob(
  transaction: Transaction,
  jobId: number,
  changes: JobChanges,
): Promise<void> {
  await transaction.update(jobs).set(changes).where(eq(jobs.id, jobId));
  await releaseUnfitCuts(transaction, jobId);
}

/** A finished job keeps its plan, and reserves nothing. */
export async function finishJob(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.update(jobs).set({ finishedAt: Date.now() }).where(eq(jobs.id, jobId));
}

/** The job gives up the cable that other jobs have reserved since it was finished. */
export async function reopenJob(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.update(jobs).set({ finishedAt: null }).where(eq(jobs.id, jobId));
  await releaseUnfitCuts(transaction, jobId);
}

/** A foreign key rejects the deletion of a job that has movements. */
export async function deleteJob(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.delete(cutRuns).where(eq(cutRuns.jobId, jobId));
  await deleteName(transaction, 'job', jobId);
}
