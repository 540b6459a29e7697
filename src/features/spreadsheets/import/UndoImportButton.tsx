import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSheet } from '@/components/overlays/use-sheet';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { listPastImports, type PastImport } from './past-imports';

interface PastImportsSheetProps {
  pastImports: PastImport[];
  onSelect: (batchId: number) => unknown;
  onClosed: () => void;
}

function PastImportsSheet({ pastImports, onSelect, onClosed }: PastImportsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title={t('spreadsheets.import.undoEarlier')}>
      {pastImports.map(({ batchId, createdAt, reelCount }) => (
        <ListRow
          key={batchId}
          title={formatDateTime(createdAt)}
          subtitle={t('spreadsheets.import.reelCount', { count: reelCount })}
          onPress={() => sheet.close().then(() => onSelect(batchId))}
        />
      ))}
    </Sheet>
  );
}

/** Lets the user take back an earlier import. Renders nothing when there is none. */
export function UndoImportButton(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const { confirmUndo } = useBatchUndo();
  const showSheet = useShowSheet();
  const { data: pastImports = [] } = useDatabaseQuery(['import', 'past'], listPastImports);

  function openSheet(): void {
    showSheet((onClosed) => (
      <PastImportsSheet pastImports={pastImports} onSelect={confirmUndo} onClosed={onClosed} />
    ));
  }

  if (pastImports.length === 0) return null;
  return (
    <Button
      icon="undo-2"
      label={t('spreadsheets.import.undoEarlier')}
      isLocked={isLocked}
      onPress={() => runPremium(openSheet)}
    />
  );
}
