import { useConfirm } from '@/components/overlays/Confirm';
import type { EntryEffect, UseEffect } from '@/features/ledger/preview';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useOveruseFormat } from '../use-overuse-format';

/** Each resolves to whether the change may be saved, and asks only about an overuse. */
interface OveruseQuestions {
  /** For a change to any entry, which can leave too little for another use. */
  confirmEntry: (reelName: string, effect: EntryEffect) => Promise<boolean>;
  /** For a use, which can also exceed the reel itself. */
  confirmUse: (reelName: string, usedMm: number, effect: UseEffect) => Promise<boolean>;
}

export function useConfirmOveruse(): OveruseQuestions {
  const { t } = useTranslation();
  const formatOveruse = useOveruseFormat();
  const { formatLength } = useLengthFormat();
  const confirm = useConfirm();

  function askQuestion(message: string): Promise<boolean> {
    return confirm({
      title: t('reels.use.overuseTitle'),
      message,
      confirmLabel: t('common.confirm'),
    });
  }

  async function confirmEntry(name: string, { causedOveruse }: EntryEffect): Promise<boolean> {
    if (!causedOveruse) return true;
    return askQuestion(formatOveruse(name, causedOveruse));
  }

  function confirmUse(name: string, usedMm: number, effect: UseEffect): Promise<boolean> {
    if (!effect.exceedsLength) return confirmEntry(name, effect);
    const values = { name, used: formatLength(usedMm), length: formatLength(effect.availableMm) };
    return askQuestion(t('reels.use.overuseMessage', values));
  }

  return { confirmEntry, confirmUse };
}
