import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/utils/i18n/use-translation';

import { Button } from '../controls/Button';
import { LiveRegion } from '../display/LiveRegion';
import { Text } from '../display/Text';
import { createThemedStyles, SPACING } from '../theme';
import { ModalWindow } from './ModalWindow';
import {
  type ConfirmOptions,
  type ConfirmRequest,
  useOverlaySetters,
  useOverlayState,
} from './OverlayProvider';

/**
 * Returns a function that asks the user a question and resolves to the answer. A question that
 * another one replaces resolves to false.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useOverlaySetters().askQuestion;
}

export function ConfirmPanel({ request }: { request: ConfirmRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = request;
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <LiveRegion role="alert" message={`${title} ${message}`} style={styles.question}>
        <Text variant="title">{title}</Text>
        <Text>{message}</Text>
      </LiveRegion>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => resolve(true)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} onPress={() => resolve(false)} />
    </ScrollView>
  );
}

/** Shows the pending question. An open `Sheet` shows it instead: iOS presents one modal at a time. */
export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { confirmRequest, isSheetOpen } = useOverlayState();
  if (!confirmRequest || isSheetOpen) return null;
  return (
    <ModalWindow label={confirmRequest.title} onRequestClose={() => confirmRequest.resolve(false)}>
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ConfirmPanel request={confirmRequest} />
        </View>
      </View>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '94%',
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  panel: { gap: SPACING.sm, padding: SPACING.lg },
  question: { gap: SPACING.sm, paddingVertical: SPACING.sm },
}));
