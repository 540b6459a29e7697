import { NO_NAME_ID } from '@/features/catalog/names';
import type { DateRange } from '@/features/movements/filters/date-range';
import { type JobUsage, listUsedJobs, sumJobUsages } from '@/features/movements/usage';
import { SERVES_RUN_SQL } from '@/features/reservations/done-cuts';
import type { Session } from '@/utils/database/database';
import { IS_USE_OF_CUT_SQL } from '@/utils/database/schema/cut-plan';
import { matchesSearch } from '@/utils/text';

/** Summing only a page of jobs keeps the cost independent of the history's length. */
export const JOB_PAGE_SIZE = 12;

export interface JobProgress {
  id: number;
  name: string;
  isFinished: boolean;
  doneCount: number;
  cutCount: number;
}

/** The entry with `NO_NAME_ID` has an empty name, and holds the uses without a job. */
export type ListedJob = JobProgress & Pick<JobUsage, 'usedMm' | 'useCount'>;

export interface JobListFilter {
  dateRange: DateRange | null;
  search: string;
}

const NO_JOB = { id: NO_NAME_ID, name: '', isFinished: false, doneCount: 0, cutCount: 0 };

const RUN_PROGRESS_SQL = `
  SELECT cut_runs.job_id, count(movements.sequence) AS done_count,
    max(0, quantity - count(movements.sequence) FILTER (WHERE ${SERVES_RUN_SQL})) AS pending_count
  FROM cut_runs
  LEFT JOIN planned_cuts ON planned_cuts.run_id = cut_runs.id
  LEFT JOIN movements ON ${IS_USE_OF_CUT_SQL}
  GROUP BY cut_runs.id`;

/** The newest of the jobs without a use come first, then the others by their latest use. */
const LIST_JOBS_SQL = `
  SELECT id, name, finished_at NOT NULL, coalesce(done_count, 0), coalesce(cut_count, 0), (
    SELECT max(occurred_at) FROM movements INDEXED BY standing_uses_by_job
    WHERE type = 'used' AND removed_at IS NULL AND job_id = jobs.id
  ) AS last_used_at
  FROM jobs LEFT JOIN (
    SELECT job_id AS id, sum(done_count) AS done_count, sum(done_count + pending_count) AS cut_count
    FROM (${RUN_PROGRESS_SQL}) GROUP BY job_id
  ) USING (id)
  ORDER BY last_used_at NOT NULL, last_used_at DESC, id DESC`;

async function listJobs(session: Session): Promise<(JobProgress & { isUsed: boolean })[]> {
  const rows = await session.execute(LIST_JOBS_SQL);
  return rows.map(([id, name, isFinished, doneCount, cutCount, lastUsedAt]) => ({
    id: Number(id),
    name: String(name),
    isFinished: isFinished === 1,
    doneCount: Number(doneCount),
    cutCount: Number(cutCount),
    isUsed: lastUsedAt !== null,
  }));
}

function hasCutsToMake({ isFinished, doneCount, cutCount }: JobProgress): boolean {
  return !isFinished && doneCount < cutCount;
}

function getGroupIndex(job: JobProgress): number {
  if (job.isFinished) return 3;
  if (job.id === NO_NAME_ID) return 2;
  return hasCutsToMake(job) ? 0 : 1;
}

/** A date range hides the jobs without a use in it, except the open ones that have work ahead. */
async function listMatchingJobs(
  session: Session,
  { dateRange, search }: JobListFilter,
): Promise<JobProgress[]> {
  const [usedJobs, allJobs] = await Promise.all([
    listUsedJobs(session, dateRange),
    listJobs(session),
  ]);
  const usedIds = new Set(usedJobs.map(({ jobId }) => jobId));
  const jobs: JobProgress[] = allJobs.filter((job) => {
    const hasWorkAhead = hasCutsToMake(job) || (!job.isFinished && !job.isUsed);
    return dateRange === null || usedIds.has(job.id) || hasWorkAhead;
  });
  if (usedIds.has(NO_NAME_ID)) jobs.push(NO_JOB);
  return jobs
    .filter((job) => search === '' || matchesSearch(job.name, search))
    .sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
}

/**
 * Returns the page after `lastRow`, with each job's usage in the date range. The order is: open jobs
 * with cuts to make, other open jobs, the uses without a job, finished jobs.
 */
export async function listJobPage(
  session: Session,
  filter: JobListFilter,
  lastRow: JobProgress | null,
): Promise<ListedJob[]> {
  const jobs = await listMatchingJobs(session, filter);
  const startIndex = lastRow ? jobs.findIndex((job) => job.id === lastRow.id) + 1 : 0;
  const pageJobs = jobs
    .slice(startIndex, startIndex + JOB_PAGE_SIZE)
    .map((job) => ({ ...job, jobId: job.id, job: job.name }));
  return sumJobUsages(session, pageJobs, filter.dateRange);
}

/** Of the open jobs with cuts to make, returns the one with the latest use, or else the newest. */
export async function findOpenJob(session: Session): Promise<JobProgress | null> {
  const jobs = (await listJobs(session)).filter(hasCutsToMake);
  return jobs.find((job) => job.isUsed) ?? jobs[0] ?? null;
}
