import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { getDisplayedLengthMm } from '@/utils/units';

/** Returns a function that describes the gap before a use by marks, or returns null for none. */
export function useUnloggedFormat(): (unloggedMm: number) => string | null {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  return (unloggedMm) => {
    if (getDisplayedLengthMm(unloggedMm, lengthUnit) === 0) return null;
    const length = formatLength(Math.abs(unloggedMm));
    return t(unloggedMm > 0 ? 'movements.row.unlogged' : 'movements.row.overLogged', { length });
  };
}
