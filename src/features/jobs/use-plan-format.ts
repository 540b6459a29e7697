import { useMemo } from 'react';

import type { Slack } from '@/features/reservations/cut-length';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Cut, Run } from './plan/job-plan';
import type { Order } from './plan/order-list';

/** An order names at most this many other locations, and as many other jobs. */
const MAX_SOURCE_COUNT = 3;

export interface PlanFormat {
  /** The run's label, or a numbered one when the user gave none. */
  formatRunLabel: (run: Pick<Run, 'label' | 'number'>) => string;
  /** `2 of 3`, or null for a run of one piece. */
  formatPiece: (cut: Pick<Cut, 'run' | 'pieceNumber'>) => string | null;
  /** `Main board to DB1` */
  formatRoute: (run: Pick<Run, 'origin' | 'destination'>) => string | null;
  /** `THHN 12 (Red)` */
  formatCable: (cable: Pick<Run, 'cableType' | 'color'>) => string;
  /** `Slack: 5% + 2.0 m`, or null when there is none. */
  formatSlack: (slack: Slack) => string | null;
  /** Says where else the missing cable may be found. */
  listOrderHints: (order: Order) => string[];
}

export function usePlanFormat(): PlanFormat {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const { formatLength } = useLengthFormat();

  return useMemo<PlanFormat>(
    () => ({
      formatRunLabel: ({ label, number }) => label || t('jobs.run.defaultLabel', { number }),
      formatPiece({ run: { quantity }, pieceNumber: number }) {
        if (quantity === 1) return null;
        // A replacement, or a done cut after a reduction, has a number above the quantity.
        return t('jobs.cut.piece', { number, total: Math.max(quantity, number) });
      },
      formatRoute({ origin, destination }) {
        if (origin === null || destination === null) return origin ?? destination;
        return t('jobs.run.route', { origin, destination });
      },
      formatCable({ cableType, color }) {
        const name = cableType ?? t('reels.detail.noCableType');
        return color === null ? name : `${name} (${t(`reels.colors.${color}`)})`;
      },
      formatSlack({ slackPercent, slackMm }) {
        const parts = [
          slackPercent > 0 && t('jobs.slack.percent', { value: formatInput(slackPercent) }),
          slackMm > 0 && formatLength(slackMm),
        ].filter(Boolean);
        return parts.length === 0 ? null : t('jobs.slack.value', { slack: parts.join(' + ') });
      },
      listOrderHints: ({ otherLocations, otherJobs, possibleReelName }) => [
        ...otherLocations.slice(0, MAX_SOURCE_COUNT).map(({ name, lengthMm }) =>
          t(name === null ? 'jobs.order.withoutLocation' : 'jobs.order.atLocation', {
            location: name ?? '',
            length: formatLength(lengthMm),
          }),
        ),
        ...otherJobs
          .slice(0, MAX_SOURCE_COUNT)
          .map(({ name, lengthMm }) =>
            t('jobs.reserved.forJob', { job: name, length: formatLength(lengthMm) }),
          ),
        ...(possibleReelName === null
          ? []
          : [t('jobs.order.possible', { name: possibleReelName })]),
      ],
    }),
    [formatInput, formatLength, t],
  );
}
