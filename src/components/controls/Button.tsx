import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/utils/i18n/use-translation';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { useControlFill } from '../surface';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING, useColors } from '../theme';
import { Touchable } from './Touchable';

const MAX_SCALE_WITH_ICON = 2;

const SIZES = {
  regular: { minHeight: MIN_TARGET_SIZE, fontSize: 18, iconSize: 22 },
  large: { minHeight: 68, fontSize: 24, iconSize: 28 },
  hero: { minHeight: 88, fontSize: 28, iconSize: 32 },
} as const;

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'text',
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name. It must contain `label`. */
  spokenLabel?: string;
  onPress: () => unknown;
  icon?: IconName;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof SIZES;
  isLocked?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  icon,
  variant = 'secondary',
  size = 'regular',
  isLocked = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const fill = useControlFill();
  const { minHeight, fontSize, iconSize } = SIZES[size];
  const color = LABEL_COLORS[variant];
  const hasRoomForIcon = useLayout().fontScale <= MAX_SCALE_WITH_ICON;
  const visibleIcon = isLocked ? 'lock' : hasRoomForIcon && icon;

  return (
    <Touchable
      label={spokenLabel}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && fill,
        variant === 'primary' && styles.primary,
        { minHeight },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />}
      {!isBusy && visibleIcon && <Icon icon={visibleIcon} color={color} size={iconSize} />}
      <Text variant="strong" size={fontSize} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  primary: { backgroundColor: colors.accent },
}));
