import { type ReactElement, type ReactNode, useMemo } from 'react';

import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ListDivider, ListHeader } from '../list-parts';
import type { JobPlan } from '../plan/job-plan';
import type { PlanStatus } from '../plan/plan-status';
import { RunRow } from '../runs/RunRow';
import { buildChecklistItems, type ChecklistItem, isDivider } from './checklist-items';
import { CutRow } from './CutRow';
import { ReelHeader } from './ReelHeader';

interface ChecklistProps {
  plan: JobPlan;
  status: PlanStatus;
  header: ReactNode;
}

/** Which reel each run comes from, and which cuts are made. */
export function Checklist({ plan, status, header }: ChecklistProps): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => buildChecklistItems(status.sections), [status]);
  const isFinished = plan.job.finishedAt !== null;

  function renderItem({ item, index }: { item: ChecklistItem; index: number }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <ListDivider
            title={item.cableType ?? t('reels.detail.noCableType')}
            isFirst={index === 0}
          />
        );
      case 'gap':
        return <ListDivider title={null} />;
      case 'reel':
        return <ReelHeader status={item.status} />;
      case 'cut':
        return <CutRow cut={item.cut} reel={item.reel} isFinished={isFinished} />;
      case 'unplaced':
        return <RunRow plan={plan} run={item.cut.run} unplaced={item} />;
    }
  }

  return (
    <CardList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      isOutsideCard={isDivider}
      renderItem={renderItem}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListEmptyComponent={
        plan.runs.length > 0 || isFinished ? null : (
          <EmptyState
            icon="list-plus"
            title={t('jobs.plan.emptyTitle')}
            message={t('jobs.plan.emptyMessage')}
          />
        )
      }
    />
  );
}
