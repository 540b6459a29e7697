import type { ReactNode } from 'react';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useCreateReelAction } from './use-create-reel-action';

const BUTTON_SIZE = 72;

/** The space that a list leaves below its last row, so that the button covers no row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

/** The floating "+". */
export function AddReelButton({ location }: { location?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, isLocked, onPress } = useCreateReelAction(location);
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon="plus" color="onAccent" size={34} />
      {isLocked && <Icon icon="lock" color="onAccent" size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: 0,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
