import { memo, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import {
  DIMENSION_UNITS,
  isImperialUnit,
  LENGTH_UNITS,
  type LengthUnit,
  type Unit,
} from '@/utils/units';

import { isDimensionField, type MeasureField } from './fields';
import { UnitSelector } from './UnitSelector';
import type { MeasureActions } from './use-measure-state';

interface FieldUnitSelectorProps {
  field: MeasureField;
  /** The selected unit of a dimension. */
  unit?: Unit;
  markUnit: LengthUnit;
  isEmpty: boolean;
  /** No other number field has had the focus since this one. */
  isLastFocused: boolean;
  actions: MeasureActions;
}

const FieldUnitSelector = memo(function FieldUnitSelector({
  field,
  unit,
  markUnit,
  isEmpty,
  isLastFocused,
  actions,
}: FieldUnitSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const { isKeypadVisible } = useFieldScope();
  const fieldLabel = t(`measure.fields.${field}`);

  // The digits that follow a tap on a unit belong to that unit's field.
  function focusOwnField(): void {
    if (isKeypadVisible ? !isLastFocused : isEmpty) actions.focusField(field);
  }

  if (field === 'outerMark') {
    return (
      <UnitSelector
        fieldLabel={fieldLabel}
        units={LENGTH_UNITS}
        value={markUnit}
        onChange={(nextUnit) => {
          actions.setMarkUnit(nextUnit);
          focusOwnField();
        }}
      />
    );
  }
  if (!unit || !isDimensionField(field)) return null;
  return (
    <UnitSelector
      fieldLabel={fieldLabel}
      units={DIMENSION_UNITS[lengthUnit]}
      value={unit}
      onChange={(nextUnit) => {
        actions.setUnit(field, nextUnit);
        focusOwnField();
      }}
    />
  );
});

interface MeasureFieldRowProps
  extends
    Omit<FieldUnitSelectorProps, 'isEmpty'>,
    Pick<
      NumberFieldProps,
      'suffix' | 'error' | 'isSubmitted' | 'isRequired' | 'choices' | 'autoFocus' | 'children'
    > {
  text: string;
  offersTurns: boolean;
}

export const MeasureFieldRow = memo(function MeasureFieldRow({
  field,
  text,
  unit,
  markUnit,
  isLastFocused,
  offersTurns,
  actions,
  ...fieldProps
}: MeasureFieldRowProps): ReactNode {
  const { t } = useTranslation();

  function switchToTurns(): void {
    actions.setMethod('turns');
    actions.requestFocus();
  }

  return (
    <NumberField
      ref={(input) => actions.registerInput(field, input)}
      label={t(`measure.fields.${field}`)}
      value={text}
      onChangeText={(nextText) => actions.setText(field, nextText)}
      onFocus={() => actions.setActiveField(field)}
      hasFractions={unit !== undefined && isImperialUnit(unit)}
      isSkippedByNext={field === 'fillCoefficient'}
      accessory={
        <FieldUnitSelector
          field={field}
          unit={unit}
          markUnit={markUnit}
          isEmpty={text === ''}
          isLastFocused={isLastFocused}
          actions={actions}
        />
      }
      errorAction={
        offersTurns && (
          <Button label={t('measure.countTurns')} icon="rotate-cw" onPress={switchToTurns} />
        )
      }
      {...fieldProps}
    />
  );
});
