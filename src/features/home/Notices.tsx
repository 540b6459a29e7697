import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoticeRow, type NoticeRowProps } from '@/components/controls/NoticeRow';
import { CardRows } from '@/components/layout/CardRows';
import { isBackupDue } from '@/features/backup/backup-reminder';
import { useOpenJob } from '@/features/jobs/use-open-job';
import { useOpenCountNotice } from '@/features/stock/count/use-count-notices';
import { useLowCableTypes } from '@/features/stock/use-low-stock';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { openTab } from '@/utils/navigation';

const MAX_NOTICE_COUNT = 2;

function useOpenJobNotice(): NoticeRowProps | null {
  const { t } = useTranslation();
  const job = useOpenJob();
  if (!job) return null;
  return {
    icon: 'hard-hat',
    title: job.name,
    subtitle: t('jobs.progress', { done: job.doneCount, count: job.cutCount }),
    fraction: job.doneCount / job.cutCount,
    onPress: () => router.navigate(`/jobs/${job.id}`),
  };
}

function useBackupNotice(): NoticeRowProps | null {
  const { t } = useTranslation();
  const { data: isDue } = useDatabaseQuery(['isBackupDue'], isBackupDue);
  if (!isDue) return null;
  return {
    icon: 'database-backup',
    title: t('home.backupDue.title'),
    subtitle: t('home.backupDue.subtitle'),
    onPress: () => router.navigate('/backup'),
  };
}

function useLowStockNotice(): NoticeRowProps | null {
  const { t } = useTranslation();
  const lowTypes = useLowCableTypes();
  const [firstType] = lowTypes;
  if (!firstType) return null;
  return {
    icon: 'triangle-alert',
    isDanger: true,
    title: t('stock.low.notice', { count: lowTypes.length, cableType: firstType.cableType }),
    onPress: () => openTab('/stock'),
  };
}

export function Notices(): ReactNode {
  const countNotice = useOpenCountNotice();
  const jobNotice = useOpenJobNotice();
  // Low stock is the first to give way, because the reels' rows show it too.
  const notices = [countNotice ?? jobNotice, useBackupNotice(), useLowStockNotice()]
    .filter((notice) => notice !== null)
    .slice(0, MAX_NOTICE_COUNT);
  return (
    <CardRows>
      {notices.map((notice) => (
        <NoticeRow key={notice.title} {...notice} />
      ))}
    </CardRows>
  );
}
