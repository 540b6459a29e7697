import { Fragment, memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { JacketColor } from '@/utils/database/schema/reels';

import { getCableColor, JACKET_SWATCHES } from '../jacket-colors';
import { createThemedStyles, useColors } from '../theme';

const FLANGE_RADIUS = 50;
const FULL_RADIUS = 43;
const CORE_RADIUS = 16;
const SPINDLE_RADIUS = 6;
const LAYER_RADII = [22.5, 29, 35.5];
const MIN_RING_WIDTH = 5;
/** A smaller gauge omits the lines between layers, which keeps a list row at three views. */
const MIN_SIZE_WITH_LAYERS = 64;

interface ReelGaugeProps {
  /** The remaining share of the reel's full length, from 0 to 1. */
  fraction: number;
  size: number;
  color?: JacketColor | null;
}

/** A reel seen end-on. The area of the cable ring is proportional to `fraction`. */
export const ReelGauge = memo(function ReelGauge({
  fraction,
  size,
  color = null,
}: ReelGaugeProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const exactRadius = Math.sqrt(
    CORE_RADIUS ** 2 + fraction * (FULL_RADIUS ** 2 - CORE_RADIUS ** 2),
  );
  const cableRadius = Math.max(exactRadius, CORE_RADIUS + MIN_RING_WIDTH);
  const layerRadii =
    size < MIN_SIZE_WITH_LAYERS ? [] : LAYER_RADII.filter((radius) => radius < cableRadius - 2);

  /** Whole-point radii keep the discs concentric after pixel snapping. */
  function scaleRadius(radius: number): number {
    return Math.round((radius * size) / (2 * FLANGE_RADIUS));
  }

  function renderDisc(radius: number, style: ViewStyle): ReactNode {
    const diameter = 2 * scaleRadius(radius);
    return <View style={[styles.disc, { width: diameter, height: diameter }, style]} />;
  }

  function getCableStyle(): ViewStyle {
    if (fraction === 0) return styles.outline;
    if (color === 'white') return styles.whiteCable;
    if (color !== 'greenYellow') {
      return { ...styles.outline, backgroundColor: getCableColor(color, colors) };
    }
    return {
      backgroundColor: JACKET_SWATCHES.yellow,
      borderColor: JACKET_SWATCHES.green,
      borderWidth: scaleRadius((cableRadius - CORE_RADIUS) / 2),
    };
  }

  // Plain views are much cheaper than SVG in a list of rows.
  return (
    <View aria-hidden style={[styles.flange, styles.outline, { width: size, height: size }]}>
      {renderDisc(cableRadius, getCableStyle())}
      {layerRadii.map((radius) => (
        <Fragment key={radius}>{renderDisc(radius, styles.layer)}</Fragment>
      ))}
      {renderDisc(CORE_RADIUS, {
        ...styles.core,
        borderColor: color === 'white' ? colors.flange : colors.card,
        borderWidth: scaleRadius(CORE_RADIUS - SPINDLE_RADIUS),
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  flange: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: colors.flange,
  },
  outline: { borderWidth: 1, borderColor: colors.edge },
  whiteCable: { borderWidth: 2, borderColor: colors.muted, backgroundColor: JACKET_SWATCHES.white },
  disc: { position: 'absolute', borderRadius: 999 },
  layer: { borderWidth: 1, borderColor: colors.flange, opacity: 0.5 },
  // The border is the core, and the background inside it is the spindle hole.
  core: { backgroundColor: colors.text },
}));
