import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';

import { useConfirm } from './Confirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  };
}

/** Asks before leaving a screen with unsaved input. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
