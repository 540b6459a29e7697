import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { createThemedStyles, SPACING } from '@/components/theme';

const BAR_HEIGHT = 14;
const MARKER_WIDTH = 3;

interface StockBarProps {
  totalMm: number;
  longestMm: number;
  minimumMm: number | null;
  /** The length that fills the bar. */
  scaleMm: number;
}

/** Draws a total, the share of its longest piece, and a marker at the minimum. */
export function StockBar({ totalMm, longestMm, minimumMm, scaleMm }: StockBarProps): ReactNode {
  const styles = useStyles();
  const getWidth = (lengthMm: number): DimensionValue => `${(100 * lengthMm) / scaleMm}%`;
  return (
    <View style={styles.track}>
      {totalMm > 0 && (
        <>
          <View style={[styles.bar, styles.others, { width: getWidth(totalMm) }]} />
          <View style={[styles.bar, styles.longest, { width: getWidth(longestMm) }]} />
        </>
      )}
      {minimumMm !== null && (
        <View style={[styles.marker, styles.placedMarker, { left: getWidth(minimumMm) }]} />
      )}
    </View>
  );
}

export function StockBarLegend({ hasMinimum }: { hasMinimum: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = [
    { label: t('stock.legend.longest'), style: [styles.swatch, styles.longest] },
    { label: t('stock.legend.others'), style: [styles.swatch, styles.others] },
    ...(hasMinimum ? [{ label: t('stock.minimum.label'), style: styles.marker }] : []),
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, style }) => (
        <View key={label} style={styles.legendEntry}>
          <View style={style} />
          <Text variant="caption" color="muted" maxScale={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: BAR_HEIGHT,
    marginVertical: SPACING.xs,
    borderRadius: 4,
    backgroundColor: colors.sunken,
  },
  bar: { position: 'absolute', minWidth: 4, height: BAR_HEIGHT, borderRadius: 4 },
  longest: { backgroundColor: colors.cable },
  others: { borderWidth: 1.5, borderColor: colors.cable, backgroundColor: `${colors.cable}59` },
  marker: {
    width: MARKER_WIDTH,
    height: BAR_HEIGHT + 8,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  placedMarker: { position: 'absolute', top: -4, marginLeft: -MARKER_WIDTH / 2 },
  legend: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  legendEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    maxWidth: '100%',
  },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: 4 },
}));
