import { type ComponentType, createContext, type ReactNode, useCallback, useState } from 'react';

import { SheetHost } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { getReel } from '@/features/ledger/reel-records';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Reel } from '@/utils/database/schema/reels';
import { useRequiredContext } from '@/utils/required-context';

import { CorrectSheet } from './CorrectSheet';
import { LengthNeededSheet } from './LengthNeededSheet';
import { MenuSheet } from './MenuSheet';
import { MoveSheet } from './MoveSheet';
import { PhotoSheet } from './PhotoSheet';
import { RemeasureSheet } from './RemeasureSheet';
import { ReplaceSheet } from './ReplaceSheet';
import type { OpenReelSheet, ReelSheetProps } from './sheet-props';
import { useOpenUseSheet } from './use-open-use-sheet';

function SingleMoveSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  return <MoveSheet reelIds={[reel.id]} onClosed={onClosed} />;
}

const SHEETS = {
  correct: { Component: CorrectSheet, isPremium: true },
  remeasure: { Component: RemeasureSheet, isPremium: true },
  replace: { Component: ReplaceSheet, isPremium: true },
  move: { Component: SingleMoveSheet, isPremium: true },
  lengthNeeded: { Component: LengthNeededSheet, isPremium: false },
  menu: { Component: MenuSheet, isPremium: false },
  photo: { Component: PhotoSheet, isPremium: false },
};

const OpenReelSheetContext = createContext<OpenReelSheet | null>(null);

interface ReelSheetHostProps extends Pick<ReelSheetProps, 'onDeleted' | 'onReplaced'> {
  children: ReactNode;
}

function ReelSheetProvider({ children, ...listeners }: ReelSheetHostProps): ReactNode {
  const read = useRead();
  const { runPremium } = usePremiumGate();
  const openUseSheet = useOpenUseSheet();
  const [current, setCurrent] = useState<{
    Component: ComponentType<ReelSheetProps>;
    reel: Reel;
  } | null>(null);

  // Each sheet reads its reel again, because the caller's row is stale until the next refetch.
  const openSheet = useCallback<OpenReelSheet>(
    (name, { id }) => {
      if (name === 'use') return openUseSheet([id]);
      const { Component, isPremium } = SHEETS[name];

      async function showSheet(): Promise<void> {
        const reel = await read((session) => getReel(session, id));
        if (reel) setCurrent({ Component, reel });
      }

      if (isPremium) runPremium(showSheet);
      else void showSheet();
    },
    [openUseSheet, read, runPremium],
  );

  return (
    <OpenReelSheetContext value={openSheet}>
      {children}
      {current && (
        <current.Component
          reel={current.reel}
          onClosed={() => setCurrent(null)}
          openSheet={openSheet}
          {...listeners}
        />
      )}
    </OpenReelSheetContext>
  );
}

/** Wraps a `Screen`, so that a reel's sheet outlives a recycled row and a pane that a rotation removes. */
export function ReelSheetHost(props: ReelSheetHostProps): ReactNode {
  return (
    <SheetHost>
      <ReelSheetProvider {...props} />
    </SheetHost>
  );
}

export function useOpenReelSheet(): OpenReelSheet {
  return useRequiredContext(OpenReelSheetContext, 'OpenReelSheetContext');
}
