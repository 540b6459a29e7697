import { useConfirm } from '@/components/overlays/Confirm';
import type { SheetController } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import { recordUse, type Use } from '@/features/ledger/ledger';
import type { UseEffect } from '@/features/ledger/preview';
import { recordPull } from '@/features/ledger/pull';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useBatchUndo } from '../use-batch-undo';
import { useConfirmOveruse } from './use-confirm-overuse';
import { useSaveMovement } from './use-save-movement';

const MAX_NAMED_REEL_COUNT = 8;

export interface ReelOutcome {
  reel: Reel;
  /** Null until a valid amount is entered. */
  effect: UseEffect | null;
}

/** True when the reel lacks the cable for the use, or would then lack it for a later one. */
export function isShort({ effect }: ReelOutcome): boolean {
  return effect !== null && (effect.exceedsLength || effect.causedOveruse !== null);
}

export function getOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Returns a function that records a use on each reel, after a question if any has too little. */
export function useSaveUse(
  sheet: SheetController,
  onSaved?: () => void,
): (outcomes: ReelOutcome[], use: Use) => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { showUndoToast } = useBatchUndo();
  const confirm = useConfirm();
  const { confirmUse } = useConfirmOveruse();
  const save = useSave();
  const saveMovement = useSaveMovement(sheet, onSaved);

  async function confirmShortReels(outcomes: ReelOutcome[], length: string): Promise<boolean> {
    const shortOutcomes = outcomes.filter(isShort);
    const count = shortOutcomes.length;
    if (count === 0) return true;
    const names: string[] = shortOutcomes
      .slice(0, MAX_NAMED_REEL_COUNT)
      .map(({ reel: { name, number } }) => t('reels.nameWithNumber', { name, number }));
    if (count > names.length)
      names.push(t('movements.batch.more', { count: count - names.length }));
    return confirm({
      title: t('reels.use.overuseTitle'),
      message: t('reels.pull.overuse', { count, reels: names.join('; '), length }),
      confirmLabel: t('common.confirm'),
    });
  }

  async function savePull(outcomes: ReelOutcome[], use: Use): Promise<void> {
    const length = formatLength(use.lengthMm);
    if (!(await confirmShortReels(outcomes, length))) return;
    const reelIds = outcomes.map(({ reel }) => reel.id);
    const result = await save((transaction) => recordPull(transaction, reelIds, use));
    if (!result.isSaved) return;
    onSaved?.();
    showUndoToast(t('reels.pull.done', { reelCount: reelIds.length, length }), result.value);
    await sheet.close();
  }

  async function saveSingleUse({ reel, effect }: ReelOutcome, use: Use): Promise<void> {
    if (effect && !(await confirmUse(reel.name, use.lengthMm, effect))) return;
    await saveMovement((transaction) => recordUse(transaction, reel.id, use));
  }

  return (outcomes, use) => {
    const onlyOutcome = getOnlyItem(outcomes);
    return onlyOutcome ? saveSingleUse(onlyOutcome, use) : savePull(outcomes, use);
  };
}
