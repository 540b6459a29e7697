import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { listReelReservations, type Reservation, sumLengthsMm } from './reservations';

export function useReelReservations(reelId: string): UseQueryResult<Reservation[]> {
  return useDatabaseQuery(['reservations', reelId], (session) =>
    listReelReservations(session, reelId),
  );
}

/** Returns a function that gives `40.0 m reserved for Mill Lane`, or null for no reservation. */
export function useReservationFormat(): (reservations: readonly Reservation[]) => string | null {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  return (reservations) => {
    if (reservations.length === 0) return null;
    return t('jobs.reserved.forJob', {
      length: formatLength(sumLengthsMm(reservations)),
      job: reservations.map(({ job }) => job).join(', '),
    });
  };
}
