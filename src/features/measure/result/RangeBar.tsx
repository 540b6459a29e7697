import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { createThemedStyles, SPACING, useColors } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { getLengthRange, getVerdict, type LengthWithMargins, roundRangeOutward } from '../range';
import { useRangeFormat } from '../use-range-format';
import { calculateBarPositions } from './bar-positions';
import { MAX_RESULT_TEXT_SCALE, VERDICT_STYLES } from './result-styles';

const BAR_HEIGHT = 18;
const TRACK_HEIGHT = 10;
const TICK_WIDTH = 4;

interface RangeBarProps {
  estimate: LengthWithMargins;
  neededMm?: number | null;
  /** Places the two figures under the bar, for a narrow column. */
  isStacked?: boolean;
}

function convertToPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** An estimate's likely range, with a tick at the estimate and a dot at the needed length. */
export function RangeBar({ estimate, neededMm = null, isStacked }: RangeBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatNumber } = useLocale();
  const { lengthUnit, formatLength } = useLengthFormat();
  const formatRange = useRangeFormat();
  const range = getLengthRange(estimate.lengthMm, estimate);
  const { low, high, fractionDigits } = roundRangeOutward(range, lengthUnit);
  const positions = calculateBarPositions(estimate.lengthMm, range, neededMm ?? estimate.lengthMm);
  const label =
    neededMm === null
      ? t('measure.estimate', { range: formatRange(range) })
      : t('measure.estimateAndNeeded', {
          range: formatRange(range),
          length: formatLength(neededMm),
        });

  const [lowText, highText] = [low, high].map((value, index) => (
    <Text
      key={index}
      variant="number"
      size={17}
      maxScale={MAX_RESULT_TEXT_SCALE}
      style={styles.figure}
    >
      {formatNumber(value, fractionDigits)}
    </Text>
  ));
  const bar = (
    <View style={[styles.bar, !isStacked && styles.flexibleBar]}>
      <View style={styles.track} />
      <View
        style={[
          styles.track,
          styles.band,
          { left: convertToPercent(positions.low), right: convertToPercent(1 - positions.high) },
        ]}
      />
      <View style={[styles.tick, { left: convertToPercent(positions.estimate) }]} />
      {neededMm !== null && (
        <View
          style={[
            styles.dot,
            {
              left: convertToPercent(positions.needed),
              backgroundColor: colors[VERDICT_STYLES[getVerdict(neededMm, range)].color],
            },
          ]}
        />
      )}
    </View>
  );

  return (
    <View accessible role="img" aria-label={label}>
      {isStacked && bar}
      <View style={styles.row}>
        {lowText}
        {!isStacked && bar}
        {highText}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  figure: { flexShrink: 0 },
  bar: { height: BAR_HEIGHT },
  flexibleBar: { flex: 1, minWidth: 2 * BAR_HEIGHT },
  track: {
    position: 'absolute',
    top: (BAR_HEIGHT - TRACK_HEIGHT) / 2,
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.sunken,
  },
  band: { backgroundColor: colors.cable, opacity: 0.7 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: BAR_HEIGHT,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: TICK_WIDTH / 2,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginLeft: -BAR_HEIGHT / 2,
    borderRadius: BAR_HEIGHT / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
