import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { BigLength } from '@/components/display/BigLength';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { useRangeFormat } from '@/features/measure/use-range-format';
import type { Reel } from '@/utils/database/schema/reels';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { ReelThumbnail } from '../ReelThumbnail';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';

const GAUGE_SIZE = 68;
const PHOTO_SIZE = 96;
const MAX_LENGTH_FONT_SIZE = 104;

/** Returns the caption lines of `reel`: measurement date and range, jacket mark and calibration. */
function useSourceLines(reel: Reel): string[] {
  const { t } = useTranslation();
  const { formatDate, formatInput } = useLocale();
  const formatRange = useRangeFormat();
  const { currentLengthMm, jacketMark, innerMark, fillCoefficient } = reel;
  const date = formatDate(reel.measuredAt);
  const range =
    currentLengthMm > 0 ? `, ${formatRange(getLengthRange(currentLengthMm, reel))}` : '';

  const lines: string[] = [
    isEstimate(reel)
      ? t('reels.detail.estimated', { date }) + range
      : t('reels.detail.known', { date }),
  ];
  if (jacketMark)
    lines.push(
      t('reels.detail.mark', { mark: formatInput(jacketMark.value), unit: jacketMark.unit }),
    );
  if (innerMark)
    lines.push(
      t('reels.detail.innerMark', { mark: formatInput(innerMark.value), unit: innerMark.unit }),
    );
  if (reel.isCalibrated && fillCoefficient)
    lines.push(t('reels.detail.calibrated', { coefficient: formatInput(fillCoefficient, 3) }));
  return lines;
}

export function ReelSummary({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const openSheet = useOpenReelSheet();
  const sourceLines = useSourceLines(reel);
  const { name, cableType, reference, location } = reel;
  // Beside the list, the title bar names the list, so the card names the reel.
  const heading = isWide ? name : (cableType ?? t('reels.detail.noCableType'));
  const subtitle = [
    isWide && cableType,
    reference && t('reels.detail.reference', { reference }),
    location,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <View style={[styles.identity, !isLargeText && styles.columns]}>
        {reel.photoFileName === null ? (
          <ReelThumbnail reel={reel} size={GAUGE_SIZE} />
        ) : (
          <Touchable label={t('reels.detail.showPhoto')} onPress={() => openSheet('photo', reel)}>
            <ReelThumbnail reel={reel} size={PHOTO_SIZE} />
          </Touchable>
        )}
        <View style={styles.texts}>
          <Text variant={isWide ? 'title' : 'heading'}>{heading}</Text>
          {subtitle !== '' && (
            <Text variant="caption" size={16} color="muted">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <View>
        <BigLength
          lengthMm={reel.currentLengthMm}
          maxFontSize={MAX_LENGTH_FONT_SIZE}
          align="left"
        />
        <Text variant="caption" size={16} color="muted">
          {sourceLines.join('\n')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
