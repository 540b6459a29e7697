import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { FileCard } from '@/components/layout/FileCard';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { SPACING } from '@/components/theme';

import type { StockFile } from '../read/read-stock-file';
import { ColumnMatches } from './ColumnMatches';
import { countRows, ImportCounts } from './ImportCounts';
import { NumberQuestions } from './NumberQuestions';
import type { ImportDraft } from './use-import-draft';

interface ImportOptionsProps {
  file: StockFile;
  draft: ImportDraft;
}

function PlanSummary({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const counts = countRows(draft);
  const { skippedTotalCount } = draft.stock;
  const differenceCount = draft.plan.lengthDifferences.length;
  const isUpToDate = counts.added + counts.updated + counts.skipped + differenceCount === 0;
  return (
    <>
      <ImportCounts counts={counts} stage="planned" />
      {isUpToDate && <Notice tone="good" message={t('spreadsheets.preview.upToDate')} />}
      {differenceCount > 0 && (
        <Notice message={t('spreadsheets.preview.differences', { count: differenceCount })} />
      )}
      {skippedTotalCount > 0 && (
        <Notice message={t('spreadsheets.preview.totals', { count: skippedTotalCount })} />
      )}
    </>
  );
}

/** The summary of the import, and every choice about how the file is read. */
export function ImportOptions({ file, draft }: ImportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.options}>
      <NumberQuestions draft={draft} />
      <FileCard
        icon={FileSpreadsheet}
        title={file.name}
        description={t('spreadsheets.preview.notSaved')}
      >
        {!draft.needsDecimalMark && <PlanSummary draft={draft} />}
      </FileCard>
      {file.sheets.length > 1 && (
        <ListRow
          title={t('spreadsheets.preview.worksheet')}
          subtitle={draft.sheet.name}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <ColumnMatches draft={draft} />
      {isPickerOpen && (
        <PickerSheet
          title={t('spreadsheets.preview.worksheet')}
          options={file.sheets.map((sheet) => ({ value: sheet, label: sheet.name }))}
          value={draft.sheet}
          onSelect={draft.selectSheet}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
