import type { ReactNode } from 'react';

import { useToast } from '@/components/overlays/Toast';
import { useChoiceSheet } from '@/components/overlays/use-choice-sheet';
import { useRead } from '@/components/use-read';
import type { MovementEdit, NamedMovement } from '@/features/ledger/corrections';
import { readHistory } from '@/features/ledger/history-records';
import { getEntryContext, previewUse } from '@/features/ledger/preview';
import { listOtherPullUses, removeMarks } from '@/features/ledger/pull';
import { getEntry } from '@/features/ledger/revisions';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useConfirmOveruse } from './use-confirm-overuse';

interface PullQuestion {
  /** Resolves to the other uses that also take `edit`, or to null when the user cancels. */
  askForOtherUses: (edit: MovementEdit) => Promise<NamedMovement[] | null>;
  /** Render it inside the use's `Sheet`. */
  questionSheet: ReactNode;
}

/** Asks whether an edit of `use` applies to the whole pull that it is part of. */
export function usePullQuestion(use: NamedMovement): PullQuestion {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { askChoice, choiceSheet } = useChoiceSheet();
  const { confirmUse } = useConfirmOveruse();
  const read = useRead();
  const showToast = useToast();

  async function confirmEdit(
    otherUse: NamedMovement,
    { amount, date }: MovementEdit,
  ): Promise<boolean> {
    if (!amount && !date) return true;
    const name = t('reels.nameWithNumber', {
      name: otherUse.reelName,
      number: otherUse.reelNumber ?? '',
    });
    const usedMm = amount?.lengthMm ?? otherUse.enteredMm ?? 0;
    if (usedMm < otherUse.returnedMm) {
      const reason = t('offcuts.useTooShort', { length: formatLength(otherUse.returnedMm) });
      showToast({ message: `${name}: ${reason}`, isError: true });
      return false;
    }
    const history = await read((session) => readHistory(session, otherUse.reelId));
    if (!history) return false;
    const context = getEntryContext(history, getEntry(history, otherUse.sequence), date);
    return confirmUse(name, usedMm, previewUse(context, amount));
  }

  async function askForOtherUses(edit: MovementEdit): Promise<NamedMovement[] | null> {
    if (Object.values(edit).every((value) => value === undefined)) return [];
    const otherUses = await read((session) => listOtherPullUses(session, use));
    if (!otherUses) return null;
    if (otherUses.length === 0) return [];

    const appliesToAll = await askChoice({
      title: t('movements.pullEdit.title'),
      message: t('movements.pullEdit.message', { reelCount: otherUses.length + 1 }),
      yesLabel: t('movements.pullEdit.all'),
      noLabel: t('movements.pullEdit.one'),
    });
    if (appliesToAll === null) return null;
    if (!appliesToAll) return [];
    for (const otherUse of otherUses) {
      if (!(await confirmEdit(otherUse, removeMarks(edit)))) return null;
    }
    return otherUses;
  }

  return { askForOtherUses, questionSheet: choiceSheet };
}
