import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/fields/NumberField';
import { MarkSpanChoice } from '@/features/measure/MarkSpanChoice';
import { UnitSelector } from '@/features/measure/UnitSelector';
import { LENGTH_UNITS } from '@/utils/units';

import type { MarkInput } from './use-mark-input';

interface MarkFieldsProps {
  marks: MarkInput;
  hasStoredMark: boolean;
  children: ReactNode;
}

export function MarkFields({ marks, hasStoredMark, children }: MarkFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        label={t('reels.marks.before')}
        {...marks.startMark.fieldProps}
        autoFocus={!hasStoredMark}
        accessory={
          <UnitSelector
            fieldLabel={t('reels.marks.before')}
            units={LENGTH_UNITS}
            value={marks.unit}
            onChange={marks.setUnit}
          />
        }
      />
      <NumberField
        label={t('reels.marks.now')}
        {...marks.endMark.fieldProps}
        error={marks.endMark.fieldProps.error ?? marks.error}
        suffix={marks.unit}
        autoFocus={hasStoredMark}
      >
        <MarkSpanChoice
          spans={marks.spans}
          value={marks.chosenDirection}
          onChange={marks.chooseDirection}
        />
        {children}
      </NumberField>
    </>
  );
}
