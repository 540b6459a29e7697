import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { TaskProgressBar } from '@/components/display/TaskProgressBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { useSave } from '@/components/use-save';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { StockFile } from '../read/read-stock-file';
import { applyImport } from './apply-import';
import { ImportOptions } from './ImportOptions';
import type { FinishedImport } from './ImportResult';
import { PreviewList } from './PreviewList';
import type { SavedStock } from './saved-reels';
import { useImportDraft } from './use-import-draft';
import { usePastUsesQuestion } from './use-past-uses-question';

interface ImportPreviewProps {
  file: StockFile;
  savedStock: SavedStock;
  onChooseFile: () => unknown;
  onImported: (finishedImport: FinishedImport) => void;
}

export function ImportPreview({
  file,
  savedStock,
  onChooseFile,
  onImported,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isLocked, runPremium } = usePremiumGate();
  const save = useSave();
  const draft = useImportDraft(file, savedStock);
  const { askToUpdatePastUses, questionSheet } = usePastUsesQuestion();
  const [progress, setProgress] = useState<number | null>(null);
  const { additions } = draft.plan;
  const { discardGuard } = useDiscardGuard(draft.isSelectionEdited && progress === null);

  async function confirmImport(): Promise<void> {
    const changes = [...draft.selectedChanges];
    const updatesPastUses = await askToUpdatePastUses(changes);
    if (updatesPastUses === null) return;
    const result = await save((transaction) =>
      applyImport(transaction, { additions, changes, updatesPastUses }, setProgress),
    );
    if (result.isSaved) onImported({ batchId: result.value, draft });
    else setProgress(null);
  }

  const options = <ImportOptions draft={draft} />;
  const placeholder = (
    <EmptyState
      icon="list"
      title={t(`spreadsheets.preview.${draft.needsAnswer ? 'awaitingAnswer' : 'noChanges'}`)}
    />
  );
  const confirmButton = (
    <Button
      variant="primary"
      size="large"
      label={t('common.confirm')}
      isLocked={isLocked}
      isDisabled={draft.needsAnswer || additions.length + draft.selectedChanges.size === 0}
      onPress={() => runPremium(confirmImport)}
    />
  );

  return (
    <Screen
      title={t('spreadsheets.preview.title')}
      isScrollable={false}
      trailing={
        progress === null && (
          <IconButton
            label={t('spreadsheets.import.chooseAnother')}
            icon="folder-open"
            onPress={onChooseFile}
          />
        )
      }
      aside={isWide && options}
      footer={
        progress === null ? (
          confirmButton
        ) : (
          <TaskProgressBar label={t('spreadsheets.import.saving')} fraction={progress} />
        )
      }
    >
      <PreviewList
        draft={draft}
        header={isWide ? null : options}
        placeholder={isWide ? placeholder : null}
      />
      {questionSheet}
      {discardGuard}
    </Screen>
  );
}
