import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { BigLength } from '@/components/display/BigLength';
import { Icon } from '@/components/display/Icon';
import { ReelBadge } from '@/components/display/ReelBadge';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, SPACING } from '@/components/theme';
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { useRangeFormat } from '@/features/measure/use-range-format';
import {
  useReelReservations,
  useReservationFormat,
} from '@/features/reservations/use-reservations';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReelThumbnail } from '../ReelThumbnail';
import { useOpenReelSheet } from '../sheets/ReelSheetHost';

const THUMBNAIL_SIZE = 92;
const MAX_LENGTH_FONT_SIZE = 88;
/** At the smallest size of `BigLength`. A length that needs more room pushes the thumbnail down. */
const LENGTH_CHARACTER_WIDTH = 24;
const MIN_SOURCE_WIDTH = 150;

/** Returns the caption lines under the length: the reel's details, then its marks and calibration. */
function useDetailLines(reel: Reel): string[] {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const { formatLength } = useLengthFormat();
  const { color, location, reference, jacketMark, innerMark, fillCoefficient } = reel;
  const details = [
    t('reels.detail.ofFull', { length: formatLength(reel.fullLengthMm) }),
    color && t(`reels.colors.${color}`),
    location,
    reference && t('reels.detail.reference', { reference }),
  ];
  const lines = [details.filter(Boolean).join(' · ')];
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

/** When the length was set and how certain it is, beside Is it enough? */
function SourceRow({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { fontScale } = useLayout();
  const styles = useStyles();
  const formatRange = useRangeFormat();
  const openSheet = useOpenReelSheet();
  const { currentLengthMm } = reel;
  const hasCable = currentLengthMm > 0;
  const range = formatRange(getLengthRange(currentLengthMm, reel));
  const label = t('reels.actions.lengthNeeded');
  return (
    <View style={[styles.row, styles.sourceRow]}>
      <View style={[styles.source, { flexBasis: MIN_SOURCE_WIDTH * fontScale }]}>
        {hasCable && isEstimate(reel) && (
          <Text variant="strong" size={17}>
            {range.charAt(0).toUpperCase() + range.slice(1)}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t(isEstimate(reel) ? 'reels.detail.estimated' : 'reels.detail.known', {
            date: formatDate(reel.measuredAt),
          })}
        </Text>
      </View>
      {hasCable && (
        <Touchable
          label={label}
          onPress={() => openSheet('lengthNeeded', reel)}
          style={styles.link}
        >
          <Text variant="strong" size={17}>
            {label}
          </Text>
          <Icon icon="chevron-right" size={22} />
        </Touchable>
      )}
    </View>
  );
}

export function ReelSummary({ reel }: { reel: Reel }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSheet = useOpenReelSheet();
  const { formatLength } = useLengthFormat();
  const detailLines = useDetailLines(reel);
  const reservationText = useReservationFormat()(useReelReservations(reel.id).data ?? []);
  const cableType = reel.cableType ?? t('reels.detail.noCableType');
  const lengthWidth = formatLength(reel.currentLengthMm).length * LENGTH_CHARACTER_WIDTH;
  const thumbnail = <ReelThumbnail reel={reel} size={THUMBNAIL_SIZE} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('reels.number', { number: reel.number })}>
          <ReelBadge number={reel.number} />
        </View>
        <Text variant="strong">{cableType}</Text>
      </View>
      <View style={styles.row}>
        <View style={[styles.length, { flexBasis: lengthWidth }]}>
          <BigLength
            lengthMm={reel.currentLengthMm}
            maxFontSize={MAX_LENGTH_FONT_SIZE}
            align="left"
          />
        </View>
        {reel.photoFileName === null ? (
          thumbnail
        ) : (
          <Touchable label={t('reels.detail.showPhoto')} onPress={() => openSheet('photo', reel)}>
            {thumbnail}
          </Touchable>
        )}
      </View>
      <Text variant="caption" size={16} color="muted">
        {detailLines.join('\n')}
      </Text>
      {reservationText !== null && (
        <Text variant="captionStrong" size={16} style={styles.note}>
          {reservationText}
        </Text>
      )}
      {reel.note !== null && <Text style={styles.note}>{reel.note}</Text>}
      <SourceRow reel={reel} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  length: { flexGrow: 1 },
  note: { marginTop: SPACING.xs },
  sourceRow: { marginTop: SPACING.md, borderTopWidth: 1, borderColor: colors.sunken },
  source: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.sm },
  link: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
}));
