import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Section } from '@/components/layout/Section';

import type { CutPlan } from '../cut-plan';
import { JobSheet } from '../JobControls';
import { getPlanStatus, type PlanStatus } from '../plan-status';
import { PlanButton } from '../PlanButton';
import { PlanLayout } from '../PlanLayout';
import { useClearPlan } from '../use-clear-plan';
import { buildChecklistItems, type ChecklistItem } from './checklist-items';
import { CutRow } from './CutRow';
import { PlanSummary } from './PlanSummary';
import { ReelHeader } from './ReelHeader';
import { UnplacedRunCard } from './UnplacedRunCard';

function ChecklistFooter({ plan, status }: { plan: CutPlan; status: PlanStatus }): ReactNode {
  const { t } = useTranslation();
  const clearPlan = useClearPlan(plan);
  const cutCount = plan.cuts.length;
  const doneCount = plan.cuts.filter((cut) => cut.isDone).length;

  if (status.isOutdated) return <PlanButton label={t('cutPlan.replan')} />;
  if (doneCount === cutCount) {
    return (
      <Button label={t('cutPlan.finish')} icon={Check} variant="primary" onPress={clearPlan} />
    );
  }
  return (
    <ProgressBar
      label={t('cutPlan.progress', { done: doneCount, total: cutCount })}
      fraction={doneCount / cutCount}
    />
  );
}

/** The plan after planning: which reel each run comes from, and which cuts are made. */
export function ChecklistScreen({ plan }: { plan: CutPlan }): ReactNode {
  const { t } = useTranslation();
  const [isJobSheetOpen, setIsJobSheetOpen] = useState(false);
  const status = useMemo(() => getPlanStatus(plan), [plan]);
  const items = useMemo(() => buildChecklistItems(plan.runs, status), [plan.runs, status]);

  function renderItem({ item }: { item: ChecklistItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <Section title={t(`cutPlan.sections.${item.section}`)} />;
      case 'unplaced':
        return <UnplacedRunCard run={item.run} unplacedRun={item.unplacedRun} status={status} />;
      case 'reel':
        return <ReelHeader status={item.reelStatus} />;
      case 'cut':
        return <CutRow run={item.run} cut={item.cut} reelStatus={item.reelStatus} />;
    }
  }

  return (
    <>
      <PlanLayout
        plan={plan}
        summary={
          <PlanSummary plan={plan} status={status} onEditJob={() => setIsJobSheetOpen(true)} />
        }
        footer={<ChecklistFooter plan={plan} status={status} />}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        // A reel and its cuts form one card.
        ItemSeparatorComponent={null}
      />
      {isJobSheetOpen && (
        <JobSheet job={plan.settings.job} onClosed={() => setIsJobSheetOpen(false)} />
      )}
    </>
  );
}
