import { createContext, type ReactNode, useCallback, useState } from 'react';

import { useRead } from '@/components/use-read';
import { getReel } from '@/features/ledger/reel-records';
import { readUseSheetData, UseSheet } from '@/features/movements/editing/UseSheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useRequiredContext } from '@/utils/required-context';

import { CopiesSheet } from './CopiesSheet';
import { CorrectSheet } from './CorrectSheet';
import { LengthNeededSheet } from './LengthNeededSheet';
import { MenuSheet } from './MenuSheet';
import { PhotoSheet } from './PhotoSheet';
import { RemeasureSheet } from './RemeasureSheet';
import type { OpenReelSheet, ReelSheetProps } from './sheet-props';

const SHEETS = {
  correct: { Component: CorrectSheet, isPremium: true },
  remeasure: { Component: RemeasureSheet, isPremium: true },
  copies: { Component: CopiesSheet, isPremium: true },
  lengthNeeded: { Component: LengthNeededSheet, isPremium: false },
  menu: { Component: MenuSheet, isPremium: false },
  photo: { Component: PhotoSheet, isPremium: false },
};

type HostedProps = Omit<ReelSheetProps, 'reel'>;

const OpenReelSheetContext = createContext<OpenReelSheet | null>(null);

interface ReelSheetHostProps extends Pick<ReelSheetProps, 'onDeleted'> {
  children: ReactNode;
}

/** Renders a screen's reel sheet outside its list, whose rows are recycled. */
export function ReelSheetHost({ onDeleted, children }: ReelSheetHostProps): ReactNode {
  const read = useRead();
  const { runPremium } = usePremiumGate();
  const [current, setCurrent] = useState<{ render: (props: HostedProps) => ReactNode } | null>(
    null,
  );

  // Each sheet reads its reel again, because the caller's row is stale until the next refetch.
  const openSheet = useCallback<OpenReelSheet>(
    (name, { id }) => {
      async function showUseSheet(): Promise<void> {
        const data = await read((session) => readUseSheetData(session, id));
        if (data)
          setCurrent({ render: ({ onClosed }) => <UseSheet {...data} onClosed={onClosed} /> });
      }

      if (name === 'use') return runPremium(showUseSheet);
      const { Component, isPremium } = SHEETS[name];

      async function showSheet(): Promise<void> {
        const reel = await read((session) => getReel(session, id));
        if (reel) setCurrent({ render: (props) => <Component reel={reel} {...props} /> });
      }

      if (isPremium) runPremium(showSheet);
      else void showSheet();
    },
    [read, runPremium],
  );

  return (
    <OpenReelSheetContext value={openSheet}>
      {children}
      {current?.render({ onClosed: () => setCurrent(null), openSheet, onDeleted })}
    </OpenReelSheetContext>
  );
}

export function useOpenReelSheet(): OpenReelSheet {
  return useRequiredContext(OpenReelSheetContext, 'OpenReelSheetContext');
}
