import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { SheetSelection } from '@/components/import/SheetSelection';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { listLayouts } from '../read/read-options';
import { ColumnMatches } from './ColumnMatches';
import { ImportCounts } from './ImportCounts';
import { ImportQuestions } from './ImportQuestions';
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

/** The summary of the import, and every choice about how the file is read. */
export function ImportOptions({ draft }: DraftProps): ReactNode {
  return (
    <View style={styles.options}>
      <ImportQuestions draft={draft} />
      {!draft.needsAnswer && <PlanSummary draft={draft} />}
      <SheetSelection
        file={draft.file}
        selectedSheets={draft.options.sheets}
        onChange={(sheets) => draft.updateOptions({ sheets })}
      />
      {listLayouts(draft.options).map((layout) => (
        <ColumnMatches key={layout.headers.join('\n')} draft={draft} layout={layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
