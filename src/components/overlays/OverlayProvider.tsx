import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useMemo,
  useState,
} from 'react';

import { useRequiredContext } from '@/utils/required-context';

export interface ToastMessage {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  toast: ToastMessage | null;
  confirmRequest: ConfirmRequest | null;
  isSheetOpen: boolean;
}

type OverlaySetters = {
  [Key in keyof OverlayState as `set${Capitalize<Key>}`]: Dispatch<
    SetStateAction<OverlayState[Key]>
  >;
};

const OverlayStateContext = createContext<OverlayState | null>(null);
const OverlaySettersContext = createContext<OverlaySetters | null>(null);

/** Tracks the open toast, confirmation and sheet. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = useMemo(
    () => ({ toast, confirmRequest, isSheetOpen }),
    [toast, confirmRequest, isSheetOpen],
  );
  const setters = useMemo(() => ({ setToast, setConfirmRequest, setIsSheetOpen }), []);

  return (
    <OverlaySettersContext value={setters}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlaySettersContext>
  );
}

export function useOverlayState(): OverlayState {
  return useRequiredContext(OverlayStateContext, 'OverlayStateContext');
}

export function useOverlaySetters(): OverlaySetters {
  return useRequiredContext(OverlaySettersContext, 'OverlaySettersContext');
}
