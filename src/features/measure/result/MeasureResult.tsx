import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BigLength } from '@/components/display/BigLength';
import { Text } from '@/components/display/Text';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { hasEntry } from '../draft-changes';
import { isEstimate } from '../range';
import type { MeasureForm } from '../use-measure-form';
import { RangeBar } from './RangeBar';
import { MAX_RESULT_TEXT_SCALE } from './result-styles';

interface MeasureResultProps {
  form: MeasureForm;
  /** `row` places the range beside the length, and is as tall as the length alone. */
  layout: 'row' | 'column';
  neededMm?: number | null;
  maxFontSize?: number;
}

/** The form's length, with its range when it is an estimate. */
export function MeasureResult({
  form,
  layout,
  neededMm,
  maxFontSize,
}: MeasureResultProps): ReactNode {
  const { t } = useTranslation();
  const { measurement, errorField, isTooLong } = form;
  const isRow = layout === 'row';

  function getCaption(): string {
    if (errorField) return t('measure.checkField', { field: t(`measure.fields.${errorField}`) });
    if (isTooLong) return t('measure.checkUnits');
    if (measurement && !isEstimate(measurement)) return t('measure.known');
    if (measurement) return t(isRow ? 'measure.shortEstimateCaption' : 'measure.estimateCaption');
    const emptyField = form.requiredFields.find((field) => !hasEntry(form.draft, field));
    if (!emptyField || !form.isEdited) return t('measure.incomplete');
    return t('measure.nextField', { field: t(`measure.fields.${emptyField}`) });
  }

  const rangeBar = measurement && isEstimate(measurement) && (
    <RangeBar estimate={measurement} neededMm={neededMm} isStacked={isRow} />
  );
  return (
    <View style={isRow && styles.row}>
      <BigLength lengthMm={measurement?.lengthMm ?? null} maxFontSize={maxFontSize} align="left" />
      <View style={isRow && styles.rowDetails}>
        {!isRow && rangeBar}
        <Text
          variant={rangeBar ? 'caption' : 'captionStrong'}
          color={errorField || isTooLong ? 'danger' : 'muted'}
          maxScale={MAX_RESULT_TEXT_SCALE}
        >
          {getCaption()}
        </Text>
        {isRow && rangeBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  rowDetails: { flexGrow: 1, flexBasis: 100 },
});
