import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/overlays/use-choice-sheet';
import { useRead } from '@/components/use-read';
import { readHistory } from '@/features/ledger/history-records';
import { countPastUses } from '@/features/ledger/past-uses';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createGroupKey } from '@/utils/text';

import type { ReelEdit } from '../operations';
import { type DimensionEdit, planRecalculation, type Recalculation } from './dimension-edit';

type EditAnswers = Pick<ReelEdit, 'recalculation' | 'updatesPastUses'>;

interface EditQuestions {
  /** Resolves to null when the user closes a question or a read fails, which cancels the save. */
  askQuestions: (edit: DimensionEdit | null, cableType: string) => Promise<EditAnswers | null>;
  questionSheet: ReactNode;
}

/** The questions at Save: whether to recalculate the length, and whether past uses change type. */
export function useEditQuestions(reel: Reel): EditQuestions {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const read = useRead();
  const { askChoice, choiceSheet } = useChoiceSheet();

  function askToRecalculate({ isRemeasure, lengthMm }: Recalculation): Promise<boolean | null> {
    return askChoice({
      title: t('reelForm.recalculate.title'),
      message: t(isRemeasure ? 'reelForm.recalculate.remeasure' : 'reelForm.recalculate.redo'),
      yesLabel: t('reelForm.recalculate.yes', { length: formatLength(lengthMm) }),
      noLabel: t('reelForm.recalculate.no', { length: formatLength(reel.currentLengthMm) }),
    });
  }

  async function askToUpdatePastUses(cableType: string): Promise<boolean | null> {
    if (createGroupKey(cableType) === createGroupKey(reel.cableType)) return false;
    const count = await read((session) => countPastUses(session, [reel.id]));
    if (count === undefined) return null;
    if (count === 0) return false;
    const noType = t('reelForm.pastUses.noType');
    return askChoice({
      title: t('reelForm.pastUses.title'),
      message: t('reelForm.pastUses.message', {
        count,
        before: reel.cableType ?? noType,
        after: cableType.trim() || noType,
      }),
      yesLabel: t('reelForm.pastUses.yes'),
      noLabel: t('reelForm.pastUses.no'),
    });
  }

  return {
    questionSheet: choiceSheet,
    async askQuestions(edit, cableType) {
      const history = edit ? await read((session) => readHistory(session, reel.id)) : [];
      if (!history) return null;
      const recalculation = edit && planRecalculation(reel, history, edit, lengthUnit);
      const recalculates = recalculation ? await askToRecalculate(recalculation) : false;
      if (recalculates === null) return null;
      const updatesPastUses = await askToUpdatePastUses(cableType);
      if (updatesPastUses === null) return null;
      return { recalculation: recalculates ? recalculation : null, updatesPastUses };
    },
  };
}
