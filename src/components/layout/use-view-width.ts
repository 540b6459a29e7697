import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface ViewWidth {
  /** 0 while the view has no layout. */
  width: number;
  /** Spread them on the view. */
  viewProps: { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };
}

/** Measures a view before its first frame is drawn, and after each change of its layout. */
export function useViewWidth(): ViewWidth {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.getBoundingClientRect().width ?? 0), []);
  return {
    width,
    viewProps: { ref, onLayout: (event) => setWidth(event.nativeEvent.layout.width) },
  };
}
