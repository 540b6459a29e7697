import type { ReactNode } from 'react';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { LengthRow } from '../LengthRow';
import { countDoneCuts, type Cut, hasStock, type JobPlan, type Run } from '../plan/job-plan';
import { useOfferMatchingUse } from '../use-offer-matching-use';
import { usePlanFormat } from '../use-plan-format';
import { RunSheet } from './RunSheet';

interface RunRowProps {
  plan: JobPlan;
  run: Run;
  /** Shows the run's cuts that have no reel, instead of the run as it was entered. */
  unplaced?: { cut: Cut; cutCount: number };
}

/** Opens its run for editing. For a cut without a reel, it first offers a use that matches it. */
export function RunRow({ plan, run, unplaced }: RunRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatCable, formatRoute, formatRunLabel } = usePlanFormat();
  const showSheet = useShowSheet();
  const offerMatchingUse = useOfferMatchingUse();
  const quantity = unplaced?.cutCount ?? run.quantity;
  const { lengthMm } = unplaced?.cut ?? run;
  const doneCount = unplaced ? 0 : countDoneCuts(plan.cuts, run.id);
  const title = formatRunLabel(run);
  const details = [
    (!unplaced || run.color !== null) && formatCable(run),
    formatRoute(run),
    doneCount > 0 && t('jobs.run.doneCount', { count: doneCount }),
  ].filter(Boolean);
  const warning = unplaced && t(hasStock(plan, run) ? 'jobs.cut.unplaced' : 'jobs.cut.noStock');
  const lengthLabel = (quantity > 1 ? `${quantity} × ` : '') + formatLength(lengthMm);

  function openRunSheet(): void {
    showSheet((onClosed) => <RunSheet initialPlan={plan} run={run} onClosed={onClosed} />);
  }

  return (
    <LengthRow
      label={[title, ...details, warning, lengthLabel].filter(Boolean).join(', ')}
      accessibilityHint={t('jobs.run.edit')}
      disabled={plan.job.finishedAt !== null}
      onPress={() => (unplaced ? offerMatchingUse(unplaced.cut, openRunSheet) : openRunSheet())}
      title={title}
      caption={details.join(' · ')}
      warning={warning}
      quantity={quantity}
      lengthMm={lengthMm}
    />
  );
}
