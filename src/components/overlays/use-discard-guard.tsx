import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, type RefObject, useRef } from 'react';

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

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  isReleasedRef: RefObject<boolean>;
}

/** A component of its own, because `usePreventRemove` renders its caller again after each change. */
function DiscardGuard({ hasUnsavedInput, isReleasedRef }: DiscardGuardProps): null {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
  return null;
}

interface DiscardGuardHandle {
  /** Render it inside the screen. */
  discardGuard: ReactNode;
  /** Call it after saving. */
  releaseGuard: () => void;
}

/** Asks before leaving a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuardHandle {
  const isReleasedRef = useRef(false);
  return {
    discardGuard: <DiscardGuard hasUnsavedInput={hasUnsavedInput} isReleasedRef={isReleasedRef} />,
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
