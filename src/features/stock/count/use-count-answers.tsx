import { useMemo } from 'react';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { usePickOption } from '@/components/overlays/use-pick-option';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { recordCountAnswer, removeCountAnswer } from '@/features/ledger/count-answers';
import { getReel } from '@/features/ledger/reel-records';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { CorrectSheet } from '@/features/reels/sheets/CorrectSheet';
import { RemeasureSheet } from '@/features/reels/sheets/RemeasureSheet';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { CountLine } from './count-lines';

const CHOICE_ICONS = {
  counted: 'check',
  correct: 'pencil',
  remeasure: 'ruler',
  missing: 'map-pin-off',
  clear: 'eraser',
} as const;
type Choice = keyof typeof CHOICE_ICONS;

const CHOICES_BY_STATUS: Record<CountLine['status'], Choice[]> = {
  unanswered: ['counted', 'correct', 'remeasure', 'missing'],
  same: ['correct', 'remeasure', 'missing', 'clear'],
  changed: ['correct', 'remeasure', 'missing', 'clear'],
  missing: ['counted', 'correct', 'remeasure', 'clear'],
};

export interface CountAnswers {
  answerSame: (line: CountLine) => void;
  /** Opens a picker of the answers that the line does not have. */
  chooseAnswer: (line: CountLine) => void;
}

/** Call it below a `Screen`. */
export function useCountAnswers(countId: number): CountAnswers {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const pickOption = usePickOption();
  const read = useRead();
  const showSheet = useShowSheet();
  // A tap on the next row must not be dropped while the previous answer is being written.
  const save = useSave({ isIdempotent: true });

  return useMemo(() => {
    async function openLengthSheet(
      LengthSheet: typeof CorrectSheet,
      reelId: string,
    ): Promise<void> {
      const reel = await read((session) => getReel(session, reelId));
      if (!reel) return;
      showSheet((onClosed) => (
        <LengthSheet
          reel={reel}
          writeLength={(transaction, id, change) =>
            recordCountAnswer(transaction, countId, id, change)
          }
          onClosed={onClosed}
        />
      ));
    }

    function applyChoice(choice: Choice, reelId: string): Promise<unknown> {
      if (choice === 'correct') return openLengthSheet(CorrectSheet, reelId);
      if (choice === 'remeasure') return openLengthSheet(RemeasureSheet, reelId);
      if (choice === 'clear')
        return save((transaction) => removeCountAnswer(transaction, countId, reelId));
      return save((transaction) => recordCountAnswer(transaction, countId, reelId, choice));
    }

    async function pickChoice({ reelId, number, name, status }: CountLine): Promise<void> {
      const options = CHOICES_BY_STATUS[status].map((value) => ({
        value,
        label: t(`count.choices.${value}`),
        icon: CHOICE_ICONS[value],
      }));
      const choice = await pickOption(`${number} · ${name}`, options);
      if (choice) await applyChoice(choice, reelId);
    }

    return {
      answerSame: ({ reelId }) => runPremium(() => applyChoice('counted', reelId)),
      chooseAnswer: (line) => runPremium(() => pickChoice(line)),
    };
  }, [countId, pickOption, read, runPremium, save, showSheet, t]);
}
