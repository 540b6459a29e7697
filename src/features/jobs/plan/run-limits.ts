import { groupByKey } from '@/utils/group-by-key';
import { createGroupKey } from '@/utils/text';

import { sumValues } from '../planner/packing';
import { MAX_CUT_COUNT } from '../planner/plan-cuts';
import type { Run } from './job-plan';

const MAX_JOB_CUT_COUNT = 2000;
const MAX_TYPE_CUT_COUNT = MAX_CUT_COUNT;
/** For a run's label, origin and destination. */
export const MAX_RUN_TEXT_LENGTH = 60;

type CountedRun = Pick<Run, 'cableType' | 'quantity'> & { id?: number };

export type ExceededLimit = {
  scope: 'job' | 'cableType';
  /** Empty for the limit of the job. */
  cableType: string;
  limit: number;
  count: number;
};

function sumQuantities(runs: readonly CountedRun[]): number {
  return sumValues(runs.map((run) => run.quantity));
}

function groupByCableType(runs: readonly CountedRun[]): Map<string, [CountedRun, ...CountedRun[]]> {
  const spellings = new Set(runs.map((run) => run.cableType));
  const keys = new Map([...spellings].map((spelling) => [spelling, createGroupKey(spelling)]));
  return groupByKey(runs, (run) => keys.get(run.cableType) ?? '');
}

/**
 * Checks `runs` as they would be after `drafts` are saved. A count that a merge took past its
 * limit is accepted while it does not grow. One run alone never passes the limit.
 */
export function findExceededLimit(
  runs: readonly Run[],
  drafts: readonly CountedRun[],
  deletedRunIds: readonly number[] = [],
): ExceededLimit | null {
  const replacedIds = new Set([...deletedRunIds, ...drafts.map((draft) => draft.id)]);
  const newRuns = [...runs.filter((run) => !replacedIds.has(run.id)), ...drafts];
  const jobCount = sumQuantities(newRuns);
  if (jobCount > Math.max(MAX_JOB_CUT_COUNT, sumQuantities(runs))) {
    return { scope: 'job', cableType: '', limit: MAX_JOB_CUT_COUNT, count: jobCount };
  }
  const oldGroups = groupByCableType(runs);
  for (const [key, group] of groupByCableType(newRuns)) {
    const count = sumQuantities(group);
    const maxCount = Math.max(MAX_TYPE_CUT_COUNT, sumQuantities(oldGroups.get(key) ?? []));
    if (count > maxCount || group.some((run) => run.quantity > MAX_TYPE_CUT_COUNT)) {
      return {
        scope: 'cableType',
        cableType: group[0].cableType ?? '',
        limit: MAX_TYPE_CUT_COUNT,
        count,
      };
    }
  }
  return null;
}
