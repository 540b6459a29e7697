import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';

import { listLayouts } from '../read/read-options';
import type { StockSheet } from '../read/read-stock-file';
import { ColumnMatches } from './ColumnMatches';
import { ImportCounts } from './ImportCounts';
import { ImportQuestions } from './ImportQuestions';
import { formatSheetName } from './name-format';
import { describeOmissions } from './omissions';
import type { ImportDraft } from './use-import-draft';

interface DraftProps {
  draft: ImportDraft;
}

function PlanSummary({ draft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { additions, changes, problems, matchCount } = draft.plan;
  const isUpToDate = matchCount > 0 && additions.length + changes.length + problems.length === 0;
  return (
    <Card>
      <Text variant="strong">{draft.file.name}</Text>
      <ImportCounts draft={draft} stage="planned" />
      {isUpToDate && <Notice tone="good" message={t('spreadsheets.preview.upToDate')} />}
      {describeOmissions(draft, t).map((message) => (
        <Notice key={message} message={message} />
      ))}
    </Card>
  );
}

function WorksheetSelection({ draft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { file, options } = draft;

  function toggleSheet(toggledSheet: StockSheet): void {
    const sheets = file.sheets.filter((sheet) =>
      sheet === toggledSheet ? !options.sheets.includes(sheet) : options.sheets.includes(sheet),
    );
    draft.updateOptions({ sheets });
  }

  return (
    <Section title={t('spreadsheets.preview.worksheets')}>
      <Grid>
        {file.sheets.map((sheet, index) => (
          <ListRow
            key={index}
            role="checkbox"
            title={formatSheetName(sheet, file, t)}
            isChecked={options.sheets.includes(sheet)}
            onPress={() => toggleSheet(sheet)}
          />
        ))}
      </Grid>
    </Section>
  );
}

/** The summary of the import, and every choice about how the file is read. */
export function ImportOptions({ draft }: DraftProps): ReactNode {
  return (
    <View style={styles.options}>
      <ImportQuestions draft={draft} />
      {!draft.needsAnswer && <PlanSummary draft={draft} />}
      {draft.file.sheets.length > 1 && <WorksheetSelection draft={draft} />}
      {listLayouts(draft.options).map((layout) => (
        <ColumnMatches key={layout.headers.join('\n')} draft={draft} layout={layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
