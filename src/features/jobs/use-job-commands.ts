import { useConfirm } from '@/components/overlays/Confirm';
import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import type { Job } from './plan/job-plan';
import { deleteJob, finishJob, reopenJob } from './plan/job-records';
import { releasePendingCuts } from './plan/plan-records';

interface JobCommands {
  toggleFinished: () => Promise<void>;
  confirmRestart: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function useJobCommands({ id, name, finishedAt }: Job): JobCommands {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();
  const showToast = useToast();

  return {
    async toggleFinished() {
      const isOpen = finishedAt === null;
      const { isSaved } = await save((transaction) =>
        isOpen ? finishJob(transaction, id) : reopenJob(transaction, id),
      );
      if (!isSaved) return;
      showToast({ message: t(isOpen ? 'jobs.finish.done' : 'jobs.finish.reopened', { name }) });
    },
    async confirmRestart() {
      const isConfirmed = await confirm({
        title: t('jobs.restart.title'),
        message: t('jobs.restart.message'),
        confirmLabel: t('jobs.restart.action'),
      });
      if (isConfirmed) await save((transaction) => releasePendingCuts(transaction, id));
    },
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('jobs.delete.title', { name }),
        message: t('jobs.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const { isSaved } = await save((transaction) => deleteJob(transaction, id));
      if (isSaved) navigateBack();
    },
  };
}
