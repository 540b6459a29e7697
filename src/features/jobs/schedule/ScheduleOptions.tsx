import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { NumberQuestions } from '@/components/import/NumberQuestions';
import { OutcomeCounts } from '@/components/import/OutcomeCounts';
import { SheetSelection } from '@/components/import/SheetSelection';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { describeOmissions, formatExceededLimit } from './read/messages';
import { ScheduleColumns } from './ScheduleColumns';
import { LengthQuestion, MissingRunsQuestion } from './ScheduleQuestions';
import type { ScheduleDraft } from './use-schedule-draft';

function ScheduleSummary({ draft }: { draft: ScheduleDraft }): ReactNode {
  const { t } = useTranslation();
  const { file, options, schedule, merge, exceededLimit } = draft;
  const counts = {
    added: merge.additions.length,
    updated: merge.updates.length,
    unchanged: merge.unchangedCount,
    skipped: schedule.skippedRows.length,
  };
  const changeCount = counts.added + counts.updated + merge.missingRuns.length;
  return (
    <Card>
      <Text variant="strong">{file.name}</Text>
      <OutcomeCounts counts={counts} stage="planned" />
      {exceededLimit && <Notice tone="error" message={formatExceededLimit(exceededLimit, t)} />}
      {counts.unchanged > 0 && changeCount === 0 && (
        <Notice tone="good" message={t('schedule.upToDate')} />
      )}
      {describeOmissions(options, schedule, t).map((message) => (
        <Notice key={message} message={message} />
      ))}
    </Card>
  );
}

/** The summary of the import, and every choice about how the list is read. */
export function ScheduleOptions({ draft }: { draft: ScheduleDraft }): ReactNode {
  const { file, options, layouts, schedule, isReadable, updateOptions } = draft;
  return (
    <View style={styles.options}>
      {layouts.map((layout) => (
        <LengthQuestion key={layout.headers.join('\n')} draft={draft} layout={layout} />
      ))}
      <NumberQuestions ambiguities={schedule} answers={options} onAnswer={updateOptions} />
      {isReadable && <MissingRunsQuestion draft={draft} />}
      {isReadable && <ScheduleSummary draft={draft} />}
      <SheetSelection
        file={file}
        selectedSheets={options.sheets}
        onChange={(sheets) => updateOptions({ sheets })}
      />
      {layouts.map((layout) => (
        <ScheduleColumns key={layout.headers.join('\n')} draft={draft} layout={layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
