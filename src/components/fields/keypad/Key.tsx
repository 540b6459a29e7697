import type { ReactNode } from 'react';

import { playKeyHaptic } from '../../controls/haptics';
import { Touchable } from '../../controls/Touchable';
import { Icon, type IconName } from '../../display/Icon';
import { Text } from '../../display/Text';
import { createThemedStyles, MIN_TARGET_SIZE } from '../../theme';

export const KEY_GAP = 4;
const MAX_TEXT_SCALE = 1.4;

interface KeyProps {
  label: string;
  /** Each of these replaces the label on the key. */
  face?: string;
  icon?: IconName;
  variant?: 'number' | 'word' | 'primary';
  /** The number of cells that the key covers in its row or column. */
  span?: number;
  onPress: () => void;
}

export function Key({
  label,
  face = label,
  icon,
  variant = 'number',
  span = 1,
  onPress,
}: KeyProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playKeyHaptic();
    onPress();
  }

  function renderFace(): ReactNode {
    if (icon) return <Icon icon={icon} size={26} />;
    if (variant !== 'number')
      return (
        <Text
          variant="strong"
          size={17}
          color={variant === 'primary' ? 'onAccent' : 'text'}
          maxScale={1}
        >
          {face}
        </Text>
      );
    const isFraction = face.length > 1;
    return (
      <Text variant="number" size={isFraction ? 22 : 28} maxScale={isFraction ? 1 : MAX_TEXT_SCALE}>
        {face}
      </Text>
    );
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      style={[
        styles.key,
        variant === 'primary' && styles.primary,
        // Yoga raises a flex basis to the minimum size before it distributes the free space.
        { flexGrow: span, flexBasis: span * MIN_TARGET_SIZE + (span - 1) * KEY_GAP },
      ]}
    >
      {renderFace()}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: { alignItems: 'center', borderRadius: 12, backgroundColor: colors.card },
  primary: { backgroundColor: colors.accent },
}));
