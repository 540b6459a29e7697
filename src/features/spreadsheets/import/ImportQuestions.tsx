import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { NumberQuestions } from '@/components/import/NumberQuestions';
import { QuestionCard } from '@/components/import/QuestionCard';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';
import { formatNames } from '@/utils/spreadsheet/messages';

import { LENGTH_SOURCE_FIELDS, replaceLengthSource } from '../read/fields';
import { getColumns, listLayouts } from '../read/read-options';
import type { StockLayout } from '../read/read-stock-file';
import { formatSourceLabel, formatSourceSample } from './length-source-format';
import { formatLayoutName } from './name-format';
import { NAME_MATCH_ANSWERS } from './plan-import';
import type { ImportDraft } from './use-import-draft';

const MAX_LISTED_REEL_COUNT = 3;

function LengthQuestion({ draft, layout }: { draft: ImportDraft; layout: StockLayout }): ReactNode {
  const { t } = useTranslation();
  const question = t('spreadsheets.lengthQuestion');
  const columns = getColumns(draft.options, layout);
  return (
    <QuestionCard question={question} hint={formatLayoutName(layout, draft, t)}>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {layout.lengthOptions.map((source, index) => (
          <ListRow
            key={index}
            role="radio"
            title={formatSourceLabel(source, layout, t)}
            subtitle={formatSourceSample(source, layout)}
            isChecked={LENGTH_SOURCE_FIELDS.every((field) => source[field] === columns[field])}
            onPress={() => draft.setColumns(layout, replaceLengthSource(columns, source))}
          />
        ))}
      </View>
    </QuestionCard>
  );
}

function NameMatchQuestion({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const { nameMatches } = draft.plan;
  const question = t('spreadsheets.nameMatches.question');
  const hint = t('spreadsheets.nameMatches.hint', {
    count: nameMatches.length,
    names: formatNames(nameMatches, MAX_LISTED_REEL_COUNT),
  });
  return (
    <QuestionCard question={question} hint={hint}>
      <SegmentedControl
        label={question}
        options={NAME_MATCH_ANSWERS.map((value) => ({
          value,
          label: t(`spreadsheets.nameMatches.${value}`),
        }))}
        value={draft.nameMatchAnswer}
        onChange={draft.setNameMatchAnswer}
      />
    </QuestionCard>
  );
}

/** Asks what the file leaves open. An answered question stays, so that it can be changed. */
export function ImportQuestions({ draft }: { draft: ImportDraft }): ReactNode {
  const { options, stock, plan, needsReadingAnswer } = draft;
  return (
    <>
      {listLayouts(options)
        .filter(({ lengthOptions }) => lengthOptions.length > 0)
        .map((layout) => (
          <LengthQuestion key={layout.headers.join('\n')} draft={draft} layout={layout} />
        ))}
      <NumberQuestions ambiguities={stock} answers={options} onAnswer={draft.updateOptions} />
      {!needsReadingAnswer && plan.nameMatches.length > 0 && <NameMatchQuestion draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
