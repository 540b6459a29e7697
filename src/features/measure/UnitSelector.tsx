import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useLayout } from '@/components/layout/LayoutProvider';
import { MIN_TARGET_SIZE } from '@/components/theme';
import type { Unit } from '@/utils/units';

/** The widest label, `mm`, with its padding. */
const LABEL_WIDTH = 38;

interface UnitSelectorProps<Value> {
  fieldLabel: string;
  units: readonly Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

export function UnitSelector<Value extends Unit>({
  fieldLabel,
  units,
  value,
  onChange,
}: UnitSelectorProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  // Without a flex basis, Yoga measures the selector at full width and wraps it under its field.
  const optionWidth = Math.max(MIN_TARGET_SIZE, LABEL_WIDTH * fontScale);
  return (
    <SegmentedControl
      label={t('measure.unitOf', { field: fieldLabel })}
      options={units.map((unit) => ({ value: unit, label: unit }))}
      value={value}
      onChange={onChange}
      style={{ flexGrow: 1, flexBasis: units.length * optionWidth }}
    />
  );
}
