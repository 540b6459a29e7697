import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFieldScope } from '../fields/keypad/FieldScope';
import { SPACING } from '../theme';

interface ScrollAreaProps {
  /**
   * The other modes neither scroll nor pad, and keep `children` mounted. `fitContent` takes the
   * children's height, and `fillRow` stretches a row of them to the available height.
   */
  mode?: 'scroll' | 'fitContent' | 'fillRow';
  children: ReactNode;
}

/** Padded, scrolling content that keeps its active field and the field's messages in view. */
export function ScrollArea({ mode = 'scroll', children }: ScrollAreaProps): ReactNode {
  const { activeField } = useFieldScope();
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const hasBeenScrollableRef = useRef(false);

  function revealActiveField(): void {
    if (mode !== 'scroll') return;
    const field = activeField?.containerRef.current?.getBoundingClientRect();
    if (!field) return;
    const viewport = viewportRef.current?.getBoundingClientRect();
    const content = contentRef.current?.getBoundingClientRect();
    if (!viewport || !content) return;
    const isInOtherPane = field.left >= viewport.right || field.right <= viewport.left;
    if (isInOtherPane) return;

    const currentOffset = viewport.top - content.top;
    const minOffset = field.bottom - content.top + SPACING.xs - viewport.height;
    const maxOffset = field.top - content.top - SPACING.xs;
    // The top of the field takes precedence when the field is taller than the viewport.
    const offset = Math.min(maxOffset, Math.max(minOffset, currentOffset));
    if (offset !== currentOffset) scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  const onActiveFieldChange = useEffectEvent(revealActiveField);
  useEffect(() => onActiveFieldChange(), [activeField]);

  useEffect(() => {
    if (mode === 'scroll') hasBeenScrollableRef.current = true;
    else if (hasBeenScrollableRef.current) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [mode]);

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      style={mode === 'fitContent' ? styles.fittedViewport : styles.viewport}
      onLayout={revealActiveField}
    >
      <ScrollView
        ref={scrollRef}
        bounces={mode === 'scroll'}
        contentContainerStyle={mode === 'fillRow' && styles.filled}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={revealActiveField}
      >
        <View ref={contentRef} collapsable={false} style={styles[mode]}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

/** Padded content for children that scroll by themselves, such as a `List`. */
export function FixedArea({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.scroll, styles.fixed]}>{children}</View>;
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1 },
  filled: { flex: 1 },
  // A scroll view clips, so the viewport extends beyond the content by the width of a focus ring.
  fittedViewport: { margin: -SPACING.xs },
  fitContent: { gap: SPACING.sm, padding: SPACING.xs },
  fillRow: { flex: 1, flexDirection: 'row' },
  scroll: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  fixed: { flex: 1, paddingBottom: 0 },
});
