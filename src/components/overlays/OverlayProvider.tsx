import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useMemo,
  useRef,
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
  confirmRequest: ConfirmRequest | null;
  /** A sheet that opens inside another comes last. */
  openSheetIds: string[];
  isSheetOpen: boolean;
}

interface OverlaySetters {
  setToast: Dispatch<SetStateAction<ToastMessage | null>>;
  setOpenSheetIds: Dispatch<SetStateAction<string[]>>;
  askQuestion: (options: ConfirmOptions) => Promise<boolean>;
}

/** Separate from the other state, so that a toast does not render an open sheet again. */
export const ToastContext = createContext<ToastMessage | null>(null);
const OverlayStateContext = createContext<OverlayState | null>(null);
const OverlaySettersContext = createContext<OverlaySetters | null>(null);

/** Tracks the open toast, confirmation and sheet. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const state = useMemo(
    () => ({ confirmRequest, openSheetIds, isSheetOpen: openSheetIds.length > 0 }),
    [confirmRequest, openSheetIds],
  );
  const latestRequestRef = useRef<ConfirmRequest>(null);
  const askQuestion = useCallback((options: ConfirmOptions) => {
    latestRequestRef.current?.resolve(false);
    return new Promise<boolean>((resolve) => {
      const request: ConfirmRequest = {
        ...options,
        resolve(isConfirmed) {
          setConfirmRequest((current) => (current === request ? null : current));
          resolve(isConfirmed);
        },
      };
      latestRequestRef.current = request;
      setConfirmRequest(request);
    });
  }, []);
  const setters = useMemo(() => ({ setToast, setOpenSheetIds, askQuestion }), [askQuestion]);

  return (
    <OverlaySettersContext value={setters}>
      <OverlayStateContext value={state}>
        <ToastContext value={toast}>{children}</ToastContext>
      </OverlayStateContext>
    </OverlaySettersContext>
  );
}

export function useOverlayState(): OverlayState {
  return useRequiredContext(OverlayStateContext, 'OverlayStateContext');
}

export function useOverlaySetters(): OverlaySetters {
  return useRequiredContext(OverlaySettersContext, 'OverlaySettersContext');
}
