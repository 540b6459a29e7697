import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentBar } from '@/components/display/SegmentBar';
import { Text } from '@/components/display/Text';
import { getCableColor } from '@/components/jacket-colors';
import { SPACING, useColors } from '@/components/theme';

import type { CableTypeStock } from './stock-totals';
import type { StockDescription } from './use-stock-description';

interface StockLevelProps {
  stock: CableTypeStock;
  description: StockDescription;
}

/** A cable type's reels side by side on its own scale, with a tick at its minimum. */
export function StockLevel({ stock, description }: StockLevelProps): ReactNode {
  const colors = useColors();
  const { totalMm, minimum } = stock;
  // A minimum applies to all locations together, so a part of the stock has no tick.
  const markerMm = minimum?.totalMm === totalMm ? minimum.minimumMm : null;
  const segments = stock.segments.map(([size, color]) => ({
    size,
    color: getCableColor(color, colors),
  }));
  const warnings = [description.depletedText, description.lowText].filter(Boolean);
  return (
    <>
      <SegmentBar
        segments={segments}
        total={Math.max(totalMm, markerMm ?? 0)}
        marker={markerMm}
        style={styles.bar}
      />
      <Text variant="caption" color="muted">
        {description.factsText}
      </Text>
      {warnings.map((warning) => (
        <Text key={warning} variant="captionStrong" color="danger">
          {warning}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ bar: { marginVertical: SPACING.sm } });
