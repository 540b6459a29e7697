import type { Cut, Run } from '../cut-plan';
import type { PlanStatus, ReelStatus, UnplacedRun } from '../plan-status';

export type ChecklistItem = { key: string } & (
  | { type: 'heading'; section: 'unplaced' | 'reels' }
  | { type: 'unplaced'; run: Run; unplacedRun: UnplacedRun }
  | { type: 'reel'; reelStatus: ReelStatus }
  | { type: 'cut'; run: Run; cut: Cut; reelStatus: ReelStatus }
);

/** Flattens the plan for a virtualized list: the unplaced runs, then each reel and its cuts. */
export function buildChecklistItems(runs: readonly Run[], status: PlanStatus): ChecklistItem[] {
  const runsById = new Map(runs.map((run) => [run.id, run]));
  const items: ChecklistItem[] = [];

  function getRun(runId: number): Run {
    const run = runsById.get(runId);
    if (!run) throw new Error(`Run ${runId} does not exist`);
    return run;
  }

  if (status.unplacedRuns.length > 0) {
    items.push({ key: 'unplaced', type: 'heading', section: 'unplaced' });
  }
  for (const unplacedRun of status.unplacedRuns) {
    const run = getRun(unplacedRun.runId);
    items.push({ key: `run-${run.id}`, type: 'unplaced', run, unplacedRun });
  }
  if (status.reels.length > 0) items.push({ key: 'reels', type: 'heading', section: 'reels' });
  for (const reelStatus of status.reels) {
    items.push({ key: `reel-${reelStatus.reelId}`, type: 'reel', reelStatus });
    for (const cut of reelStatus.cuts) {
      items.push({ key: `cut-${cut.id}`, type: 'cut', run: getRun(cut.runId), cut, reelStatus });
    }
  }
  return items;
}
