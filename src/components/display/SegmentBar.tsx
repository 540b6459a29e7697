import type { ReactNode } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 5;
const SEGMENT_GAP = 3;
const MARKER_WIDTH = 8;
const MARKER_OVERHANG = 6;

export interface Segment {
  size: number;
  /** Defaults to the text color. */
  color?: string;
}

interface SegmentBarProps {
  segments: readonly Segment[];
  /** The size that fills the bar. */
  total: number;
  /** The position of a tick, in the unit of `total`. */
  marker?: number | null;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar on a card: pieces side by side, then the empty remainder of `total`. */
export function SegmentBar({ segments, total, marker = null, style }: SegmentBarProps): ReactNode {
  const styles = useStyles();
  const getPercent = (size: number): number => (total > 0 ? (100 * size) / total : 0);
  const visibleSegments = segments.filter(({ size }) => size > 0);
  const emptyPercent = 100 - getPercent(visibleSegments.reduce((sum, { size }) => sum + size, 0));
  const markerLeft: DimensionValue = `${getPercent(marker ?? 0)}%`;

  return (
    <View aria-hidden style={[styles.bar, style]}>
      {visibleSegments.map(({ size, color }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: getPercent(size) },
            color !== undefined && [styles.outlined, { backgroundColor: color }],
          ]}
        />
      ))}
      {Math.round(emptyPercent) > 0 && (
        <View style={[styles.segment, styles.empty, { flexGrow: emptyPercent }]} />
      )}
      {marker !== null && <View style={[styles.marker, { left: markerLeft }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SEGMENT_GAP, height: BAR_HEIGHT },
  segment: {
    flexBasis: 0,
    minWidth: SEGMENT_GAP,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.text,
  },
  // A white or a black jacket can have the color of the card.
  outlined: { borderWidth: 1, borderColor: colors.edge },
  empty: { backgroundColor: colors.sunken },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
