import type { PickerOption } from '@/components/overlays/PickerSheet';
import { useToast } from '@/components/overlays/Toast';
import { usePickOption } from '@/components/overlays/use-pick-option';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { undoMovement } from '@/features/ledger/corrections';
import { useDayFormat } from '@/features/movements/use-day-format';
import { useUndoToast } from '@/features/movements/use-undo';
import type { Movement } from '@/utils/database/schema/movements';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { findMatchingUse, linkCutToUse, recordCut, unlinkCutFromUse } from '../plan/cut-records';
import type { Cut } from '../plan/job-plan';

/**
 * Returns a function that records a pending cut, after a question if the job already has a use
 * that matches it. Call it below a `Screen`.
 */
export function useRecordCut(cut: Cut, fitsReel: boolean): () => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatDay } = useDayFormat();
  const pickOption = usePickOption();
  const read = useRead();
  const save = useSave();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  function describeUse({ enteredMm, reelName }: Movement): string {
    return t('reels.use.done', { length: formatLength(enteredMm ?? 0), name: reelName });
  }

  async function saveNewUse(): Promise<void> {
    if (!fitsReel) return showToast({ message: t('jobs.cut.planAgain'), isError: true });
    const result = await save((transaction) => recordCut(transaction, cut));
    if (!result.isSaved) return;
    showUndoToast(t('jobs.cut.recorded', { length: formatLength(cut.lengthMm) }), (transaction) =>
      undoMovement(transaction, result.value),
    );
  }

  async function saveLink({ sequence }: Movement): Promise<void> {
    const { isSaved } = await save((transaction) => linkCutToUse(transaction, cut, sequence));
    if (!isSaved) return;
    showUndoToast(t('jobs.cut.match.done'), (transaction) =>
      unlinkCutFromUse(transaction, sequence),
    );
  }

  async function askAboutUse(use: Movement): Promise<void> {
    const options: PickerOption<'sameUse' | 'newUse'>[] = [
      {
        value: 'sameUse',
        icon: 'check',
        label: t('jobs.cut.match.sameUse'),
        description: `${formatDay(use.occurredAt)} · ${describeUse(use)}`,
      },
    ];
    if (fitsReel)
      options.push({ value: 'newUse', icon: 'scissors', label: t('jobs.cut.match.newUse') });
    const answer = await pickOption(t('jobs.cut.match.title'), options);
    if (answer === 'sameUse') await saveLink(use);
    if (answer === 'newUse') await saveNewUse();
  }

  return async () => {
    const use = await read((session) => findMatchingUse(session, cut));
    if (use === undefined) return;
    await (use === null ? saveNewUse() : askAboutUse(use));
  };
}
