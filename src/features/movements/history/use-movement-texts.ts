import type { NamedMovement } from '@/features/ledger/corrections';
import { getUnloggedMm } from '@/features/ledger/entries';
import type { OriginalInputs, UseMarks } from '@/utils/database/schema/movements';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { convertFromMm, getDisplayedLengthMm } from '@/utils/units';

import { useDayFormat } from '../use-day-format';
import { useUnloggedFormat } from '../use-unlogged-format';
import { getDisplayedLengths } from './displayed-lengths';

const ENTERED_FRACTION_DIGITS = 2;

export interface MovementTexts {
  typeName: string;
  /** The first line starts with the time. */
  detailLines: string[];
  /** Null for a movement that sets no length. */
  change: string | null;
  result: string | null;
}

/** `formatPastDay` replaces `Today` and `Yesterday` in a text that is read on another day. */
export function useMovementFormat(
  formatPastDay?: (timestamp: number) => string,
): (movement: NamedMovement) => MovementTexts {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const { formatDay, formatMovementTime } = useDayFormat();
  const { formatDelta, formatLength, lengthUnit } = useLengthFormat();
  const formatUnlogged = useUnloggedFormat();

  function formatEntered(lengthMm: number): string {
    if (lengthMm === getDisplayedLengthMm(lengthMm, lengthUnit)) return formatLength(lengthMm);
    const value = formatInput(convertFromMm(lengthMm, lengthUnit), ENTERED_FRACTION_DIGITS);
    return `${value}\u00a0${lengthUnit}`;
  }

  function formatMarks({ start, end, unit }: UseMarks): string {
    return t('movements.row.marks', {
      start: formatInput(start, ENTERED_FRACTION_DIGITS),
      end: `${formatInput(end, ENTERED_FRACTION_DIGITS)}\u00a0${unit}`,
    });
  }

  function describeMove({ fromLocation: from, toLocation: to }: NamedMovement): string {
    if (from === null) return t('movements.row.movedTo', { to: to ?? '' });
    if (to === null) return t('movements.row.movedFrom', { from });
    return t('movements.row.moved', { from, to });
  }

  function describeMethod(movement: NamedMovement): string | null {
    const { type, method, marks, sourceSequence } = movement;
    if (sourceSequence !== null) return t('offcuts.entry');
    if (type === 'moved') return describeMove(movement);
    if (marks) return formatMarks(marks);
    if (method) return t(`movements.methods.${method}`);
    return type === 'remeasured' ? t('movements.row.dimensionsEdited') : null;
  }

  function describeOriginal(inputs: OriginalInputs): string {
    const values = [
      typeof inputs.enteredMm === 'number' && formatEntered(inputs.enteredMm),
      inputs.marks && formatMarks(inputs.marks),
      inputs.occurredAt !== undefined && (formatPastDay ?? formatDay)(inputs.occurredAt),
      inputs.job !== undefined && (inputs.job ?? t('movements.filters.noJob')),
      inputs.note,
    ].filter(Boolean);
    if (values.length === 0) return t('movements.row.edited');
    return t('movements.row.editedFrom', { values: values.join(' · ') });
  }

  return (movement) => {
    const { type, enteredMm, returnedMm, original, note } = movement;
    const lengths = getDisplayedLengths(movement, lengthUnit);
    const usedMm = type === 'used' ? enteredMm : null;
    const typeName = t(`movements.types.${type}`);
    const firstLine = [formatMovementTime(movement), describeMethod(movement)]
      .filter(Boolean)
      .join(' · ');
    const lastLines = [original && describeOriginal(original), note];

    if (movement.removedAt !== null) {
      const changeMm = usedMm === null ? lengths.deltaMm : -usedMm;
      return {
        typeName,
        detailLines: listTexts([firstLine, ...lastLines]),
        change: enteredMm === null ? null : formatDelta(changeMm),
        result: t('movements.row.removed'),
      };
    }
    const showsEntered = usedMm !== null && formatLength(usedMm) !== formatLength(-lengths.deltaMm);
    return {
      typeName,
      detailLines: listTexts([
        firstLine,
        showsEntered ? t('movements.row.entered', { length: formatEntered(usedMm) }) : null,
        returnedMm > 0 ? t('offcuts.returned', { length: formatLength(returnedMm) }) : null,
        formatUnlogged(getUnloggedMm(lengths)),
        ...lastLines,
      ]),
      change: enteredMm === null ? null : formatDelta(lengths.deltaMm),
      result:
        enteredMm === null
          ? null
          : t('movements.row.left', { length: formatLength(lengths.lengthAfterMm) }),
    };
  };
}

function listTexts(texts: (string | null)[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}
