import { getMovement, type NamedMovement } from '@/features/ledger/corrections';
import { listOffcuts, type Offcut } from '@/features/ledger/offcuts';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

interface UseWithOffcuts {
  use: NamedMovement;
  offcuts: Offcut[];
}

/** Follows a use and its returns, which can change while a sheet shows them. */
export function useOffcuts(use: NamedMovement): UseWithOffcuts {
  const { data } = useDatabaseQuery(['offcuts', use.sequence], async (session) => ({
    use: await getMovement(session, use.sequence),
    offcuts: await listOffcuts(session, use.sequence),
  }));
  return data ?? { use, offcuts: [] };
}
