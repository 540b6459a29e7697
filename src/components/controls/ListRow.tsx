import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from './Touchable';

const INDICATORS = {
  button: { checked: ChevronRight, unchecked: ChevronRight },
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
} as const;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  role?: keyof typeof INDICATORS;
  isChecked?: boolean;
  isLocked?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A full-width row that navigates, or acts as a radio button or a checkbox. */
export function ListRow({
  title,
  subtitle,
  icon,
  role = 'button',
  isChecked = false,
  isLocked,
  isDanger,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const color = isDanger ? 'danger' : 'text';
  const indicator = INDICATORS[role][isChecked ? 'checked' : 'unchecked'];

  return (
    <Touchable
      role={role}
      label={subtitle ? `${title}, ${subtitle}` : title}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      {icon && !isLargeText && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon icon={isLocked ? Lock : indicator} color={isChecked ? 'text' : 'muted'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.text },
  texts: { flex: 1 },
}));
