import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReelBadge } from '@/components/display/ReelBadge';
import { SegmentBar } from '@/components/display/SegmentBar';
import { Text } from '@/components/display/Text';
import { getCableColor } from '@/components/jacket-colors';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { SPACING, useColors } from '@/components/theme';
import { roundForDisplay } from '@/features/measure/round-for-display';
import { ReelThumbnail } from '@/features/reels/ReelThumbnail';
import { sumLengthsMm } from '@/features/reservations/reservations';
import { useReservationFormat } from '@/features/reservations/use-reservations';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { LengthRow } from '../LengthRow';
import { isPending } from '../plan/job-plan';
import type { ReelStatus } from '../plan/plan-status';

const THUMBNAIL_SIZE = 48;
/** More cuts than this are too narrow to tell apart, and are drawn as one segment. */
const MAX_SEGMENT_COUNT = 16;

/** The cable that the job can count on, to scale: its pending cuts, then the remnant. */
function CutBar({ status: { reel, cuts, remnantMm } }: { status: ReelStatus }): ReactNode {
  const color = getCableColor(reel?.color ?? null, useColors());
  const pendingCuts = cuts.filter(isPending);
  const pendingMm = sumLengthsMm(pendingCuts);
  const sizes =
    pendingCuts.length > MAX_SEGMENT_COUNT ? [pendingMm] : pendingCuts.map((cut) => cut.lengthMm);
  return (
    <SegmentBar
      segments={sizes.map((size) => ({ size, color }))}
      total={pendingMm + Math.max(0, remnantMm ?? 0)}
      style={styles.bar}
    />
  );
}

/** The first row of a reel's card, which opens the reel. The rows of its cuts follow. */
export function ReelHeader({ status }: { status: ReelStatus }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatLength, lengthUnit } = useLengthFormat();
  const formatReservations = useReservationFormat();
  const { reelId, reel, remnantMm, change } = status;
  const countsOnReel = reel !== null && remnantMm !== null;

  function formatRemnant(lengthMm: number): string {
    const length = formatLength(Math.abs(roundForDisplay(lengthMm, lengthUnit, 'down')));
    return t(lengthMm < 0 ? 'jobs.reel.shortfall' : 'jobs.reel.remnant', { length });
  }

  const title = reel?.name ?? t('jobs.reel.deleted');
  const length = reel ? formatLength(reel.currentLengthMm) : '';
  const usableLength = countsOnReel ? formatLength(reel.usableMm) : length;
  const caption = [
    reel?.reference !== title && reel?.reference,
    reel?.color && status.cuts.some((cut) => cut.run.color) && t(`reels.colors.${reel.color}`),
    reel?.location,
    usableLength !== length && t('jobs.reel.countsAs', { length: usableLength }),
  ]
    .filter(Boolean)
    .join(' · ');
  const warning = change === null || change === 'short' ? null : t(`jobs.reel.changes.${change}`);
  const remnant = countsOnReel && formatRemnant(remnantMm);
  const reserved = countsOnReel && formatReservations(reel.reservations);

  return (
    <LengthRow
      label={[title, reel?.number, caption, warning, length, remnant, reserved]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/reels/${reelId}`)}
      leading={reel && !isLargeText && <ReelThumbnail reel={reel} size={THUMBNAIL_SIZE} />}
      title={title}
      badge={reel && <ReelBadge number={reel.number} />}
      caption={caption}
      warning={warning}
      lengthMm={reel?.currentLengthMm ?? null}
    >
      {remnant && (
        <Row style={styles.barRow}>
          <CutBar status={status} />
          <Text variant="captionStrong" color={change === 'short' ? 'danger' : 'muted'}>
            {remnant}
          </Text>
        </Row>
      )}
      {reserved && (
        <Text variant="caption" color="muted">
          {reserved}
        </Text>
      )}
    </LengthRow>
  );
}

const styles = StyleSheet.create({
  barRow: { columnGap: SPACING.md, rowGap: SPACING.xs },
  bar: { flexGrow: 1, flexBasis: '50%' },
});
