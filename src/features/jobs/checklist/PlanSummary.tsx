import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Notice } from '@/components/display/Notice';
import { SegmentBar } from '@/components/display/SegmentBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { countOpenFlaws, isDone, type JobPlan } from '../plan/job-plan';
import type { PlanStatus } from '../plan/plan-status';
import { usePlanSettings } from '../runs/use-plan-settings';
import { OrderNotice } from './OrderList';

interface PlanSummaryProps {
  plan: JobPlan;
  status: PlanStatus;
}

/** What needs attention, and the settings. On a phone, a job with cuts hides the unset ones. */
export function PlanSummary({ plan: { job, cuts }, status }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { isWide, isShort } = useLayout();
  const hasOwnPane = isWide && !isShort;
  const doneCount = cuts.filter(isDone).length;
  const settings = usePlanSettings(job).filter(
    ({ isActive }) => isActive || cuts.length === 0 || hasOwnPane,
  );
  const flawCount = countOpenFlaws(cuts);

  if (job.finishedAt !== null) {
    return (
      <Card>
        <Notice
          tone="good"
          message={t('jobs.finish.status', { date: formatDate(job.finishedAt) })}
        />
      </Card>
    );
  }
  return (
    <>
      {hasOwnPane && cuts.length > 0 && (
        <Card>
          <Text variant="title">{t('jobs.progress', { done: doneCount, count: cuts.length })}</Text>
          <SegmentBar segments={[{ size: doneCount }]} total={cuts.length} />
        </Card>
      )}
      {(status.isOutdated || flawCount > 0) && (
        <Card>
          {status.isOutdated && <Notice tone="error" message={t('jobs.plan.outdated')} />}
          {flawCount > 0 && (
            <Notice tone="error" message={t('jobs.plan.flaws', { count: flawCount })} />
          )}
        </Card>
      )}
      {!status.isOutdated && <OrderNotice job={job} orders={status.orders} />}
      {settings.length > 0 && (
        <Row>
          {settings.map(({ label, icon, onPress }) => (
            <Chip key={label} label={label} icon={icon} onPress={onPress} />
          ))}
        </Row>
      )}
    </>
  );
}
