import type { Overuse } from '@/features/ledger/overuse';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

/** Returns a function that describes the overuse that a change to another entry would cause. */
export function useOveruseFormat(): (reelName: string, overuse: Overuse) => string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatLength } = useLengthFormat();
  return (name, { availableMm, usedMm, occurredAt }) =>
    t('movements.edit.causedOveruse', {
      name,
      length: formatLength(availableMm),
      used: formatLength(usedMm),
      date: formatDate(occurredAt),
    });
}
