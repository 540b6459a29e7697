import { NO_NAME_ID } from '@/features/catalog/names';
import { BILLED_MM_SQL } from '@/features/ledger/returns';
import type { Session } from '@/utils/database/database';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import type { DateRange } from './filters/date-range';

export interface CableTypeUsage {
  /** Null for reels without a cable type. */
  cableType: string | null;
  usedMm: number;
  useCount: number;
}

export interface JobUsage {
  /** `NO_NAME_ID` for the uses without a job. */
  jobId: number;
  job: string | null;
  usedMm: number;
  useCount: number;
  /** Ordered by descending length. */
  cableTypes: CableTypeUsage[];
}

export interface UsageFilter {
  dateRange: DateRange | null;
  /** Null matches every job. */
  jobId: number | null;
}

type Job = Pick<JobUsage, 'jobId' | 'job'>;

const ALL_TIME: DateRange = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

const STANDING_USES = `movements INDEXED BY standing_uses_by_job
  WHERE movements.type = 'used' AND removed_at IS NULL`;

/** Seeks each job's latest use in the range, so the cost grows with jobs and not with movements. */
const LIST_JOBS_SQL = `
  SELECT job_id, (SELECT name FROM jobs WHERE id = job_id) FROM movements
  WHERE sequence IN (
    SELECT (
      SELECT sequence FROM ${STANDING_USES}
        AND job_id IS job.id AND occurred_at >= ? AND occurred_at < ?
      ORDER BY occurred_at DESC LIMIT 1
    ) FROM (SELECT id FROM jobs UNION ALL SELECT NULL) AS job
  )
  ORDER BY job_id IS NULL, position DESC`;

/** The first column is the job's index in the JSON array of the first parameter. */
const SUM_CABLE_TYPES_SQL = `
  SELECT job.key, (SELECT name FROM cable_types WHERE id = cable_type_id) AS cable_type,
    sum(${BILLED_MM_SQL}) AS used_mm, count(*)
  FROM json_each(?) AS job CROSS JOIN ${STANDING_USES}
    AND job_id IS job.value AND occurred_at >= ? AND occurred_at < ?
  GROUP BY job.key, cable_type_id
  ORDER BY used_mm DESC, cable_type`;

/** Lists the jobs with a use in `dateRange`, in the order of `listUsage`. */
export async function listUsedJobs(session: Session, dateRange: DateRange | null): Promise<Job[]> {
  const { from, to } = dateRange ?? ALL_TIME;
  const rows = await session.execute(LIST_JOBS_SQL, [from, to]);
  return rows.map(([jobId, job]) => ({
    jobId: Number(jobId ?? NO_NAME_ID),
    job: job as string | null,
  }));
}

/** Returns the usage of each of `jobs`, in their order. */
export async function sumJobUsages<SummedJob extends Job>(
  session: Session,
  jobs: readonly SummedJob[],
  dateRange: DateRange | null,
): Promise<(SummedJob & JobUsage)[]> {
  const { from, to } = dateRange ?? ALL_TIME;
  const storedJobIds = jobs.map(({ jobId }) => (jobId === NO_NAME_ID ? null : jobId));
  const rows = await session.execute(SUM_CABLE_TYPES_SQL, [JSON.stringify(storedJobIds), from, to]);
  const rowsByJobIndex = groupByKey(rows, ([jobIndex]) => jobIndex);
  return jobs.map((job, index) => {
    const cableTypes = (rowsByJobIndex.get(index) ?? []).map(([, cableType, usedMm, useCount]) => ({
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
  });
}

export async function sumJobUsage(
  session: Session,
  job: Job,
  dateRange: DateRange | null,
): Promise<JobUsage> {
  const [usage] = await sumJobUsages(session, [job], dateRange);
  return usage as JobUsage;
}

/**
 * Sums the entered lengths of the standing uses, less their returns, by job and cable type.
 * The job with the latest use is first, and the uses without a job are last.
 */
export async function listUsage(session: Session, filter: UsageFilter): Promise<JobUsage[]> {
  const usedJobs = await listUsedJobs(session, filter.dateRange);
  const jobs = usedJobs.filter(({ jobId }) => filter.jobId === null || jobId === filter.jobId);
  return sumJobUsages(session, jobs, filter.dateRange);
}
