import { isToday } from 'date-fns/isToday';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import type { NamedMovement } from '@/features/ledger/corrections';
import { recordUse } from '@/features/ledger/ledger';
import { getNewUseContext, previewUse } from '@/features/ledger/preview';
import { getReel } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { useDayFormat } from '../use-day-format';
import { UsePreview } from './previews';
import { findLastUse, findTodaysJob } from './recent-uses';
import { useAmountInput } from './use-amount-input';
import { useConfirmOveruse } from './use-confirm-overuse';
import { useEntryDetails } from './use-entry-details';
import { useSaveMovement } from './use-save-movement';
import { UseFields } from './UseFields';

interface UseSheetData {
  reel: Reel;
  lastUse: NamedMovement | null;
  todaysJob: string | null;
}

export async function readUseSheetData(session: Session, reelId: string): Promise<UseSheetData> {
  return {
    reel: await getReel(session, reelId),
    lastUse: await findLastUse(session, reelId),
    todaysJob: await findTodaysJob(session),
  };
}

function LastUse({ use }: { use: NamedMovement }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatDay, formatMovementTime } = useDayFormat();
  const time = isToday(use.occurredAt) ? formatMovementTime(use) : null;
  const day = [formatDay(use.occurredAt), time].filter(Boolean).join(' ');
  const details = [formatLength(use.enteredMm ?? 0), day, use.job].filter(Boolean).join(' · ');
  return (
    <Text variant="caption" color="muted">
      {t('movements.edit.lastUse', { details })}
    </Text>
  );
}

export function UseSheet({
  reel,
  lastUse,
  todaysJob,
  onClosed,
}: UseSheetData & { onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { isLargeText } = useLayout();
  const sheet = useSheet(onClosed);
  const confirmOveruse = useConfirmOveruse();
  const saveMovement = useSaveMovement(sheet);
  const details = useEntryDetails({ job: todaysJob });
  const { job, note, dateChoice } = details;
  const context = useMemo(
    () => getNewUseContext(reel, dateChoice?.historiesByReelId.get(reel.id), dateChoice?.date),
    [dateChoice, reel],
  );
  const input = useAmountInput(context.stateBefore, null);
  const { amount } = input;
  const effect = amount && previewUse(context, amount);

  async function submitUse(): Promise<void> {
    if (!amount || !effect) return input.markRequired();
    if (!(await confirmOveruse(reel.name, amount.lengthMm, effect))) return;
    const use = { ...amount, job, note, date: dateChoice?.date };
    await saveMovement((transaction) => recordUse(transaction, reel.id, use));
  }

  function renderPreview(): ReactNode {
    if (!amount || !effect) {
      const length = formatLength(reel.currentLengthMm);
      return <Text color="muted">{t('reels.current', { name: reel.name, length })}</Text>;
    }
    const message = t(amount.marks ? 'reels.use.usesAndLeaves' : 'reels.use.leaves', {
      name: reel.name,
      used: formatLength(amount.lengthMm),
      length: formatLength(effect.finalLengthMm),
    });
    return <UsePreview effect={effect} usedMm={amount.lengthMm} message={message} />;
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.use')}
      hasSingleField={!input.isByMarks}
      hasInput={input.hasInput}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitUse}
    >
      <UseFields reelId={reel.id} input={input} details={details}>
        {/* Large text pushes the job control out of view. */}
        {isLargeText && !amount && job !== '' && (
          <Text variant="captionStrong">
            {t('movements.filters.value', { name: t('reels.fields.job'), value: job })}
          </Text>
        )}
        {renderPreview()}
        {lastUse && <LastUse use={lastUse} />}
      </UseFields>
    </Sheet>
  );
}
