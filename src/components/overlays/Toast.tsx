import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/utils/i18n/use-translation';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { LiveRegion } from '../display/LiveRegion';
import { Text } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { type ToastMessage, useOverlaySetters } from './OverlayProvider';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
const MAX_TEXT_SCALE = 1.5;

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: ToastMessage) => void {
  return useOverlaySetters().setToast;
}

/** Rendered by `Screen` and `Sheet` inside their layout, so that it covers no control. */
export function Toast({ toast }: { toast: ToastMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { setToast } = useOverlaySetters();
  const { message, isError, action } = toast;

  useEffect(() => {
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <View style={styles.toast}>
      <LiveRegion
        role="alert"
        message={message}
        style={[styles.message, isLargeText && styles.fullWidth]}
      >
        <Icon icon={isError ? 'triangle-alert' : 'circle-check'} color="background" size={22} />
        <Text variant="strong" size={17} color="background" maxScale={MAX_TEXT_SCALE}>
          {message}
        </Text>
      </LiveRegion>
      {action ? (
        // The key makes the action of a new message a new control for the double-tap rule.
        <Touchable key={message} label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="strong" maxScale={MAX_TEXT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <IconButton label={t('common.dismiss')} icon="x" color="background" onPress={runAction} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS + SPACING.xs,
    backgroundColor: colors.text,
  },
  // No `flexShrink`: with it, Yoga ignores the flex basis of a row's only flexible child.
  message: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  fullWidth: { flexBasis: '70%' },
  action: { paddingHorizontal: SPACING.lg, backgroundColor: colors.sunken },
}));
