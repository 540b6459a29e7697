import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { useRead } from '@/components/use-read';
import { getUnloggedMm, type UseAmount } from '@/features/ledger/entries';
import { readHistories } from '@/features/ledger/history-records';
import type { Movement } from '@/utils/database/schema/movements';
import { useTranslation } from '@/utils/i18n/use-translation';
import { getDisplayedLengthMm } from '@/utils/units';

import type { EntryDetails } from './use-entry-details';

/** True when `amount` can be cable that the marks of `lastUse` showed as not logged. */
export function fitsUnloggedLength(
  { lengthMm, lengthUnit, marks }: UseAmount,
  lastUse: Movement,
): boolean {
  if (marks) return marks.end === lastUse.marks?.start && getUnloggedMm(lastUse) > 0;
  return lengthMm <= getDisplayedLengthMm(getUnloggedMm(lastUse), lengthUnit);
}

/** Dates a new use right before `lastUse`, so that it does not come off the reel a second time. */
export function UnloggedUseButton({
  lastUse,
  details,
}: {
  lastUse: Movement;
  details: EntryDetails;
}): ReactNode {
  const { t } = useTranslation();
  const read = useRead();

  async function chooseEarlierDate(): Promise<void> {
    const historiesByReelId = await read((session) => readHistories(session, [lastUse.reelId]));
    const date = { day: lastUse.occurredAt, precedesMeasurement: true };
    if (historiesByReelId) details.setDateChoice({ date, historiesByReelId });
  }

  return (
    <Button icon="history" label={t('movements.edit.isUnlogged')} onPress={chooseEarlierDate} />
  );
}
