import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from './theme';

const FLANGE_RADIUS = 48;
const FULL_RADIUS = 42;
const CORE_RADIUS = 16;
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
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={FLANGE_RADIUS} fill={colors.sunken} stroke={colors.edge} strokeWidth={3} />
        {fraction > 0 && <Circle r={cableRadius} fill={colors.cable} />}
        {LAYER_RADII.filter((radius) => radius < cableRadius - MIN_RING_WIDTH).map((radius) => (
          <Circle key={radius} r={radius} fill="none" stroke={colors.sunken} strokeWidth={1.2} />
        ))}
        <Circle
          r={CORE_RADIUS}
          fill={colors.card}
          stroke={fraction > 0 ? 'none' : colors.edge}
          strokeWidth={2}
        />
        <Circle r={6} fill={colors.text} />
      </Svg>
    </View>
  );
});
