import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { QuestionCard } from '@/components/import/QuestionCard';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';
import { formatColumnLabel, formatColumnSample, formatNames } from '@/utils/spreadsheet/messages';

import { usePlanFormat } from '../use-plan-format';
import { hasPendingCuts } from './merge-schedule';
import type { ScheduleLayout } from './read/read-schedule-file';
import { getColumns } from './read/schedule-rows';
import type { MissingRunsAnswer, ScheduleDraft } from './use-schedule-draft';

const MISSING_RUNS_ANSWERS: MissingRunsAnswer[] = ['keep', 'remove'];

export interface LayoutProps {
  draft: ScheduleDraft;
  layout: ScheduleLayout;
}

export function LengthQuestion({ draft, layout }: LayoutProps): ReactNode {
  const { t } = useTranslation();
  if (layout.columns.length !== undefined || layout.lengthOptions.length === 0) return null;
  return (
    <QuestionCard question={t('schedule.lengthQuestion')}>
      <View role="radiogroup" aria-label={t('schedule.lengthQuestion')} style={styles.options}>
        {layout.lengthOptions.map((index) => (
          <ListRow
            key={index}
            role="radio"
            title={formatColumnLabel(layout.headers[index], index, t)}
            subtitle={formatColumnSample(layout.sampleRows, index)}
            isChecked={getColumns(draft.options, layout).length === index}
            onPress={() => draft.setColumns(layout, { length: index })}
          />
        ))}
      </View>
    </QuestionCard>
  );
}

export function MissingRunsQuestion({ draft }: { draft: ScheduleDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatRunLabel } = usePlanFormat();
  const labels = draft.merge.missingRuns
    .filter(hasPendingCuts)
    .map(({ run }) => formatRunLabel(run));
  if (labels.length === 0) return null;
  const question = t('schedule.missing.question', { count: labels.length });
  return (
    <QuestionCard question={question} hint={formatNames(labels)}>
      <SegmentedControl
        label={question}
        options={MISSING_RUNS_ANSWERS.map((value) => ({
          value,
          label: t(`schedule.missing.${value}`),
        }))}
        value={draft.missingRunsAnswer}
        onChange={draft.setMissingRunsAnswer}
      />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
