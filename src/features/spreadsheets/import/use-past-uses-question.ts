import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/overlays/use-choice-sheet';
import { useRead } from '@/components/use-read';
import { countPastUses } from '@/features/ledger/past-uses';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ReelChange } from './reel-changes';

interface PastUsesQuestion {
  /** Resolves to null when the user closes the question or a read fails, which cancels the import. */
  askToUpdatePastUses: (changes: ReelChange[]) => Promise<boolean | null>;
  questionSheet: ReactNode;
}

/** Asks whether past uses follow the cable types that an import changes. */
export function usePastUsesQuestion(): PastUsesQuestion {
  const { t } = useTranslation();
  const read = useRead();
  const { askChoice, choiceSheet } = useChoiceSheet();

  async function askToUpdatePastUses(changes: ReelChange[]): Promise<boolean | null> {
    const reelIds = changes.filter(({ field }) => field === 'cableType').map(({ reel }) => reel.id);
    if (reelIds.length === 0) return false;
    const count = await read((session) => countPastUses(session, reelIds));
    if (count === undefined) return null;
    if (count === 0) return false;
    return askChoice({
      title: t('reelForm.pastUses.title'),
      message: t('spreadsheets.import.pastUses', { count }),
      yesLabel: t('reelForm.pastUses.yes'),
      noLabel: t('reelForm.pastUses.no'),
    });
  }

  return { askToUpdatePastUses, questionSheet: choiceSheet };
}
