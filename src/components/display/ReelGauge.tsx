import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../theme';

const FLANGE_RADIUS = 50;
const FULL_RADIUS = 42;
const CORE_RADIUS = 16;
const SPINDLE_RADIUS = 6;
const LAYER_RADII = [22.5, 29, 35.5];
const MIN_RING_WIDTH = 2;

interface ReelGaugeProps {
  /** The remaining share of the reel's full length, from 0 to 1. */
  fraction: number;
  size: number;
}

/** A reel seen end-on. The area of the cable ring is proportional to `fraction`. */
export const ReelGauge = memo(function ReelGauge({ fraction, size }: ReelGaugeProps): ReactNode {
  const colors = useColors();
  const exactRadius = Math.sqrt(
    CORE_RADIUS ** 2 + fraction * (FULL_RADIUS ** 2 - CORE_RADIUS ** 2),
  );
  const cableRadius = Math.max(exactRadius, CORE_RADIUS + MIN_RING_WIDTH);
  const layerRadii = LAYER_RADII.filter((radius) => radius < cableRadius - MIN_RING_WIDTH);
  const scale = size / (2 * FLANGE_RADIUS);

  // Plain views are much cheaper than SVG in a list of rows.
  function renderDisc(radius: number, style: ViewStyle): ReactNode {
    // Whole-point radii keep the discs concentric after pixel snapping.
    const diameter = 2 * Math.round(radius * scale);
    return <View style={[styles.disc, { width: diameter, height: diameter }, style]} />;
  }

  return (
    <View aria-hidden style={[styles.gauge, { width: size, height: size }]}>
      {renderDisc(FLANGE_RADIUS, {
        backgroundColor: colors.sunken,
        borderColor: colors.edge,
        borderWidth: 1.5,
      })}
      {renderDisc(cableRadius, { backgroundColor: fraction > 0 ? colors.cable : colors.edge })}
      {layerRadii.map((radius) => (
        <Fragment key={radius}>
          {renderDisc(radius, { borderColor: colors.sunken, borderWidth: 1, opacity: 0.6 })}
        </Fragment>
      ))}
      {renderDisc(CORE_RADIUS, { backgroundColor: colors.card })}
      {renderDisc(SPINDLE_RADIUS, { backgroundColor: colors.text })}
    </View>
  );
});

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: 999 },
});
