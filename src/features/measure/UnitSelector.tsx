import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useLayout } from '@/components/layout/LayoutProvider';
import { useControlFill } from '@/components/surface';
import { MIN_TARGET_SIZE, RADIUS } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';
import type { Unit } from '@/utils/units';

/** The widest label, `mm`, with its padding. */
const LABEL_WIDTH = 38;
/** More cells do not fit beside a field on a phone. */
const MAX_CELL_COUNT = 3;

interface UnitSelectorProps<Value> {
  fieldLabel: string;
  units: readonly Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

/** Of more than three units it shows inches, the selected unit or feet, and a button for the rest. */
export function UnitSelector<Value extends Unit>({
  fieldLabel,
  units,
  value,
  onChange,
}: UnitSelectorProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const fill = useControlFill();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = units.length > MAX_CELL_COUNT && !isExpanded;
  const collapsedUnits: Unit[] = ['in', value === 'in' ? 'ft' : value];
  const visibleUnits = isCollapsed ? units.filter((unit) => collapsedUnits.includes(unit)) : units;
  // Without a flex basis, Yoga measures the selector at full width and wraps it under its field.
  const cellWidth = Math.max(MIN_TARGET_SIZE, LABEL_WIDTH * fontScale);
  const flexBasis = cellWidth * (isCollapsed ? MAX_CELL_COUNT : units.length);

  function selectUnit(unit: Value): void {
    setIsExpanded(false);
    onChange(unit);
  }

  return (
    <View style={[styles.selector, fill, { flexBasis }]}>
      <SegmentedControl
        label={t('measure.unitOf', { field: fieldLabel })}
        options={visibleUnits.map((unit) => ({ value: unit, label: unit }))}
        value={value}
        onChange={selectUnit}
        style={styles.units}
      />
      {isCollapsed && (
        <IconButton
          label={t('measure.moreUnits', { field: fieldLabel })}
          icon="ellipsis"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%', borderRadius: RADIUS },
  units: { flex: 1 },
});
