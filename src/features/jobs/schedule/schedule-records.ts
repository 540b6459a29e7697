import { listNames, type Name } from '@/features/catalog/names';
import type { Session, Transaction } from '@/utils/database/database';

import type { JobPlan } from '../plan/job-plan';
import { getJobPlan } from '../plan/plan-queries';
import { type RunDraft, saveRuns } from '../plan/run-records';
import { listStockTypes, savedTypeAnswers, type TypeAnswers } from './type-matches';

/** What a schedule is compared with. */
export interface ScheduleTarget {
  plan: JobPlan;
  cableTypes: Name[];
  stockTypes: string[];
  typeAnswers: TypeAnswers;
}

export interface ScheduleWrites {
  drafts: RunDraft[];
  deletedRunIds: number[];
  typeAnswers: TypeAnswers;
}

export async function readScheduleTarget(session: Session, jobId: number): Promise<ScheduleTarget> {
  return {
    plan: await getJobPlan(session, jobId),
    cableTypes: await listNames(session, 'cableType'),
    stockTypes: await listStockTypes(session),
    typeAnswers: (await savedTypeAnswers.read(session)) ?? [],
  };
}

export async function saveSchedule(
  transaction: Transaction,
  jobId: number,
  { drafts, deletedRunIds, typeAnswers }: ScheduleWrites,
): Promise<void> {
  await saveRuns(transaction, jobId, drafts, deletedRunIds);
  // The answer for the rows without a type holds for this list only.
  const lastingAnswers = [...new Map(typeAnswers)].filter(([key, stockType]) => key && stockType);
  await savedTypeAnswers.write(transaction, lastingAnswers);
}
