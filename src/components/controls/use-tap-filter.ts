import { createContext, type RefObject, useContext, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

import { acceptTap, createTapTarget, type TapTarget, type TouchPoint } from './double-tap';

/**
 * While the ref is true, the controls inside reject every press. Unlike `pointerEvents`, it also
 * applies to a touch that has already started or is queued.
 */
export const InertContext = createContext<RefObject<boolean>>({ current: false });

/** Returns null for an activation by a screen reader or a keyboard, which has no position. */
function readTouchPoint(event?: GestureResponderEvent): TouchPoint | null {
  if (!event?.nativeEvent) return null;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return pageX || pageY ? { x: pageX, y: pageY, timestamp } : null;
}

interface TapFilter {
  /** Attach it to the control's view. */
  viewRef: RefObject<View | null>;
  startPress: (event: GestureResponderEvent) => void;
  /** Returns whether the control responds to the press that ends with `event`. */
  acceptPress: (event?: GestureResponderEvent) => boolean;
}

/** Applies the double-tap rule to a control. `meaning` changes whenever its action does. */
export function useTapFilter(meaning: string): TapFilter {
  const isInertRef = useContext(InertContext);
  const viewRef = useRef<View>(null);
  const targetRef = useRef<TapTarget>(null);
  const startRef = useRef<TouchPoint>(null);

  useLayoutEffect(() => {
    targetRef.current = createTapTarget(() => viewRef.current?.getBoundingClientRect());
  }, [meaning]);

  return {
    viewRef,
    startPress(event) {
      startRef.current = readTouchPoint(event);
    },
    acceptPress(event) {
      const start = startRef.current;
      const end = readTouchPoint(event);
      startRef.current = null;
      if (isInertRef.current) return false;
      return !end || !targetRef.current || acceptTap(targetRef.current, start ?? end, end);
    },
  };
}
