import { and, desc, eq } from 'drizzle-orm';

import { resolveNameId, selectName } from '@/features/catalog/names';
import { getJobPlan } from '@/features/jobs/plan/plan-queries';
import { type RunDraft, saveRuns } from '@/features/jobs/plan/run-records';
import type { Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { plannedCuts } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';

const JOB_NAME = 'Mill Lane';
const DONE_CUT_COUNT = 5;

type DemoRun = Omit<RunDraft, 'color' | 'quantity'>;

// oxfmt-ignore
const PENDING_RUNS: DemoRun[] = [
  { label: 'W01', origin: 'Main board', destination: 'DB1', cableType: 'NYY-J 5×10', lengthMm: 120_000 },
  { label: 'W02', origin: 'Main board', destination: 'DB2', cableType: 'NYY-J 5×10', lengthMm: 48_000 },
  ...[1, 2, 3, 4, 5].map((room) => (
    { label: `D1${room}`, origin: 'Rack', destination: `Room 3.0${room}`, cableType: 'Cat6A', lengthMm: 68_000 }
  )),
];

/** Gives a job unplanned runs, and runs whose cuts are its last uses. Returns the job's id. */
export async function insertDemoJob(transaction: Transaction): Promise<number> {
  const jobId = (await resolveNameId(transaction, 'job', JOB_NAME)) as number;
  const uses = await transaction
    .select({
      movementSequence: movements.sequence,
      reelId: movements.reelId,
      enteredMm: movements.enteredMm,
      cableType: selectName('cableType', movements.cableTypeId),
    })
    .from(movements)
    .where(and(eq(movements.jobId, jobId), eq(movements.type, 'used')))
    .orderBy(desc(movements.position))
    .limit(DONE_CUT_COUNT);
  const doneRuns = uses.map(({ cableType, enteredMm }, index) => ({
    label: `F0${index + 1}`,
    origin: 'Riser',
    destination: `Floor ${index + 1}`,
    cableType,
    lengthMm: enteredMm ?? 0,
  }));
  const drafts = [...PENDING_RUNS, ...doneRuns].map((run) => ({
    ...run,
    color: null,
    quantity: 1,
  }));
  await saveRuns(transaction, jobId, drafts);

  const { runs } = await getJobPlan(transaction, jobId);
  const doneCuts = runs.slice(PENDING_RUNS.length).map(({ id, lengthMm }, index) => ({
    ...uses[index],
    runId: id,
    pieceNumber: 1,
    lengthMm,
    runLengthMm: lengthMm,
  }));
  await insertRows(transaction, plannedCuts, doneCuts);
  return jobId;
}
