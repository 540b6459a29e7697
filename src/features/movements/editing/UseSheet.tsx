import { isToday } from 'date-fns/isToday';
import { type ReactNode, useMemo } from 'react';

import { ReelBadge } from '@/components/display/ReelBadge';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import type { NamedMovement } from '@/features/ledger/corrections';
import type { UseAmount } from '@/features/ledger/entries';
import { getNewUseContext, previewUse } from '@/features/ledger/preview';
import { findReels } from '@/features/ledger/reel-records';
import { getRemainingFraction } from '@/features/ledger/remaining-length';
import { EMPTY_STATE } from '@/features/ledger/replay';
import type { Session } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useDayFormat } from '../use-day-format';
import { UsePreview } from './previews';
import { PullOutcomes, PullSummary } from './pull-previews';
import { findLastUse, findTodaysJob } from './recent-uses';
import { fitsUnloggedLength, UnloggedUseButton } from './UnloggedUseButton';
import { useAmountInput } from './use-amount-input';
import { useEntryDetails } from './use-entry-details';
import { getOnlyItem, type ReelOutcome, useSaveUse } from './use-save-use';
import { UseFields } from './UseFields';

interface UseSheetData {
  /** Several reels make a pull, which takes the same length from each. */
  reels: Reel[];
  /** Null for a pull. */
  lastUse: NamedMovement | null;
  todaysJob: string | null;
}

export async function readUseSheetData(session: Session, reelIds: string[]): Promise<UseSheetData> {
  const onlyReelId = getOnlyItem(reelIds);
  const [reels, lastUse, todaysJob] = await Promise.all([
    findReels(session, reelIds),
    onlyReelId === undefined ? null : findLastUse(session, onlyReelId),
    findTodaysJob(session),
  ]);
  if (reels.length === 0) throw new Error(`None of the reels ${reelIds.join(', ')} exists`);
  return { reels, lastUse, todaysJob };
}

/** Tells apart reels that share a name. */
function ReelIdentifier({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  if (useLayout().isLargeText) return null;
  return (
    <Row accessible role="img" aria-label={t('reels.number', { number: reel.number })}>
      <ReelGauge fraction={getRemainingFraction(reel)} size={36} color={reel.color} />
      <ReelBadge number={reel.number} />
    </Row>
  );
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

function SingleUsePreview({
  outcome: { reel, effect },
  amount,
}: {
  outcome: ReelOutcome;
  amount: UseAmount | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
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

interface UseSheetProps extends UseSheetData {
  onSaved?: () => void;
  onClosed: () => void;
}

export function UseSheet({
  reels,
  lastUse,
  todaysJob,
  onSaved,
  onClosed,
}: UseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const sheet = useSheet(onClosed);
  const saveUse = useSaveUse(sheet, onSaved);
  const details = useEntryDetails({ job: todaysJob });
  const { job, note, dateChoice } = details;
  const targets = useMemo(
    () =>
      reels.map((reel) => ({
        reel,
        context: getNewUseContext(
          reel,
          dateChoice?.historiesByReelId.get(reel.id),
          dateChoice?.date,
        ),
      })),
    [dateChoice, reels],
  );
  const input = useAmountInput(getOnlyItem(targets)?.context.stateBefore ?? EMPTY_STATE, null);
  const { amount } = input;
  const outcomes = targets.map(({ reel, context }) => ({
    reel,
    effect: amount && previewUse(context, amount),
  }));
  const onlyOutcome = getOnlyItem(outcomes);

  async function submitUse(): Promise<void> {
    if (!amount) return input.markRequired();
    await saveUse(outcomes, { ...amount, job, note, date: dateChoice?.date });
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.use')}
      titleAccessory={onlyOutcome && <ReelIdentifier reel={onlyOutcome.reel} />}
      hasSingleField={!input.isByMarks}
      hasInput={input.hasInput}
      hasUnsavedText={details.hasUnsavedText}
      onConfirm={submitUse}
    >
      <UseFields reelIds={reels.map(({ id }) => id)} input={input} details={details}>
        {/* Large text pushes the job control out of view. */}
        {isLargeText && !amount && job !== '' && (
          <Text variant="captionStrong">
            {t('movements.filters.value', { name: t('reels.fields.job'), value: job })}
          </Text>
        )}
        {onlyOutcome ? (
          <SingleUsePreview outcome={onlyOutcome} amount={amount} />
        ) : (
          <PullSummary outcomes={outcomes} amount={amount} />
        )}
        {lastUse && amount && !dateChoice && fitsUnloggedLength(amount, lastUse) ? (
          <UnloggedUseButton lastUse={lastUse} details={details} />
        ) : (
          lastUse && <LastUse use={lastUse} />
        )}
      </UseFields>
      {!onlyOutcome && <PullOutcomes outcomes={outcomes} />}
    </Sheet>
  );
}
