import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { createThemedStyles, SPACING, useColors } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getLengthRange, getVerdict, type LengthWithMargins, roundRangeOutward } from '../range';
import { useRangeFormat } from '../use-range-format';
import { MAX_RESULT_TEXT_SCALE, VERDICT_STYLES } from './result-styles';

const BAR_HEIGHT = 16;
const BAND_HEIGHT = 10;
const TICK_WIDTH = 4;
const DOT_SIZE = 20;

interface RangeBarProps {
  estimate: LengthWithMargins;
  neededMm?: number | null;
  /** Places the two figures under the bar, for a narrow column. */
  isStacked?: boolean;
}

/**
 * An estimate's likely range, with a tick at the estimate. A dot marks the needed length: on the
 * bar when it is within the range, and otherwise beyond the figure at that end.
 */
export function RangeBar({ estimate, neededMm = null, isStacked }: RangeBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatNumber } = useLocale();
  const { lengthUnit, formatLength } = useLengthFormat();
  const formatRange = useRangeFormat();
  const range = getLengthRange(estimate.lengthMm, estimate);
  const { low, high, fractionDigits } = roundRangeOutward(range, lengthUnit);
  const verdict = neededMm === null ? null : getVerdict(neededMm, range);
  const label =
    neededMm === null
      ? t('measure.estimate', { range: formatRange(range) })
      : t('measure.estimateAndNeeded', {
          range: formatRange(range),
          length: formatLength(neededMm),
        });

  function getPosition(lengthMm: number): { left: DimensionValue } {
    return { left: `${(100 * (lengthMm - range.lowMm)) / (range.highMm - range.lowMm || 1)}%` };
  }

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
  const dot = verdict && (
    <View style={[styles.dot, { backgroundColor: colors[VERDICT_STYLES[verdict].color] }]} />
  );
  const bar = (
    <View style={[styles.bar, !isStacked && styles.flexible]}>
      <View style={styles.band} />
      <View style={[styles.tick, getPosition(estimate.lengthMm)]} />
      {neededMm !== null && verdict === 'tight' && (
        <View style={[styles.dotOnBar, getPosition(neededMm)]}>{dot}</View>
      )}
    </View>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      {verdict === 'enough' && dot}
      <View style={styles.flexible}>
        {isStacked && bar}
        <View style={styles.figures}>
          {lowText}
          {!isStacked && bar}
          {highText}
        </View>
      </View>
      {verdict === 'short' && dot}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', gap: SPACING.xs },
  flexible: { flex: 1 },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  figure: { flexShrink: 0 },
  bar: { height: BAR_HEIGHT, justifyContent: 'center' },
  band: {
    height: BAND_HEIGHT,
    borderRadius: BAND_HEIGHT / 2,
    backgroundColor: colors.cable,
    opacity: 0.7,
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: BAR_HEIGHT,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: TICK_WIDTH / 2,
    backgroundColor: colors.text,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  dotOnBar: { position: 'absolute', top: (BAR_HEIGHT - DOT_SIZE) / 2, marginLeft: -DOT_SIZE / 2 },
}));
