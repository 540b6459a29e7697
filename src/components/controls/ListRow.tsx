import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/utils/i18n/use-translation';

import { CheckMark } from '../display/CheckMark';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { useRowFill } from '../surface';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** For a button, shows that its filter is applied. */
  isChecked?: boolean;
  /** For a button that shows or hides the content below it. */
  isExpanded?: boolean;
  isLocked?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  /** Decoration between the texts and the chevron. */
  trailing?: ReactNode;
  onPress: () => unknown;
}

/** A full-width row that navigates, or acts as a radio button or a checkbox. */
export function ListRow({
  title,
  subtitle,
  icon,
  role = 'button',
  isChecked = false,
  isExpanded,
  isLocked,
  isDanger,
  isDisabled,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const fill = useRowFill();
  const chevron = isExpanded ? 'chevron-down' : 'chevron-right';
  const isInverted = role === 'button' && isChecked;
  const regularColor = isDanger ? 'danger' : 'text';
  const color = isInverted ? 'background' : regularColor;
  const detailColor = isInverted ? 'background' : 'muted';

  return (
    <Touchable
      role={role}
      label={subtitle ? `${title}, ${subtitle}` : title}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      aria-checked={role === 'button' ? undefined : isChecked}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, fill, isInverted && styles.inverted]}
    >
      {icon && !isLargeText && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={detailColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!isLargeText && trailing}
      {role === 'button' || isLocked ? (
        <Icon icon={isLocked ? 'lock' : chevron} color={detailColor} />
      ) : (
        <CheckMark shape={role} isChecked={isChecked} />
      )}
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
  },
  inverted: { backgroundColor: colors.text },
  texts: { flex: 1 },
}));
