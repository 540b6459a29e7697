import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Text } from '@/components/display/Text';
import { SPACING } from '@/components/theme';

interface ChoiceSettingProps<Value> {
  label: string;
  hint?: string;
  values: readonly Value[];
  getOptionLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function ChoiceSetting<Value extends string>({
  label,
  hint,
  values,
  getOptionLabel,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactNode {
  const options = values.map((option) => ({ value: option, label: getOptionLabel(option) }));
  return (
    <View style={styles.setting}>
      <View>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: SPACING.xs, marginBottom: SPACING.xs } });
