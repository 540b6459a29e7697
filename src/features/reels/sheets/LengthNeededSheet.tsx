import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { LengthNeededField } from '@/features/measure/LengthNeededField';
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { useRangeFormat } from '@/features/measure/use-range-format';
import { sumLengthsMm } from '@/features/reservations/reservations';
import {
  useReelReservations,
  useReservationFormat,
} from '@/features/reservations/use-reservations';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { roundLengthMm } from '@/utils/units';

import type { ReelSheetProps } from './sheet-props';

interface ReservationNoticeProps {
  reelId: string;
  /** What the needed length leaves of the reel's low end. Null until a length is entered. */
  spareMm: number | null;
}

function ReservationNotice({ reelId, spareMm }: ReservationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { data: reservations = [] } = useReelReservations(reelId);
  const message = useReservationFormat()(reservations);
  const reservedMm = sumLengthsMm(reservations);
  if (message === null) return null;
  if (spareMm === null || spareMm >= reservedMm) return <Notice message={message} />;
  const values = {
    length: formatLength(reservedMm),
    job: reservations.map(({ job }) => job).join(', '),
  };
  return <Notice tone="error" message={t('jobs.reserved.conflict', values)} />;
}

export function LengthNeededSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatRange = useRangeFormat();
  const sheet = useSheet(onClosed);
  const needed = useLengthInput();
  const range = getLengthRange(reel.currentLengthMm, reel);
  return (
    <Sheet controller={sheet} title={t('reels.actions.lengthNeeded')} hasSingleField>
      <Text color="muted">
        {t('reels.current', { name: reel.name, length: formatLength(reel.currentLengthMm) })}
        {isEstimate(reel) && `, ${formatRange(range)}`}
      </Text>
      <LengthNeededField needed={needed} range={range} isLarge autoFocus>
        <ReservationNotice
          reelId={reel.id}
          spareMm={needed.value === null ? null : roundLengthMm(range.lowMm - needed.value)}
        />
      </LengthNeededField>
    </Sheet>
  );
}
