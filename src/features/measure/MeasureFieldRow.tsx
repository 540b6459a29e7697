import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { DIMENSION_UNITS, LENGTH_UNITS, type LengthUnit, type Unit } from '@/utils/units';

import { isDimensionField, type MeasureField } from './fields';
import { UnitSelector } from './UnitSelector';
import type { MeasureActions } from './use-measure-form';

interface MeasureFieldRowProps {
  field: MeasureField;
  text: string;
  /** The selected unit of a dimension. */
  unit?: Unit;
  markUnit: LengthUnit;
  suffix?: string;
  error: string | null;
  isSubmitted: boolean;
  choices?: string[];
  offersTurns: boolean;
  autoFocus: boolean;
  actions: MeasureActions;
  children: ReactNode;
}

export const MeasureFieldRow = memo(function MeasureFieldRow({
  field,
  text,
  unit,
  markUnit,
  offersTurns,
  actions,
  ...fieldProps
}: MeasureFieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const label = t(`measure.fields.${field}`);

  const unitSelector = useMemo(() => {
    if (field === 'outerMark') {
      return (
        <UnitSelector
          fieldLabel={label}
          units={LENGTH_UNITS}
          value={markUnit}
          onChange={(nextUnit) => actions.updateDraft({ markUnit: nextUnit })}
        />
      );
    }
    if (!unit || !isDimensionField(field)) return null;
    return (
      <UnitSelector
        fieldLabel={label}
        units={DIMENSION_UNITS[lengthUnit]}
        value={unit}
        onChange={(nextUnit) => actions.setUnit(field, nextUnit)}
      />
    );
  }, [actions, field, label, lengthUnit, markUnit, unit]);

  return (
    <NumberField
      ref={(input) => actions.registerInput(field, input)}
      label={label}
      value={text}
      onChangeText={(nextText) => actions.setText(field, nextText)}
      onFocus={() => actions.setActiveField(field)}
      hasFractions={unit === 'in' || unit === 'ft'}
      isSkippedByNext={field === 'fillCoefficient'}
      accessory={unitSelector}
      errorAction={
        offersTurns && (
          <Button
            label={t('measure.countTurns')}
            icon={RotateCw}
            onPress={() => actions.updateDraft({ method: 'turns' })}
          />
        )
      }
      {...fieldProps}
    />
  );
});
