import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useOpenRenameSheet } from '@/features/catalog/use-open-rename-sheet';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { ActionSheet } from '@/features/reels/sheets/ActionSheet';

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
          icon: ListChecks,
          onPress: openRunList,
        },
      ...(isOpen ? settings : []),
      isOpen &&
        cuts.some(isPending) && {
          label: t('jobs.restart.action'),
          icon: Shuffle,
          onPress: confirmRestart,
        },
      {
        label: t('names.rename'),
        icon: Pencil,
        isLocked,
        onPress: () => openRenameSheet('job', job),
      },
      {
        label: t(isOpen ? 'jobs.finish.action' : 'jobs.finish.reopen'),
        icon: isOpen ? Check : RotateCcw,
        onPress: toggleFinished,
      },
      !job.hasMovements && {
        label: t('common.delete'),
        icon: Trash,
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

  return <IconButton label={t('jobs.more')} icon={Ellipsis} onPress={openMenu} />;
}
