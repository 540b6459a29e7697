import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/Toast';
import { getReel } from '@/features/ledger/reel-records';
import { UseSheet } from '@/features/movements/editing/UseSheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import type { Reel } from '@/utils/database/schema/reels';
import { useRequiredContext } from '@/utils/required-context';

import { CopiesSheet } from './CopiesSheet';
import { CorrectSheet } from './CorrectSheet';
import { LengthNeededSheet } from './LengthNeededSheet';
import { MenuSheet } from './MenuSheet';
import { PhotoSheet } from './PhotoSheet';
import { RemeasureSheet } from './RemeasureSheet';
import type { OpenReelSheet, ReelSheetName, ReelSheetProps } from './sheet-props';

const SHEETS = {
  use: { Component: UseSheet, isPremium: true },
  correct: { Component: CorrectSheet, isPremium: true },
  remeasure: { Component: RemeasureSheet, isPremium: true },
  copies: { Component: CopiesSheet, isPremium: true },
  lengthNeeded: { Component: LengthNeededSheet, isPremium: false },
  menu: { Component: MenuSheet, isPremium: false },
  photo: { Component: PhotoSheet, isPremium: false },
};

const OpenReelSheetContext = createContext<OpenReelSheet | null>(null);

interface ReelSheetHostProps extends Pick<ReelSheetProps, 'onDeleted'> {
  children: ReactNode;
}

/** Renders a screen's reel sheet outside its list, whose rows are recycled. */
export function ReelSheetHost({ onDeleted, children }: ReelSheetHostProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useToast();
  const { runPremium } = usePremiumGate();
  const [current, setCurrent] = useState<{ name: ReelSheetName; reel: Reel } | null>(null);
  const openSheet = useCallback<OpenReelSheet>(
    (name, { id }) => {
      // The caller's row is stale until the refetch after a write has finished.
      async function showSheet(): Promise<void> {
        try {
          setCurrent({ name, reel: await database.read((session) => getReel(session, id)) });
        } catch (error) {
          console.warn(`Reading reel ${id} failed`, error);
          showToast({ message: t('common.loadFailed'), isError: true });
        }
      }

      if (SHEETS[name].isPremium) runPremium(showSheet);
      else void showSheet();
    },
    [database, runPremium, showToast, t],
  );
  const CurrentSheet = current && SHEETS[current.name].Component;

  return (
    <OpenReelSheetContext value={openSheet}>
      {children}
      {CurrentSheet && (
        <CurrentSheet
          reel={current.reel}
          onClosed={() => setCurrent(null)}
          openSheet={openSheet}
          onDeleted={onDeleted}
        />
      )}
    </OpenReelSheetContext>
  );
}

export function useOpenReelSheet(): OpenReelSheet {
  return useRequiredContext(OpenReelSheetContext, 'OpenReelSheetContext');
}
