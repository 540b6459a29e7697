import { useCallback } from 'react';

import { useShowSheet } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { readUseSheetData, UseSheet } from '@/features/movements/editing/UseSheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

/** Returns a function that opens the use sheet for one reel, or for a pull from several. */
export function useOpenUseSheet(): (reelIds: string[], onSaved?: () => void) => void {
  const { runPremium } = usePremiumGate();
  const read = useRead();
  const showSheet = useShowSheet();
  return useCallback(
    (reelIds, onSaved) =>
      runPremium(async () => {
        const data = await read((session) => readUseSheetData(session, reelIds));
        if (data)
          showSheet((onClosed) => <UseSheet {...data} onSaved={onSaved} onClosed={onClosed} />);
      }),
    [read, runPremium, showSheet],
  );
}
