import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/components/theme';
import { roundForDisplay } from '@/features/measure/round-for-display';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { Run } from '../cut-plan';
import { LengthRow } from '../LengthRow';
import type { PlanStatus, UnplacedRun } from '../plan-status';
import { useRunLabel } from '../use-run-label';

interface UnplacedRunCardProps {
  run: Run;
  unplacedRun: UnplacedRun;
  status: PlanStatus;
}

export function UnplacedRunCard({ run, unplacedRun, status }: UnplacedRunCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const title = useRunLabel(run);
  const { pieceCount, cutLengthMm, reason, possibleReelName } = unplacedRun;
  return (
    <Card style={styles.card}>
      <LengthRow
        title={title}
        quantity={pieceCount}
        lengthMm={roundForDisplay(cutLengthMm, lengthUnit, 'up')}
      />
      <Text variant="captionStrong" size={16} color={reason === 'fitsNow' ? 'good' : 'danger'}>
        {t(`cutPlan.unplaced.${reason}`, {
          longestReel: formatLength(roundForDisplay(status.longestReelMm, lengthUnit, 'down')),
          longestRemnant: formatLength(
            roundForDisplay(status.longestRemnantMm, lengthUnit, 'down'),
          ),
        })}
      </Text>
      {possibleReelName !== null && (
        <Notice message={t('cutPlan.unplaced.possible', { name: possibleReelName })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm, paddingVertical: SPACING.md } });
