import { useShowSheet } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { usePremiumGate } from '@/features/premium/use-premium-gate';

import { readNameUsage } from './name-changes';
import type { Name, NameKind } from './names';
import { RenameSheet } from './RenameSheet';

/** Call it below a `Screen`. */
export function useOpenRenameSheet(): (kind: NameKind, name: Name) => void {
  const { runPremium } = usePremiumGate();
  const read = useRead();
  const showSheet = useShowSheet();
  return (kind, { id, name }) =>
    runPremium(async () => {
      const usage = await read((session) => readNameUsage(session, kind, id));
      if (!usage) return;
      showSheet((onClosed) => (
        <RenameSheet kind={kind} id={id} name={name} usage={usage} onClosed={onClosed} />
      ));
    });
}
