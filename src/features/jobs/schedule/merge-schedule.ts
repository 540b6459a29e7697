// Compares a revised schedule with a job's runs. These functions are pure.
import type { Name } from '@/features/catalog/names';
import { groupByKey } from '@/utils/group-by-key';
import { createGroupKey, foldText } from '@/utils/text';

import {
  countKeptCuts,
  type Cut,
  type CutFlaw,
  findCutFlaw,
  type Run,
  servesRun,
} from '../plan/job-plan';
import type { RunDraft } from '../plan/run-records';

/** Stands for a cable type that is not stored yet. */
const NEW_CABLE_TYPE_ID = -1;

export interface RunUpdate {
  run: Run;
  draft: RunDraft;
  /** Why a cut that was made no longer serves the revised run. */
  flaw: CutFlaw | null;
  /** The list asks for fewer pieces than have been cut, so `draft` keeps those. */
  keepsExtraCuts: boolean;
}

export interface MissingRun {
  run: Run;
  doneCount: number;
}

export interface ScheduleMerge {
  additions: RunDraft[];
  updates: RunUpdate[];
  unchangedCount: number;
  /** The job's runs that the list no longer has. */
  missingRuns: MissingRun[];
}

interface MergeInput {
  rows: RunDraft[];
  /** The labels of the rows that could not be read. Their runs stay as they are. */
  skippedLabels: string[];
  runs: Run[];
  cuts: Cut[];
  cableTypes: Name[];
}

function getLabelKey({ label }: Pick<RunDraft, 'label'>): string {
  return foldText(label);
}

function getPieceKey({ cableType, lengthMm }: RunDraft): string {
  return `${createGroupKey(cableType)}\n${lengthMm}`;
}

function getContentKey(run: RunDraft): string {
  const { label, color, origin, destination, quantity } = run;
  return [getPieceKey(run), label, color, origin, destination, quantity].join('\n');
}

/** Pairs by label where it is unique on both sides, and otherwise by cable type and length. */
function pairRows(rows: RunDraft[], runs: Run[]): Map<RunDraft, Run> {
  const labelGroups = [groupByKey(rows, getLabelKey), groupByKey(runs, getLabelKey)];
  const hasUniqueLabel = (run: RunDraft): boolean => {
    const key = getLabelKey(run);
    return key !== '' && labelGroups.every((groups) => (groups.get(key)?.length ?? 0) <= 1);
  };
  const runsByRow = new Map<RunDraft, Run>();

  function pairByKey(
    isCandidate: (run: RunDraft) => boolean,
    getKey: (run: RunDraft) => string,
  ): void {
    const pairedRuns = new Set(runsByRow.values());
    const freeRuns = runs.filter((run) => !pairedRuns.has(run) && isCandidate(run));
    const freeRunsByKey = groupByKey(freeRuns, getKey);
    for (const row of rows) {
      if (runsByRow.has(row) || !isCandidate(row)) continue;
      const run = freeRunsByKey.get(getKey(row))?.shift();
      if (run) runsByRow.set(row, run);
    }
  }

  const lacksUniqueLabel = (run: RunDraft): boolean => !hasUniqueLabel(run);
  pairByKey(hasUniqueLabel, getLabelKey);
  pairByKey(lacksUniqueLabel, getContentKey);
  pairByKey(lacksUniqueLabel, (run) => `${getLabelKey(run)}\n${getPieceKey(run)}`);
  pairByKey(lacksUniqueLabel, getPieceKey);
  return runsByRow;
}

/** What the row leaves blank stays, such as a colour that was chosen in the app. */
function reviseRun(run: Run, row: RunDraft): RunDraft {
  const cableType = row.cableType ?? run.cableType;
  const keepsType = createGroupKey(cableType) === createGroupKey(run.cableType);
  return {
    ...row,
    id: run.id,
    cableType,
    color: row.color ?? (keepsType ? run.color : null),
    origin: row.origin ?? run.origin,
    destination: row.destination ?? run.destination,
  };
}

export function mergeSchedule(input: MergeInput): ScheduleMerge {
  const { rows, runs, cuts, cableTypes, skippedLabels } = input;
  const doneCutsByRunId = groupByKey(cuts.filter(servesRun), (cut) => cut.run.id);
  const listDoneCuts = (run: Run): Cut[] => doneCutsByRunId.get(run.id) ?? [];
  const typeIdsByKey = new Map(cableTypes.map(({ id, name }) => [createGroupKey(name), id]));

  function createUpdate(run: Run, row: RunDraft): RunUpdate {
    const doneCuts = listDoneCuts(run);
    const draft = reviseRun(run, row);
    const cableTypeId =
      draft.cableType === null
        ? null
        : (typeIdsByKey.get(createGroupKey(draft.cableType)) ?? NEW_CABLE_TYPE_ID);
    const revision = { lengthMm: draft.lengthMm, cableTypeId };
    const flaws = doneCuts.flatMap((cut) => findCutFlaw(cut, revision) ?? []);
    const quantity = Math.max(row.quantity, countKeptCuts(doneCuts, revision));
    return {
      run,
      draft: { ...draft, quantity },
      flaw: flaws[0] ?? null,
      keepsExtraCuts: quantity > row.quantity,
    };
  }

  // Among equal runs, those that have been cut are paired first.
  const sortedRuns = [...runs].sort(
    (first, second) => listDoneCuts(second).length - listDoneCuts(first).length,
  );
  const runsByRow = pairRows(rows, sortedRuns);
  const updates = [...runsByRow]
    .map(([row, run]) => createUpdate(run, row))
    .filter(({ run, draft }) => getContentKey(run) !== getContentKey(draft));

  const pairedRuns = new Set(runsByRow.values());
  const skippedKeys = new Set(skippedLabels.map(foldText).filter((key) => key !== ''));
  return {
    additions: rows.filter((row) => !runsByRow.has(row)),
    updates,
    unchangedCount: runsByRow.size - updates.length,
    missingRuns: runs
      .filter((run) => !pairedRuns.has(run) && !skippedKeys.has(getLabelKey(run)))
      .map((run) => ({ run, doneCount: listDoneCuts(run).length })),
  };
}

export function hasPendingCuts({ run, doneCount }: MissingRun): boolean {
  return doneCount < run.quantity;
}

/** Returns the arguments of `saveRuns`. Removing a missing run keeps the pieces already cut. */
export function listRunWrites(
  { additions, updates, missingRuns }: ScheduleMerge,
  removesMissingRuns: boolean,
): { drafts: RunDraft[]; deletedRunIds: number[] } {
  const removals = removesMissingRuns ? missingRuns.filter(hasPendingCuts) : [];
  const startedRuns = removals
    .filter(({ doneCount }) => doneCount > 0)
    .map(({ run, doneCount }) => ({ ...run, quantity: doneCount }));
  return {
    drafts: [...updates.map(({ draft }) => draft), ...startedRuns, ...additions],
    deletedRunIds: removals.filter(({ doneCount }) => doneCount === 0).map(({ run }) => run.id),
  };
}
