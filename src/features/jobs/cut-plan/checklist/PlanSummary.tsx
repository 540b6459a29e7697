import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { type CutPlan, sumLengthsMm } from '../cut-plan';
import { JobChip } from '../JobControls';
import type { PlanStatus } from '../plan-status';
import { useSlackLabel } from '../use-slack-label';
import { useUpdatePlan } from '../use-update-plan';

interface VerdictProps {
  plan: CutPlan;
  status: PlanStatus;
}

function Verdict({ plan: { cuts }, status }: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const unplacedCount = cuts.filter((cut) => cut.reelId === null).length;
  if (status.isOutdated) return <Notice tone="error" message={t('cutPlan.verdict.outdated')} />;
  if (unplacedCount > 0) {
    return (
      <Notice tone="error" message={t('cutPlan.verdict.unplaced', { count: unplacedCount })} />
    );
  }
  const isComplete = cuts.every((cut) => cut.isDone);
  return (
    <Notice
      tone="good"
      message={t(isComplete ? 'cutPlan.verdict.complete' : 'cutPlan.verdict.fits')}
    />
  );
}

export function PlanSummary({
  plan,
  status,
  onEditJob,
}: VerdictProps & { onEditJob: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const updatePlan = useUpdatePlan();
  const { cableType, location, job } = plan.settings;
  const slackLabel = useSlackLabel(plan.settings);
  const placedMm = sumLengthsMm(plan.cuts.filter((cut) => cut.reelId !== null));

  return (
    <>
      <Card>
        <Text color="muted">{[cableType, location, slackLabel].filter(Boolean).join(' · ')}</Text>
        {placedMm > 0 && (
          <Text variant="number" size={34}>
            {t('cutPlan.total', { count: status.reels.length, length: formatLength(placedMm) })}
          </Text>
        )}
        <Verdict plan={plan} status={status} />
      </Card>
      <Row>
        <Chip
          label={t('cutPlan.editRuns')}
          icon={Pencil}
          onPress={() => updatePlan({ plannedAt: null })}
        />
        <JobChip job={job} onPress={onEditJob} />
      </Row>
    </>
  );
}
