import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/layout/EmptyState';
import { FallbackScreen } from '@/components/layout/FallbackScreen';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { NO_NAME_ID } from '@/features/catalog/names';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

import { Checklist } from './checklist/Checklist';
import { getNextStep, NextStepControl } from './checklist/NextStepControl';
import { PlanSummary } from './checklist/PlanSummary';
import { usePlanner } from './checklist/use-planner';
import { JobMenuButton } from './JobMenu';
import { isPending, type JobPlan } from './plan/job-plan';
import { getPlanStatus } from './plan/plan-status';
import { RunButtons } from './runs/RunButtons';
import { RunRequestHandler } from './runs/RunRequestHandler';
import { ShareJobButton } from './share/ShareJobButton';
import { UsageSummary } from './usage/UsageSummary';
import { useJobUsage } from './usage/use-job-usage';
import { UseList } from './usage/UseList';
import { useJobPlan } from './use-job-plan';

type JobView = 'toCut' | 'used';

function getInitialView({ job, runs }: JobPlan): JobView {
  const isBeingCut = job.finishedAt === null && runs.length > 0;
  return isBeingCut || !job.hasMovements ? 'toCut' : 'used';
}

function NamedJobScreen({ plan }: { plan: JobPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { isWide, isShort, isLargeText } = useLayout();
  const { job } = plan;
  const [view, setView] = useState(() => getInitialView(plan));
  const usage = useJobUsage(job.id);
  const planner = usePlanner(plan);
  const status = useMemo(() => getPlanStatus(plan), [plan]);
  const nextStep = getNextStep(plan, status, planner);
  // Otherwise the bars above and below the list would leave it too little height.
  const hasRoomForBars = !isLargeText && !isShort;
  const isViewControlPinned = hasRoomForBars && !isWide;

  const viewControl = (
    <SegmentedControl
      label={t('jobs.views.label')}
      options={[
        {
          value: 'toCut',
          label: t('jobs.views.toCut', { total: plan.cuts.filter(isPending).length }),
        },
        {
          value: 'used',
          label: t('jobs.views.used', {
            length: usage.totals ? formatLength(usage.totals.usedMm) : '—',
          }),
        },
      ]}
      value={view}
      onChange={setView}
    />
  );
  const runButtons = view === 'toCut' && job.finishedAt === null && <RunButtons plan={plan} />;
  const footerRunButtons = hasRoomForBars && runButtons;
  const summary = (
    <>
      {!isViewControlPinned && viewControl}
      {view === 'toCut' ? <PlanSummary plan={plan} status={status} /> : <UsageSummary {...usage} />}
      {!hasRoomForBars && runButtons}
    </>
  );

  return (
    <Screen
      title={job.name}
      trailing={
        <>
          <ShareJobButton
            jobId={job.id}
            job={job.name}
            dateRange={usage.dateRange}
            hasRuns={plan.runs.length > 0}
          />
          <JobMenuButton plan={plan} />
        </>
      }
      pinned={isViewControlPinned && viewControl}
      aside={isWide && summary}
      footer={
        (nextStep || footerRunButtons) && (
          <View style={styles.footer}>
            {nextStep && <NextStepControl step={nextStep} job={job} planner={planner} />}
            {footerRunButtons}
          </View>
        )
      }
      isScrollable={false}
    >
      <RunRequestHandler plan={plan} onStart={() => setView('toCut')} />
      {view === 'toCut' ? (
        <Checklist plan={plan} status={status} header={!isWide && summary} />
      ) : (
        <UseList {...usage} header={!isWide && summary} />
      )}
    </Screen>
  );
}

function NoJobScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const usage = useJobUsage(NO_NAME_ID);
  const summary = <UsageSummary {...usage} />;
  return (
    <Screen
      title={t('movements.filters.noJob')}
      trailing={
        <ShareJobButton jobId={NO_NAME_ID} job={null} dateRange={usage.dateRange} hasRuns={false} />
      }
      aside={isWide && summary}
      isScrollable={false}
    >
      <UseList {...usage} header={!isWide && summary} />
    </Screen>
  );
}

/** The route's `id` is a job's, or `NO_NAME_ID` for the uses without a job. */
export function JobScreen(): ReactNode {
  const { t } = useTranslation();
  const jobId = Number(useLocalSearchParams<{ id: string }>().id);
  const query = useJobPlan(jobId);
  if (jobId === NO_NAME_ID) return <NoJobScreen />;
  if (query.isSuccess && query.data) return <NamedJobScreen key={jobId} plan={query.data} />;
  return (
    <FallbackScreen title={t('reels.fields.job')} query={query}>
      <EmptyState
        icon="unlink"
        title={t('jobs.missing.title')}
        message={t('jobs.missing.message')}
        action={{ label: t('movements.filters.allJobs'), onPress: () => openTab('/jobs') }}
      />
    </FallbackScreen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
