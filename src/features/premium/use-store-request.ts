import { useRef, useState } from 'react';

import { limitStoreWait } from './store-timeout';

interface StoreRequest {
  /** Does nothing while the request is pending, so a double tap sends one. */
  sendRequest: () => Promise<void>;
  isPending: boolean;
}

/**
 * Runs a purchase or a restore that the user starts. `onError` receives its failure or timeout.
 * `request` continues after a timeout, because the user may still be in the store's own dialog.
 */
export function useStoreRequest(
  request: () => Promise<void>,
  onError: (error: unknown) => void,
): StoreRequest {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function sendRequest(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    await limitStoreWait(request()).catch(onError);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { sendRequest, isPending };
}
