import { groupByKey } from '@/utils/group-by-key';

import type { Cut } from '../plan/job-plan';
import type { CableTypeSection, ReelStatus } from '../plan/plan-status';

export type ChecklistItem = { key: string } & (
  | { type: 'heading'; cableType: string | null }
  | { type: 'gap' }
  | { type: 'reel'; status: ReelStatus }
  | { type: 'cut'; cut: Cut; reel: ReelStatus['reel'] }
  | { type: 'unplaced'; cut: Cut; cutCount: number }
);

/** Returns one card for each reel with its cuts, and one for the runs that do not fit. */
function listCards({ cableTypeId, reels, unplacedCuts }: CableTypeSection): ChecklistItem[][] {
  const reelCards = reels.map((status): ChecklistItem[] => [
    { key: `reel-${cableTypeId}-${status.reelId}`, type: 'reel', status },
    ...status.cuts.map((cut): ChecklistItem => ({
      key: `cut-${cut.run.id}-${cut.pieceNumber}`,
      type: 'cut',
      cut,
      reel: status.reel,
    })),
  ]);
  const unplacedCard = [...groupByKey(unplacedCuts, (cut) => cut.run.id)].map(
    ([runId, cuts]): ChecklistItem => ({
      key: `unplaced-${runId}`,
      type: 'unplaced',
      cut: cuts[0],
      cutCount: cuts.length,
    }),
  );
  return unplacedCard.length > 0 ? [...reelCards, unplacedCard] : reelCards;
}

/** Flattens the plan for a virtualized list. A heading or a gap precedes each card. */
export function buildChecklistItems(sections: readonly CableTypeSection[]): ChecklistItem[] {
  return sections.flatMap((section) =>
    listCards(section).flatMap((card, index): ChecklistItem[] => {
      const key = `divider-${section.cableTypeId}-${index}`;
      const { cableType } = section;
      return [index === 0 ? { key, type: 'heading', cableType } : { key, type: 'gap' }, ...card];
    }),
  );
}

export function isDivider({ type }: ChecklistItem): boolean {
  return type === 'heading' || type === 'gap';
}
