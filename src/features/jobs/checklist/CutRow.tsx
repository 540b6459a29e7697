import { memo, type ReactNode } from 'react';

import { CheckMark } from '@/components/display/CheckMark';
import { Icon } from '@/components/display/Icon';
import { useOpenEntrySheet } from '@/features/movements/editing/use-open-entry-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { LengthRow } from '../LengthRow';
import type { Cut, PlanReel } from '../plan/job-plan';
import { canRecordCut } from '../plan/plan-status';
import { usePlanFormat } from '../use-plan-format';
import { useRecordCut } from './use-record-cut';

const LOCK_SIZE = 30;

interface CutRowProps {
  cut: Cut;
  /** Null when the reel has been deleted. */
  reel: PlanReel | null;
  isFinished: boolean;
}

/** A tap records a pending cut, and opens the use of a done one. */
export const CutRow = memo(function CutRow({ cut, reel, isFinished }: CutRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatPiece, formatRunLabel, formatRoute } = usePlanFormat();
  const { isLocked, runPremium } = usePremiumGate();
  const openEntrySheet = useOpenEntrySheet();
  const fitsReel = reel !== null && canRecordCut(cut, reel);
  const recordPendingCut = useRecordCut(cut, fitsReel);
  const { run, lengthMm, useSequence: sequence, flaw } = cut;
  const isChecked = sequence !== null;
  const needsOtherReel = !isChecked && !isFinished && !fitsReel;

  function submitCut(): void {
    if (sequence !== null) openEntrySheet({ sequence });
    else runPremium(recordPendingCut);
  }

  const title = formatRunLabel(run);
  const caption = [formatPiece(cut), formatRoute(run)].filter(Boolean).join(' · ');
  const flawText = flaw && t(`jobs.cut.${flaw}`, { length: formatLength(run.lengthMm) });
  const warning = needsOtherReel ? t('jobs.cut.needsOtherReel') : flawText;
  const source = t('jobs.cut.source', {
    length: formatLength(lengthMm),
    name: reel?.name ?? t('jobs.reel.deleted'),
  });

  return (
    <LengthRow
      role="checkbox"
      aria-checked={isChecked}
      label={[title, caption, warning, source].filter(Boolean).join(', ')}
      accessibilityHint={t(
        isLocked ? 'common.locked' : `jobs.cut.${isChecked ? 'openHint' : 'recordHint'}`,
      )}
      disabled={isFinished && !isChecked}
      onPress={submitCut}
      leading={
        isLocked && !isChecked ? (
          <Icon icon="lock" size={LOCK_SIZE} />
        ) : (
          <CheckMark shape="checkbox" isChecked={isChecked} />
        )
      }
      title={title}
      caption={caption}
      warning={warning}
      isMuted={isChecked}
      lengthMm={lengthMm}
    />
  );
});
