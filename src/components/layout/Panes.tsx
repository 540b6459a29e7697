import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedArea, ScrollArea } from './ScrollArea';

interface PanesProps {
  aside: ReactNode;
  /** Places `aside` to the left of `children`, instead of above them. */
  isSideBySide: boolean;
  isAsideHidden: boolean;
  /** Follows the area of `children`, inside their pane. */
  paneFooter: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable: boolean;
  children: ReactNode;
}

/**
 * A screen's content: one scrolling column, or two panes that scroll separately. Only styles differ
 * between the two, so a change of the window's width remounts nothing.
 */
export function Panes({
  aside,
  isSideBySide,
  isAsideHidden,
  paneFooter,
  isScrollable,
  children,
}: PanesProps): ReactNode {
  const paneMode = isSideBySide || !isScrollable ? 'scroll' : 'fitContent';
  const asidePane = aside ? (
    <View style={isSideBySide && [styles.pane, isAsideHidden && styles.hidden]}>
      <ScrollArea mode={paneMode}>{aside}</ScrollArea>
    </View>
  ) : null;

  if (!isScrollable) {
    return (
      <View style={[styles.pane, isSideBySide && styles.row]}>
        {asidePane}
        <View style={styles.pane}>
          <FixedArea>{children}</FixedArea>
          {paneFooter}
        </View>
      </View>
    );
  }
  return (
    <ScrollArea mode={isSideBySide ? 'fillRow' : 'scroll'}>
      {asidePane}
      <View style={isSideBySide && styles.pane}>
        <ScrollArea mode={paneMode}>{children}</ScrollArea>
        {paneFooter}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pane: { flex: 1 },
  hidden: { display: 'none' },
});
