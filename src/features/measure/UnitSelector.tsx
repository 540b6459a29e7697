import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { Unit } from '@/utils/units';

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
  return (
    <SegmentedControl
      label={t('measure.unitOf', { field: fieldLabel })}
      options={units.map((unit) => ({ value: unit, label: unit }))}
      value={value}
      onChange={onChange}
      style={styles.selector}
    />
  );
}

const styles = StyleSheet.create({ selector: { flexGrow: 1 } });
