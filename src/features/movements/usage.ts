import type { Session } from '@/utils/database/database';
import { roundLengthMm } from '@/utils/units';

import type { DateRange } from './filters/date-range';

/** Jobs per page. Summing only a page keeps the cost independent of the history's length. */
export const USAGE_PAGE_SIZE = 6;

export interface CableTypeUsage {
  cableTypeKey: string;
  /** The latest spelling in the job. Null for reels without a cable type. */
  cableType: string | null;
  usedMm: number;
  useCount: number;
}

export interface JobUsage {
  jobKey: string;
  /** The latest spelling. Null for the uses without a job. */
  job: string | null;
  usedMm: number;
  useCount: number;
  /** Ordered by descending length. */
  cableTypes: CableTypeUsage[];
}

export interface UsageFilter {
  dateRange: DateRange | null;
  /** Null matches every job. */
  jobKey: string | null;
}

type Job = Pick<JobUsage, 'jobKey' | 'job'>;

const ALL_TIME: DateRange = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

const STANDING_USES = `movements INDEXED BY standing_uses_by_job
  WHERE type = 'used' AND undone_at IS NULL`;

/** Skips through the index from key to key, and seeks each job's latest use in the range. */
const LIST_JOBS_SQL = `
  WITH RECURSIVE job_keys(key) AS (
    SELECT ''
    UNION ALL
    SELECT (SELECT min(job_key) FROM ${STANDING_USES} AND job_key > key)
    FROM job_keys WHERE key NOT NULL
  )
  SELECT job_key, job FROM movements
  WHERE sequence IN (
    SELECT (
      SELECT sequence FROM ${STANDING_USES} AND job_key = key AND created_at >= ? AND created_at < ?
      ORDER BY created_at DESC LIMIT 1
    ) FROM job_keys
  )
  ORDER BY job_key = '', sequence DESC`;

const SUM_CABLE_TYPES_SQL = `
  SELECT totals.cable_type_key, latest.cable_type, used_mm, use_count
  FROM (
    SELECT cable_type_key, sum(entered_mm) AS used_mm, count(*) AS use_count,
      max(sequence) AS latest_sequence
    FROM ${STANDING_USES} AND job_key = ? AND created_at >= ? AND created_at < ?
    GROUP BY cable_type_key
  ) AS totals
  JOIN movements AS latest ON latest.sequence = latest_sequence
  ORDER BY used_mm DESC, totals.cable_type_key`;

async function listJobs(session: Session, filter: UsageFilter): Promise<Job[]> {
  const { from, to } = filter.dateRange ?? ALL_TIME;
  const rows = await session.execute(LIST_JOBS_SQL, [from, to]);
  return rows
    .map(([jobKey, job]) => ({ jobKey: String(jobKey), job: job as string | null }))
    .filter(({ jobKey }) => filter.jobKey === null || jobKey === filter.jobKey);
}

async function sumJobUsage(
  session: Session,
  job: Job,
  dateRange: DateRange | null,
): Promise<JobUsage> {
  const { from, to } = dateRange ?? ALL_TIME;
  const rows = await session.execute(SUM_CABLE_TYPES_SQL, [job.jobKey, from, to]);
  const cableTypes = rows.map(([cableTypeKey, cableType, usedMm, useCount]) => ({
    cableTypeKey: String(cableTypeKey),
    cableType: cableType as string | null,
    usedMm: roundLengthMm(Number(usedMm)),
    useCount: Number(useCount),
  }));
  return {
    ...job,
    usedMm: roundLengthMm(cableTypes.reduce((sum, { usedMm }) => sum + usedMm, 0)),
    useCount: cableTypes.reduce((sum, { useCount }) => sum + useCount, 0),
    cableTypes,
  };
}

/**
 * Sums the entered lengths of the uses that are not undone, by job and cable type.
 * The job with the latest use is first, and the uses without a job are last.
 */
export async function listUsage(session: Session, filter: UsageFilter): Promise<JobUsage[]> {
  const jobs = await listJobs(session, filter);
  return Promise.all(jobs.map((job) => sumJobUsage(session, job, filter.dateRange)));
}

/** Returns up to `USAGE_PAGE_SIZE` entries of `listUsage` that follow `lastRow`. */
export async function listUsagePage(
  session: Session,
  filter: UsageFilter,
  lastRow: Job | null,
): Promise<JobUsage[]> {
  const jobs = await listJobs(session, filter);
  const startIndex = lastRow ? jobs.findIndex((job) => job.jobKey === lastRow.jobKey) + 1 : 0;
  const pageJobs = jobs.slice(startIndex, startIndex + USAGE_PAGE_SIZE);
  return Promise.all(pageJobs.map((job) => sumJobUsage(session, job, filter.dateRange)));
}
