import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../theme';
import { useTapFilter } from './use-tap-filter';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn'
> {
  /** The accessible name. */
  label: string;
  /** May return a promise, which is not awaited. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control: an accessible name, the minimum target size, a pressed state and the
 * double-tap rule.
 */
export function Touchable({
  label,
  onPress,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const { viewRef, startPress, acceptPress } = useTapFilter(`${label} ${props['aria-checked']}`);
  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={startPress}
      onPress={(event) => {
        if (acceptPress(event)) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
