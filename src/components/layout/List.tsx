import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

// New rows are inserted at the top, and must come into view.
const POSITION_OPTIONS = { disabled: true };
// By default the first screenful is mounted two rows at a time, with a layout pass after each.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };
/** A list that has not been scrolled mounts only about one row beyond its viewport. */
const DRAW_DISTANCES = { initial: 40, scrolled: 200 };
const MAX_POOLED_ROW_COUNT = 12;

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

export interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes. Pass the serialized filter. */
  resetKey?: string;
}

/** A virtualized list. Place it in a `Screen` or `Sheet` with `isScrollable={false}`. */
export function List<Item>({ resetKey = '', ...props }: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
  useEffect(() => listRef.current?.scrollToTop(), [resetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCES[scrolledKey === resetKey ? 'scrolled' : 'initial']}
      onScroll={() => setScrolledKey(resetKey)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_OPTIONS}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      onEndReachedThreshold={1}
      overrideProps={FIRST_RENDER_OPTIONS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  separator: { height: SPACING.sm },
});
