import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useOpenRenameSheet } from '@/features/catalog/use-open-rename-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { ActionSheet } from '@/features/reels/sheets/ActionSheet';
import { useTranslation } from '@/utils/i18n/use-translation';

import { isPending, type JobPlan } from './plan/job-plan';
import { RunListSheet } from './runs/RunListSheet';
import { usePlanSettings } from './runs/use-plan-settings';
import { useJobCommands } from './use-job-commands';

export function JobMenuButton({ plan }: { plan: JobPlan }): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const showSheet = useShowSheet();
  const openRenameSheet = useOpenRenameSheet();
  const { job, runs, cuts } = plan;
  const settings = usePlanSettings(job);
  const { toggleFinished, confirmRestart, confirmDeletion } = useJobCommands(job);
  const isOpen = job.finishedAt === null;

  function openRunList(): void {
    showSheet((onClosed) => <RunListSheet initialPlan={plan} onClosed={onClosed} />);
  }

  function listActions(): ButtonProps[] {
    const actions: (ButtonProps | false)[] = [
      isOpen &&
        runs.length > 0 && {
          label: t('jobs.run.editRuns'),
          icon: 'list-checks',
          onPress: openRunList,
        },
      ...(isOpen ? settings : []),
      isOpen &&
        cuts.some(isPending) && {
          label: t('jobs.restart.action'),
          icon: 'shuffle',
          onPress: confirmRestart,
        },
      {
        label: t('names.rename'),
        icon: 'pencil',
        isLocked,
        onPress: () => openRenameSheet('job', job),
      },
      {
        label: t(isOpen ? 'jobs.finish.action' : 'jobs.finish.reopen'),
        icon: isOpen ? 'check' : 'rotate-ccw',
        onPress: toggleFinished,
      },
      !job.hasMovements && {
        label: t('common.delete'),
        icon: 'trash',
        variant: 'danger',
        onPress: confirmDeletion,
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function openMenu(): void {
    showSheet((onClosed) => (
      <ActionSheet title={job.name} actions={listActions()} onClosed={onClosed} />
    ));
  }

  return <IconButton label={t('jobs.more')} icon="ellipsis" onPress={openMenu} />;
}
