import { resolveNames } from '@/features/catalog/names';
import { validateLengthMm } from '@/features/ledger/entries';
import type { Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { insertRows } from '@/utils/database/insert-rows';
import { cutRuns } from '@/utils/database/schema/cut-plan';
import { updateRows } from '@/utils/database/update-rows';
import { groupByKey } from '@/utils/group-by-key';
import { trimToNull } from '@/utils/text';
import { roundLengthMm } from '@/utils/units';

import { countKeptCuts, type Cut, type JobPlan, type Run, type RunRevision } from './job-plan';
import { getJobPlan } from './plan-queries';
import { releaseUnfitCuts } from './plan-records';
import { findExceededLimit, MAX_RUN_TEXT_LENGTH } from './run-limits';

const DRAFT_KEYS = ['color', 'label', 'origin', 'destination', 'lengthMm', 'quantity'] as const;

export interface RunDraft extends Pick<Run, (typeof DRAFT_KEYS)[number] | 'cableType'> {
  /** The run to replace. Absent for a new run. */
  id?: number;
}

function normalizeRunText(field: string, text: string | null): string | null {
  const trimmedText = trimToNull(text);
  if (trimmedText !== null && trimmedText.length > MAX_RUN_TEXT_LENGTH) {
    throw new RangeError(
      `${field} has ${trimmedText.length} characters, above the limit of ${MAX_RUN_TEXT_LENGTH}`,
    );
  }
  return trimmedText;
}

function validateDrafts(
  { job, runs }: JobPlan,
  drafts: readonly RunDraft[],
  deletedRunIds: readonly number[],
): void {
  const runIds = new Set(runs.map((run) => run.id));
  for (const { id, lengthMm } of drafts) {
    if (id !== undefined && !runIds.has(id)) throw new Error(`Job ${job.id} has no run ${id}`);
    if (validateLengthMm(lengthMm) === 0) throw new RangeError('lengthMm must be greater than 0');
  }
  const exceeded = findExceededLimit(runs, drafts, deletedRunIds);
  if (exceeded) {
    const { scope, limit, count } = exceeded;
    throw new RangeError(`A ${scope} may have ${limit} cuts, got ${count}`);
  }
}

function validateQuantities(
  cuts: readonly Cut[],
  drafts: readonly (RunDraft & RunRevision)[],
): void {
  const cutsByRunId = groupByKey(cuts, (cut): RunDraft['id'] => cut.run.id);
  for (const { id, quantity, ...revision } of drafts) {
    const minQuantity = Math.max(1, countKeptCuts(cutsByRunId.get(id) ?? [], revision));
    if (!Number.isInteger(quantity) || quantity < minQuantity) {
      throw new RangeError(
        `quantity must be an integer of at least ${minQuantity}, got ${quantity}`,
      );
    }
  }
}

/**
 * Inserts, replaces and deletes runs of a job. Done cuts remain, and so do the pending ones that
 * still fit. The others become unplanned. The uses of a deleted run remain.
 */
export async function saveRuns(
  transaction: Transaction,
  jobId: number,
  drafts: readonly RunDraft[],
  deletedRunIds: readonly number[] = [],
): Promise<void> {
  const plan = await getJobPlan(transaction, jobId);
  validateDrafts(plan, drafts, deletedRunIds);
  const typeNames = drafts.map((draft) => draft.cableType);
  const cableTypes = await resolveNames(transaction, 'cableType', typeNames);
  const rows = drafts.map((draft) => ({
    ...draft,
    jobId,
    lengthMm: roundLengthMm(draft.lengthMm),
    cableTypeId: cableTypes.get(draft.cableType)?.id ?? null,
    label: normalizeRunText('label', draft.label) ?? '',
    origin: normalizeRunText('origin', draft.origin),
    destination: normalizeRunText('destination', draft.destination),
  }));
  validateQuantities(plan.cuts, rows);
  const storedRows = rows.filter(({ id }) => id !== undefined);
  const newRows = rows.filter(({ id }) => id === undefined);
  await updateRows(transaction, cutRuns, [...DRAFT_KEYS, 'cableTypeId'], storedRows);
  await insertRows(transaction, cutRuns, newRows);
  await transaction.delete(cutRuns).where(isInList(cutRuns.id, deletedRunIds));

  const changedIds = new Set([...deletedRunIds, ...storedRows.map((row) => row.id)]);
  const changedRuns = [...plan.runs.filter((run) => changedIds.has(run.id)), ...rows];
  await releaseUnfitCuts(transaction, jobId, new Set(changedRuns.map((run) => run.cableTypeId)));
}
