import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { LENGTH_UNITS } from '@/utils/units';

import { DECIMAL_MARKS, type NumberCell } from '../read/length-column';
import type { ImportDraft } from './use-import-draft';

/** With three decimals, the smaller reading would look like the cell itself. */
const READING_FRACTION_DIGITS = 2;

function DecimalMarkQuestion({ draft, cell }: { draft: ImportDraft; cell: NumberCell }): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const question = t('spreadsheets.decimalMark.question', { text: cell.text });
  return (
    <Card>
      <Text variant="strong">{question}</Text>
      <Text variant="caption" color="muted">
        {t('spreadsheets.decimalMark.hint')}
      </Text>
      <SegmentedControl
        label={question}
        options={DECIMAL_MARKS.map((mark) => ({
          value: mark,
          label: formatInput(cell.values[mark], READING_FRACTION_DIGITS),
        }))}
        value={draft.options.decimalMark}
        onChange={(decimalMark) => draft.updateOptions({ decimalMark })}
      />
    </Card>
  );
}

function UnitQuestion({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="strong">{t('spreadsheets.unit.label')}</Text>
      <SegmentedControl
        label={t('spreadsheets.unit.label')}
        options={LENGTH_UNITS.map((unit) => ({
          value: unit,
          label: t(`spreadsheets.unit.${unit}`),
        }))}
        value={draft.options.assumedUnit}
        onChange={(assumedUnit) => draft.updateOptions({ assumedUnit })}
      />
    </Card>
  );
}

/** Asks what the file leaves open about its lengths: the decimal mark and the unit. */
export function NumberQuestions({ draft }: { draft: ImportDraft }): ReactNode {
  const { ambiguousCell, isUnitAssumed } = draft.stock;
  return (
    <>
      {ambiguousCell && <DecimalMarkQuestion draft={draft} cell={ambiguousCell} />}
      {isUnitAssumed && <UnitQuestion draft={draft} />}
    </>
  );
}
