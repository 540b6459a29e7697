import { useState } from 'react';

import { type NumberInput, useLengthInput } from '@/components/fields/use-number-input';
import type { UseAmount } from '@/features/ledger/entries';
import type { LedgerState } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { type MarkInput, useMarkInput } from './use-mark-input';

export interface AmountInput {
  length: NumberInput;
  marks: MarkInput;
  isByMarks: boolean;
  setIsByMarks: (isByMarks: boolean) => void;
  /** Null until the input is valid. It is `savedUse` itself while the input equals that. */
  amount: UseAmount | null;
  hasInput: boolean;
  markRequired: () => void;
}

/** How much a use takes, by length or by marks. `reel` is the state that precedes the use. */
export function useAmountInput(reel: LedgerState, savedUse: UseAmount | null): AmountInput {
  const { lengthUnit } = useLengthFormat();
  const length = useLengthInput({ initialMm: savedUse?.lengthMm });
  const marks = useMarkInput(reel, savedUse);
  const [isByMarks, setIsByMarks] = useState(Boolean(savedUse ? savedUse.marks : reel.jacketMark));

  function readAmount(): UseAmount | null {
    const typedUse = length.value === null ? null : { lengthMm: length.value, marks: null };
    const use = isByMarks ? marks.use : typedUse;
    if (!use) return null;
    const isUnchanged = use.lengthMm === savedUse?.lengthMm && use.marks === savedUse.marks;
    return isUnchanged ? savedUse : { ...use, lengthUnit };
  }

  function markRequired(): void {
    for (const input of isByMarks ? [marks.startMark, marks.endMark] : [length])
      input.markRequired();
  }

  const hasInput = !length.isEmpty || !marks.endMark.isEmpty;
  return { length, marks, isByMarks, setIsByMarks, amount: readAmount(), hasInput, markRequired };
}
