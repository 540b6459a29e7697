import type { ReactNode } from 'react';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useControlFill } from '../surface';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` as the accessible name. It must contain `label`. */
  spokenLabel?: string;
  icon?: IconName;
  /** Shows that the chip's filter is applied. */
  isActive?: boolean;
  opensPicker?: boolean;
  onPress: () => unknown;
}

/** A compact control for a filter or a suggestion. */
export function Chip({
  label,
  spokenLabel = label,
  icon,
  isActive,
  opensPicker,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const fill = useControlFill();
  const color = isActive ? 'background' : 'text';
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, fill, isActive && styles.active]}
    >
      {icon && <Icon icon={icon} color={color} size={20} />}
      <Text variant="strong" size={17} color={color}>
        {label}
      </Text>
      {opensPicker && <Icon icon="chevron-down" color={color} size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
  },
  active: { backgroundColor: colors.text },
}));
