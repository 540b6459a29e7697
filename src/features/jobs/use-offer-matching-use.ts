import { usePickOption } from '@/components/overlays/use-pick-option';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { useDayFormat } from '@/features/movements/use-day-format';
import { useUndoToast } from '@/features/movements/use-undo';
import type { Movement } from '@/utils/database/schema/movements';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { findMatchingUse, linkCutToUse, unlinkCutFromUse } from './plan/cut-records';
import type { Cut } from './plan/job-plan';

/**
 * Returns a function that asks whether a pending `cut` is a use that its job already has, and links
 * the two if so. It calls `onNoMatch` when no use matches or the answer is no. Call it below a `Screen`.
 */
export function useOfferMatchingUse(): (cut: Cut, onNoMatch: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatDay } = useDayFormat();
  const pickOption = usePickOption();
  const read = useRead();
  const save = useSave();
  const showUndoToast = useUndoToast();

  /** Resolves to undefined when the question is closed without an answer. */
  function askIsSameUse({
    enteredMm,
    reelName,
    occurredAt,
  }: Movement): Promise<boolean | undefined> {
    const summary = t('reels.use.done', { length: formatLength(enteredMm ?? 0), name: reelName });
    const description = `${formatDay(occurredAt)} · ${summary}`;
    return pickOption(t('jobs.cut.match.title'), [
      { value: true, icon: 'check', label: t('jobs.cut.match.sameUse'), description },
      { value: false, icon: 'scissors', label: t('jobs.cut.match.otherCut') },
    ]);
  }

  async function saveLink(cut: Cut, { sequence }: Movement): Promise<void> {
    const { isSaved } = await save((transaction) => linkCutToUse(transaction, cut, sequence));
    if (!isSaved) return;
    showUndoToast(t('jobs.cut.match.done'), (transaction) =>
      unlinkCutFromUse(transaction, sequence),
    );
  }

  return async (cut, onNoMatch) => {
    const use = await read((session) => findMatchingUse(session, cut));
    if (use === undefined) return;
    const isSameUse = use === null ? false : await askIsSameUse(use);
    if (use !== null && isSameUse) await saveLink(cut, use);
    if (isSameUse === false) await onNoMatch();
  };
}
