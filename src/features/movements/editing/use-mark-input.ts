import { useState } from 'react';

import { type NumberInput, useNumberInput } from '@/components/fields/use-number-input';
import type { UseAmount } from '@/features/ledger/entries';
import { findMarkGapMm } from '@/features/ledger/reel-mark';
import { getMarkUnit } from '@/features/measure/draft';
import {
  getCapacityMm,
  listMarkSpans,
  type MarkDirection,
  type MarkSpan,
  selectMarkSpan,
} from '@/features/measure/jacket-marks';
import { useFieldValidators } from '@/features/measure/use-field-validators';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import type { JacketMark, LedgerState } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

export interface MarkInput {
  startMark: NumberInput;
  endMark: NumberInput;
  unit: LengthUnit;
  setUnit: (unit: LengthUnit) => void;
  spans: MarkSpan[];
  chosenDirection: MarkDirection | null;
  chooseDirection: (direction: MarkDirection) => void;
  error: string | null;
  /** Null until the marks give one valid length. */
  use: Pick<UseAmount, 'lengthMm' | 'marks'> | null;
}

/** Returns `value` as a mark, with the reel's direction if it can be on the same cable. */
function createStartMark(reel: LedgerState, value: number, unit: LengthUnit): JacketMark {
  const direction = reel.jacketMark?.direction ?? null;
  const isRelated =
    direction !== null &&
    findMarkGapMm(reel, { start: value, end: value, unit, direction }) !== null;
  return { value, unit, direction: isRelated ? direction : null };
}

/** Derives a used length from the jacket marks before and after a cut. `reel` precedes the cut. */
export function useMarkInput(reel: LedgerState, savedUse: UseAmount | null): MarkInput {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const settings = useSettings();
  const rememberUnit = useRememberUnit();
  const validateMark = useFieldValidators()('outerMark');
  const savedMarks = savedUse?.marks;
  const startMark = useNumberInput(validateMark, savedMarks?.start ?? reel.jacketMark?.value);
  const endMark = useNumberInput(validateMark, savedMarks?.end);
  const [unit, setUnit] = useState(
    (savedMarks ?? reel.jacketMark ?? reel.innerMark)?.unit ?? getMarkUnit(settings),
  );
  // A choice between two readings holds only for the marks that it was made for.
  const marksKey = `${startMark.value} ${endMark.value}`;
  const [choices, setChoices] = useState<Record<string, MarkDirection>>({});
  const chosenDirection = choices[marksKey] ?? null;

  function readMarks(): Pick<MarkInput, 'spans' | 'error' | 'use'> {
    const noResult = { spans: [], error: null, use: null };
    if (startMark.value === null || endMark.value === null) return noResult;
    const isUnchanged =
      savedMarks?.start === startMark.value &&
      savedMarks.end === endMark.value &&
      savedMarks.unit === unit;
    if (isUnchanged) return { ...noResult, use: savedUse };
    const start = createStartMark(reel, startMark.value, unit);
    const spans = listMarkSpans(start, endMark.value, getCapacityMm(reel));
    if (spans.length === 0 && start.direction)
      return { ...noResult, error: t(`reels.marks.${start.direction}`) };

    const span = selectMarkSpan(spans, chosenDirection);
    if (!span) return { ...noResult, spans };
    if (span.lengthMm === 0) return { ...noResult, error: t('reels.marks.same') };
    if (span.lengthMm > MAX_LENGTH_MM)
      return {
        ...noResult,
        error: t('measure.errors.tooLong', { maximum: formatLength(MAX_LENGTH_MM) }),
      };
    const marks = { start: startMark.value, end: endMark.value, unit, direction: span.direction };
    return { spans, error: null, use: { lengthMm: span.lengthMm, marks } };
  }

  return {
    startMark,
    endMark,
    unit,
    setUnit(nextUnit) {
      setUnit(nextUnit);
      rememberUnit('outerMark', nextUnit);
    },
    chosenDirection,
    chooseDirection: (direction) => setChoices({ [marksKey]: direction }),
    ...readMarks(),
  };
}
