import type { ReactNode } from 'react';

import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { DECIMAL_MARKS } from '@/utils/spreadsheet/length-column';
import type { NumberAmbiguities, NumberAnswers } from '@/utils/spreadsheet/number-questions';
import { LENGTH_UNITS } from '@/utils/units';

import { SegmentedControl } from '../controls/SegmentedControl';
import { QuestionCard } from './QuestionCard';

/** With three decimals, the smaller reading would look like the cell itself. */
const READING_FRACTION_DIGITS = 2;

interface NumberQuestionsProps {
  ambiguities: NumberAmbiguities;
  answers: NumberAnswers;
  onAnswer: (answers: Partial<NumberAnswers>) => void;
}

/** Asks what a file leaves open about its lengths: the decimal mark and the unit. */
export function NumberQuestions({
  ambiguities: { ambiguousCell, isUnitAssumed },
  answers,
  onAnswer,
}: NumberQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const markQuestion = t('spreadsheets.decimalMark.question', { text: ambiguousCell?.text ?? '' });
  return (
    <>
      {ambiguousCell && (
        <QuestionCard question={markQuestion} hint={t('spreadsheets.decimalMark.hint')}>
          <SegmentedControl
            label={markQuestion}
            options={DECIMAL_MARKS.map((mark) => ({
              value: mark,
              label: formatInput(ambiguousCell.values[mark], READING_FRACTION_DIGITS),
            }))}
            value={answers.decimalMark}
            onChange={(decimalMark) => onAnswer({ decimalMark })}
          />
        </QuestionCard>
      )}
      {isUnitAssumed && (
        <QuestionCard question={t('spreadsheets.unit.label')}>
          <SegmentedControl
            label={t('spreadsheets.unit.label')}
            options={LENGTH_UNITS.map((unit) => ({
              value: unit,
              label: t(`spreadsheets.unit.${unit}`),
            }))}
            value={answers.assumedUnit}
            onChange={(assumedUnit) => onAnswer({ assumedUnit })}
          />
        </QuestionCard>
      )}
    </>
  );
}
