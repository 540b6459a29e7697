import { memo, type ReactNode } from 'react';

import { CheckMark } from '@/components/display/CheckMark';
import { Icon } from '@/components/display/Icon';
import { useSave } from '@/components/use-save';
import { useOpenEntrySheet } from '@/features/movements/editing/use-open-entry-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { LengthRow } from '../LengthRow';
import { recordCut } from '../plan/cut-records';
import type { Cut, PlanReel } from '../plan/job-plan';
import { canRecordCut } from '../plan/plan-status';
import { usePlanFormat } from '../use-plan-format';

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
  const save = useSave();
  const { run, lengthMm, useSequence: sequence, flaw } = cut;
  const isChecked = sequence !== null;
  const isBlocked = !isChecked && (isFinished || reel === null || !canRecordCut(cut, reel));

  function submitCut(): void {
    if (sequence !== null) openEntrySheet({ sequence });
    else runPremium(() => save((transaction) => recordCut(transaction, cut)));
  }

  const title = formatRunLabel(run);
  const caption = [formatPiece(cut), formatRoute(run)].filter(Boolean).join(' · ');
  const warning = flaw && t(`jobs.cut.${flaw}`, { length: formatLength(run.lengthMm) });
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
      disabled={isBlocked}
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
