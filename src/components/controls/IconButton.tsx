import type { ReactNode } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useControlFill } from '../surface';
import { type ColorName, createThemedStyles, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  /** A word shown under the icon. It also gives the button a fill. */
  caption?: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => unknown;
  /** Inverts a captioned button, to show that its choice is made. */
  isActive?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  caption,
  icon,
  color: regularColor,
  onPress,
  isActive,
  isLocked,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const regularFill = useControlFill();
  const fill = isActive ? styles.active : regularFill;
  const color = isActive ? 'background' : regularColor;
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, caption !== undefined && [styles.captioned, fill]]}
    >
      <Icon icon={isLocked ? 'lock' : icon} color={color} size={caption === undefined ? 26 : 21} />
      {caption !== undefined && (
        <Text variant="captionStrong" color={color}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', maxWidth: '100%' },
  captioned: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  active: { backgroundColor: colors.text },
}));
