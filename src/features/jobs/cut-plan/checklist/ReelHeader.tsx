import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Notice } from '@/components/display/Notice';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import { getRemainingFraction } from '@/features/ledger/remaining-length';
import { isEstimate } from '@/features/measure/range';
import { roundForDisplay } from '@/features/measure/round-for-display';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { getUsableLengthMm, sumLengthsMm } from '../cut-plan';
import { LengthRow } from '../LengthRow';
import type { ReelStatus } from '../plan-status';
import { CutBar } from './CutBar';

const GAUGE_SIZE = 48;

/** The top of a reel's card. The rows of its cuts complete the card. */
export function ReelHeader({ status }: { status: ReelStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const { reelId, name, reel, cuts, usableMm, expectedMm, remnantMm, change } = status;
  const caption = [reel?.reference, reel?.location].filter(Boolean).join(' · ');
  const lengthLabel = reel && formatLength(reel.currentLengthMm);
  const fraction = reel ? getRemainingFraction(reel) : 0;
  const isEstimated = reel !== null && isEstimate(reel);
  const remnantKey = isEstimated ? 'cutPlan.reel.estimatedRemnant' : 'cutPlan.reel.remnant';
  const isShort = remnantMm < 0;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, caption, lengthLabel].filter(Boolean).join(', ')}
        disabled={reel === null}
        onPress={() => router.navigate(`/reels/${reelId}`)}
      >
        <LengthRow
          leading={<ReelGauge fraction={fraction} size={GAUGE_SIZE} />}
          title={name}
          caption={caption}
          lengthMm={reel?.currentLengthMm ?? null}
        />
      </Touchable>
      {change !== null && (
        <Notice
          tone="error"
          message={t(`cutPlan.changes.${change}`, {
            expected: formatLength(Math.max(0, expectedMm)),
            usable: formatLength(usableMm),
          })}
        />
      )}
      {isEstimated && (
        <Notice
          message={t('cutPlan.reel.estimate', { length: formatLength(getUsableLengthMm(reel)) })}
        />
      )}
      <CutBar status={status} />
      <Row isSpread>
        <Text variant="caption" color="muted">
          {t('cutPlan.reel.cuts', { count: cuts.length, length: formatLength(sumLengthsMm(cuts)) })}
        </Text>
        <Text variant="captionStrong" color={isShort ? 'danger' : 'text'}>
          {t(isShort ? 'cutPlan.reel.shortfall' : remnantKey, {
            length: formatLength(
              isShort ? roundForDisplay(-remnantMm, lengthUnit, 'up') : remnantMm,
            ),
          })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
