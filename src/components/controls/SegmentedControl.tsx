import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useControlFill } from '../surface';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the radio group. */
  label: string;
  /** An option's `spokenLabel` replaces its `label` as the accessible name. */
  options: readonly { value: Value; label: string; spokenLabel?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const fill = useControlFill();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, fill, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'background' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checked]}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={21} />}
            <Text variant={option.icon ? 'captionStrong' : 'strong'} color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  option: { flexGrow: 1, alignItems: 'center', maxWidth: '100%', padding: SPACING.xs },
  checked: { backgroundColor: colors.text },
}));
