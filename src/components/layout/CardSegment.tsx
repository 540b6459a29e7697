import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SurfaceContext } from '../surface';
import { createThemedStyles, RADIUS, SPACING } from '../theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a list that looks like a single card with hairlines. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.hairline} />}
      <SurfaceContext value="list">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  hairline: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.sunken },
}));
