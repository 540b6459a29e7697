import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useRef } from 'react';

import { waitForTimeout } from '@/utils/delay';

export const SHEET_ANIMATION_MS = 180;

export interface SheetController {
  bottomSheetRef: RefObject<BottomSheet | null>;
  isClosingRef: RefObject<boolean>;
  /** Slides the sheet out, then calls `onClosed`. Await it before a follow-up action. */
  close: () => Promise<void>;
}

/** A sheet is open while it is mounted, so `onClosed` must unmount it. */
export function useSheet(onClosed: () => void): SheetController {
  const bottomSheetRef = useRef<BottomSheet>(null);
  const isClosingRef = useRef(false);
  const closedPromiseRef = useRef<Promise<void>>(null);

  async function slideOut(): Promise<void> {
    isClosingRef.current = true;
    bottomSheetRef.current?.forceClose();
    await waitForTimeout(SHEET_ANIMATION_MS);
    onClosed();
    // iOS cannot present another modal in the frame that dismisses this one.
    await new Promise((resolve) => requestAnimationFrame(resolve));
  }

  return { bottomSheetRef, isClosingRef, close: () => (closedPromiseRef.current ??= slideOut()) };
}
